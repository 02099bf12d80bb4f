import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

function removeIntermediateRoutes(state: NavigationState): NavigationAction {
  const routes = state.routes.filter((_, index) => index === 0 || index === state.index);
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

/**
 * Closes the screens behind the gate when the app enters the background, so that a child who
 * reopens the app does not inherit the pass. `canStayOpen` exempts the calling screen.
 */
export function useExitOnBackground(canStayOpen: boolean): void {
  const navigation = useNavigation();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS reports `inactive` for Control Center and system prompts, which do not leave the app.
      if (appState === 'background' && navigation.isFocused()) {
        navigation.dispatch(canStayOpen ? removeIntermediateRoutes : StackActions.popToTop());
      }
    });
    return () => subscription.remove();
  }, [canStayOpen, navigation]);
}
