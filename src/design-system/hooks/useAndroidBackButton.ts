import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes the back button while the caller is mounted. The latest caller to mount has priority. */
export function useAndroidBackButton(onBackPress: () => void): void {
  // Subscribing once keeps the listener's position in BackHandler's last-in, first-out order.
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
