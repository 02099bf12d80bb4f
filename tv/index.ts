import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { parseApiUrl } from '@/services/parseApiUrl';
import { createStores } from '@/state/createStores';

import { TvApp } from './app/TvApp';
import { createTvServices } from './services/createTvServices';

void preventAutoHideAsync();

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__ ? 'development' : 'release');
const services = createTvServices(apiUrl);
const stores = createStores(services, 'downloadOnly');

function TvRoot() {
  return createElement(TvApp, { services, stores });
}

registerRootComponent(TvRoot);
