import { NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import { useState, type Ref } from 'react';
import { I18nextProvider } from 'react-i18next';

import { AppErrorBoundary } from '@/app/AppErrorBoundary';
import { StartupGate } from '@/app/StartupGate';
import { AccountQueryProvider } from '@/components/AccountQueryProvider';
import { TextScaleContext } from '@/design-system';
import { createI18n } from '@/services/i18n/createI18n';
import type { Stores } from '@/state/createStores';
import { StoresProvider } from '@/state/StoresProvider';

import { TvFailureScreen } from '../components/TvFailureScreen';
import { useTvScale } from '../layout/tvScale';
import { TvServicesContext, type TvServices } from '../services/TvServices';
import { useSessionStatus } from '../sign-in/useSessionStatus';
import type { TvRouteParams } from './tvRoutes';
import { TvStack } from './TvStack';

type Props = {
  services: TvServices;
  /** The result of `createStores(services, 'downloadOnly')`. The app hydrates it. */
  stores: Stores;
  /** Lets a host that has no native Back key leave a screen. */
  navigationRef?: Ref<NavigationContainerRef<TvRouteParams>>;
};

export function TvApp({ services, stores, navigationRef }: Props) {
  const [i18n] = useState(() => createI18n(services.languageTags));
  const scale = useTvScale();

  return (
    <TvServicesContext value={services}>
      <StoresProvider stores={stores}>
        <I18nextProvider i18n={i18n}>
          <TextScaleContext value={scale}>
            <StartupGate FailureView={TvFailureScreen}>
              <AppErrorBoundary FailureView={TvFailureScreen}>
                <AccountQueryProvider>
                  <TvNavigation navigationRef={navigationRef} />
                </AccountQueryProvider>
              </AppErrorBoundary>
            </StartupGate>
          </TextScaleContext>
        </I18nextProvider>
      </StoresProvider>
    </TvServicesContext>
  );
}

/** A change of the session discards the open screens, the sign-in form and the stored focus. */
function TvNavigation({ navigationRef }: Pick<Props, 'navigationRef'>) {
  const sessionStatus = useSessionStatus();

  return (
    <NavigationContainer key={sessionStatus} ref={navigationRef}>
      <TvStack />
    </NavigationContainer>
  );
}
