import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import type { CloudSignIn } from '@/hooks/useCloudSignIn';
import { isBackAction } from '@/hooks/useGoBack';
import type { ScreenProps } from '@/navigation/routes';

/** Back returns from the code to the address. A completed sign-in leaves the screen. */
export function useSignInNavigation(
  { navigation, route }: ScreenProps<'CloudSignIn'>,
  { step, isSignedIn, editEmail }: CloudSignIn,
): void {
  const { isRestoring } = route.params;

  usePreventRemove(step === 'code' && !isSignedIn, ({ data: { action } }) =>
    isBackAction(action) ? editEmail() : navigation.dispatch(action),
  );

  useEffect(() => {
    if (!isSignedIn) {
      return;
    }
    if (isRestoring) {
      navigation.replace('CloudRestore');
    } else {
      navigation.popTo('ParentArea');
    }
  }, [isRestoring, isSignedIn, navigation]);
}
