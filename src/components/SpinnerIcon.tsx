import { ActivityIndicator } from 'react-native';

/** iOS has only a small indicator of 20 points and a large one of 36. */
const MIN_LARGE_SIZE = 32;

/** Takes the place of a control's icon while its action is in progress. */
export function SpinnerIcon({ size, color }: { size: number; color: string }) {
  return <ActivityIndicator size={size < MIN_LARGE_SIZE ? 'small' : 'large'} color={color} />;
}
