import { useNavigation, type NavigationAction } from '@react-navigation/native';

/** The header's and Android's back buttons dispatch `GO_BACK`; the iOS back swipe dispatches `POP`. */
export function isBackAction({ type }: NavigationAction): boolean {
  return type === 'GO_BACK' || type === 'POP';
}

/** Returns a function that leaves the screen once, also under a double tap. */
export function useGoBack(): () => void {
  const navigation = useNavigation();

  return () => {
    // The second tap of a double tap arrives after the screen has left the stack.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
