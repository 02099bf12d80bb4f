import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { ScreenFocusContext } from '../theme/ScreenContexts';

/**
 * Consumes the back button while the caller is mounted and no screen covers it. The latest caller
 * to mount has priority.
 */
export function useAndroidBackButton(onBackPress: () => void): void {
  const isScreenFocused = use(ScreenFocusContext);
  // Subscribing once keeps the listener's position in BackHandler's last-in, first-out order.
  const handleBackPress = useEffectEvent(() => {
    if (isScreenFocused) {
      onBackPress();
    }
    return isScreenFocused;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
