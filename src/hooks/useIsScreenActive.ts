import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** True while the screen has the navigation focus and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  // A screen opens in response to a touch, so the app is in the foreground when it mounts.
  const [isAppActive, setIsAppActive] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      setIsAppActive(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return useIsFocused() && isAppActive;
}
