import type { InitialState } from '@react-navigation/native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AccountQueryProvider } from '@/components/AccountQueryProvider';
import { createI18n } from '@/services/i18n/createI18n';
import type { Services } from '@/services/Services';
import { ServicesContext } from '@/services/ServicesContext';
import type { Stores } from '@/state/createStores';
import { StoresProvider } from '@/state/StoresProvider';

import { AppContent } from './AppContent';
import { DesignSystemProvider } from './DesignSystemProvider';
import { StartupGate } from './StartupGate';

type Props = {
  services: Services;
  /** The result of `createStores(services)`. The app hydrates it. */
  stores: Stores;
  initialNavigationState?: InitialState;
};

/** The entry point renders this inside a provider of safe-area insets. */
export function App({ services, stores, initialNavigationState }: Props) {
  const [i18n] = useState(() => createI18n(services.languageTags));

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <StoresProvider stores={stores}>
          <I18nextProvider i18n={i18n}>
            <DesignSystemProvider>
              <StartupGate>
                <AccountQueryProvider>
                  <AppContent initialNavigationState={initialNavigationState} />
                </AccountQueryProvider>
              </StartupGate>
            </DesignSystemProvider>
          </I18nextProvider>
        </StoresProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
