import { useIsFocused, useNavigation, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, useEffect, useState, type ReactNode } from 'react';

/** Changes whenever the preferred control must request the focus. Null on a covered screen. */
export const FocusRequestKeyContext = createContext<number | null>(0);

type Props = { children: ReactNode };

/**
 * Wraps each screen, because neither platform restores the focus reliably after navigation. A
 * request during a transition can be lost, so it is repeated when the transition ends.
 */
export function FocusRestorer({ children }: Props) {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const isTopScreen = useIsFocused();
  const [transitionCount, setTransitionCount] = useState(0);

  useEffect(
    () => navigation.addListener('transitionEnd', () => setTransitionCount((count) => count + 1)),
    [navigation],
  );

  return (
    <FocusRequestKeyContext value={isTopScreen ? transitionCount : null}>
      {children}
    </FocusRequestKeyContext>
  );
}
