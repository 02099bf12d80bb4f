import {
  CommonActions,
  StackActions,
  useIsFocused,
  useNavigation,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

type ActionCreator = (state: NavigationState) => NavigationAction;

function useDispatchOnBackground(createAction: ActionCreator, isEnabled: boolean): void {
  const navigation = useNavigation();
  const isActive = useIsFocused() && isEnabled;

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS reports `inactive` for Control Center and system prompts, which do not leave the app.
      if (appState === 'background') {
        navigation.dispatch(createAction);
      }
    });
    return () => subscription.remove();
  }, [createAction, isActive, navigation]);
}

/**
 * Every screen behind the gate calls this. It returns to the Profile Picker when the app enters
 * the background, so that a child who reopens the app does not inherit the pass. Set `isEnabled`
 * to false while that would lose typed text.
 */
export function useExitOnBackground(isEnabled = true): void {
  useDispatchOnBackground(StackActions.popToTop, isEnabled);
}

function removeIntermediateRoutes(state: NavigationState): NavigationAction {
  const routes = state.routes.filter((_, index) => index === 0 || index === state.index);
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

/**
 * For a screen that must stay open while the parent uses another app. It closes only the gated
 * screens below, so that Back then leads to the Profile Picker.
 */
export function useClearHistoryOnBackground(): void {
  useDispatchOnBackground(removeIntermediateRoutes, true);
}
