import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createStores } from '@/state/createStores';

void preventAutoHideAsync();

const services = createDeviceServices();
const stores = createStores(services);

function DeviceRoot() {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services, stores }),
  );
}

registerRootComponent(DeviceRoot);
