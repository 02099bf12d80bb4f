import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { createDeviceServices } from '@/services/createDeviceServices';
import { parseApiUrl } from '@/services/parseApiUrl';
import { createStores } from '@/state/createStores';

void preventAutoHideAsync();

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__ ? 'development' : 'release');
const services = createDeviceServices(apiUrl);
const stores = createStores(services);

function DeviceRoot() {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services, stores }),
  );
}

registerRootComponent(DeviceRoot);
