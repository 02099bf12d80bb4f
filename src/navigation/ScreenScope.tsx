import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';

import { DURATIONS_MS, PressGuardContext, ScreenFocusContext } from '@/design-system';

import type { RouteParams } from './routes';

type Props = { children: ReactNode };

/**
 * Connects the design system to the navigation state of one screen. The second tap of a double tap
 * lands on the screen that is leaving or on the one that is arriving, and both ignore it.
 */
export function ScreenScope({ children }: Props) {
  const navigation = useNavigation<NativeStackNavigationProp<RouteParams>>();
  const isFocused = useIsFocused();
  const transitionStartMsRef = useRef(-Infinity);

  // A timeout ends the guard, so that a lost `transitionEnd` event cannot disable a screen.
  useEffect(
    () =>
      navigation.addListener('transitionStart', () => {
        transitionStartMsRef.current = performance.now();
      }),
    [navigation],
  );

  // Unlike `isFocused`, `navigation.isFocused()` changes before the next render.
  const canPress = useCallback(
    () =>
      navigation.isFocused() &&
      performance.now() - transitionStartMsRef.current >= DURATIONS_MS.doubleTapTimeout,
    [navigation],
  );

  return (
    <ScreenFocusContext value={isFocused}>
      <PressGuardContext value={canPress}>{children}</PressGuardContext>
    </ScreenFocusContext>
  );
}
