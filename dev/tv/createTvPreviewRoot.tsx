import { createNavigationContainerRef } from '@react-navigation/native';
import type { ComponentType } from 'react';

import { createAudioPlayback } from '@/services/audio/playback/createAudioPlayback';
import { deviceIdGenerator } from '@/services/ids/deviceIdGenerator';
import { createStores } from '@/state/createStores';

import { TvApp } from '../../tv/app/TvApp';
import type { TvRouteParams } from '../../tv/app/tvRoutes';
import type { TvServices } from '../../tv/services/TvServices';
import { parsePreviewQuery, type PreviewQuery } from '../previewQuery';
import { createPreviewChannel } from '../services/createPreviewChannel';
import { createPreviewFileStore } from '../services/createPreviewFileStore';
import { createPreviewTokenStore } from '../services/createPreviewTokenStore';
import { previewCloudApi } from '../services/previewCloudApi';
import { previewNetworkMonitor } from '../services/previewNetworkMonitor';
import { createSampleAccount } from './createSampleAccount';
import { previewFocusEngine } from './previewFocusEngine';
import { startKeyboardRemote } from './startKeyboardRemote';
import { tvPreviewStorage } from './tvPreviewStorage';

async function createTvPreviewServices(query: PreviewQuery): Promise<TvServices> {
  const fileStore = await createPreviewFileStore('tv-files');
  return {
    audioPlayback: createAudioPlayback(createPreviewChannel, fileStore),
    cloudApi: previewCloudApi,
    fileStore,
    focusEngine: previewFocusEngine,
    idGenerator: deviceIdGenerator,
    languageTags: query.locale ? [query.locale] : navigator.languages,
    networkMonitor: previewNetworkMonitor,
    storage: tvPreviewStorage,
    tokenStore: createPreviewTokenStore('tv-credentials'),
  };
}

/** Returns the TV app as the query string `search` configures it. */
export async function createTvPreviewRoot(search: string): Promise<ComponentType> {
  const query = parsePreviewQuery(search);
  const sampleAccount = query.sample && (await createSampleAccount(query.account));
  const services = { ...(await createTvPreviewServices(query)), ...sampleAccount?.services };
  const stores = createStores(services, 'downloadOnly');
  if (sampleAccount) {
    const controls = { ...sampleAccount.controls, requestSync: stores.sync.requestRun };
    Object.assign(window, { sampleAccount: controls });
  }

  const navigationRef = createNavigationContainerRef<TvRouteParams>();
  startKeyboardRemote(() => {
    if (navigationRef.canGoBack()) {
      navigationRef.goBack();
    }
  });

  return function TvPreviewRoot() {
    return <TvApp services={services} stores={stores} navigationRef={navigationRef} />;
  };
}
