import { useNavigation, useRoute } from '@react-navigation/native';

import type { ScreenProps } from '@/navigation/routes';

/** Returns a function that opens free play above the Arena, with the Arena's robot. */
export function useOpenFreePlay(): () => void {
  const navigation = useNavigation<ScreenProps<'Arena'>['navigation']>();
  const { robotId } = useRoute<ScreenProps<'Arena'>['route']>().params;

  return () => navigation.navigate('FreePlay', { robotId });
}
