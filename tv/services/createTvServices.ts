import { getLocales } from 'expo-localization';

import { createHttpCloudApi } from '@/services/api/createHttpCloudApi';
import { createDeviceAudioPlayback } from '@/services/audio/createDeviceAudioPlayback';
import { createDeviceFileStore } from '@/services/files/createDeviceFileStore';
import { deviceIdGenerator } from '@/services/ids/deviceIdGenerator';
import { createDeviceNetworkMonitor } from '@/services/network/createDeviceNetworkMonitor';
import { deviceStorage } from '@/services/storage/deviceStorage';
import { deviceTokenStore } from '@/services/token/deviceTokenStore';

import { deviceFocusEngine } from './deviceFocusEngine';
import type { TvServices } from './TvServices';

export function createTvServices(apiUrl: string): TvServices {
  const fileStore = createDeviceFileStore('cache');
  return {
    audioPlayback: createDeviceAudioPlayback(fileStore),
    cloudApi: createHttpCloudApi(apiUrl),
    fileStore,
    focusEngine: deviceFocusEngine,
    idGenerator: deviceIdGenerator,
    languageTags: getLocales().map((locale) => locale.languageTag),
    networkMonitor: createDeviceNetworkMonitor(),
    storage: deviceStorage,
    // Without `limitToInstallation`: tvOS may purge its marker file, which would sign the TV out.
    tokenStore: deviceTokenStore,
  };
}
