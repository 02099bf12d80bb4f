import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/**
 * Every screen behind the gate calls this. It returns to the Profile Picker when the app enters
 * the background, so that a child who reopens the app does not inherit the pass. Set `isEnabled`
 * to false while that would lose typed text or interrupt a sign-in.
 */
export function useExitOnBackground(isEnabled = true): void {
  const navigation = useNavigation();
  const isActive = useIsFocused() && isEnabled;

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS reports `inactive` for Control Center and system prompts, which do not leave the app.
      if (appState === 'background') {
        navigation.dispatch(StackActions.popToTop());
      }
    });
    return () => subscription.remove();
  }, [isActive, navigation]);
}
