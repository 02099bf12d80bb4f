import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { useState } from 'react';

import { ParentGateProvider } from '@/components/parent-gate/ParentGateProvider';
import { TouchActivityProvider } from '@/components/tutorial/TouchActivityProvider';
import { useReviewFileCleanup } from '@/features/recorder/hooks/useReviewFileCleanup';
import { UndoDeletionToast } from '@/features/showroom/components/UndoDeletionToast';
import { AppStack } from '@/navigation/AppStack';

import { AppErrorBoundary } from './AppErrorBoundary';
import { SaveFailureToast } from './SaveFailureToast';
import { ToastHost } from './ToastHost';
import { useSoundSetting } from './useSoundSetting';

type Props = { initialNavigationState?: InitialState };

/** The screens and the overlays above them. After a crash it restarts at the initial route. */
export function AppContent({ initialNavigationState }: Props) {
  const [initialState, setInitialState] = useState(initialNavigationState);
  useSoundSetting();
  useReviewFileCleanup();

  return (
    <AppErrorBoundary onReset={() => setInitialState(undefined)}>
      <NavigationContainer initialState={initialState}>
        <ParentGateProvider>
          <TouchActivityProvider>
            <AppStack />
          </TouchActivityProvider>
        </ParentGateProvider>
        <ToastHost />
        <UndoDeletionToast />
        <SaveFailureToast />
      </NavigationContainer>
    </AppErrorBoundary>
  );
}
