import { ActivityIndicator } from 'react-native';

/** Takes the place of a control's icon while its action is in progress. */
export function SpinnerIcon({ color }: { color: string }) {
  return <ActivityIndicator color={color} />;
}
