import { useNavigation } from '@react-navigation/native';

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
