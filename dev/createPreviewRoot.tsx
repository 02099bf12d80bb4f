import type { ComponentType } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import type { Services } from '@/services/Services';
import { createStores, type Stores } from '@/state/createStores';
import { FORMAT_VERSION } from '@/state/persistence/rowFormat';
import { DEVICE_KEY } from '@/state/persistence/storageKeys';

import { createNavigationState } from './createNavigationState';
import { createPreviewServices } from './createPreviewServices';
import { getPreviewRoute } from './getPreviewRoute';
import { parsePreviewQuery, READING_MODE_EVENT_NAME, type PreviewQuery } from './previewQuery';
import { getSampleProfile, seedSampleFamily } from './sampleFamily';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const NOTCH_INSETS = { ...NO_INSETS, top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { ...NO_INSETS, top: 24, bottom: 20 };
/** A window at least this many times taller than wide stands for a phone with a notch. */
const MIN_NOTCH_ASPECT_RATIO = 2;

const STORAGE_FAULTS = {
  unreadable: { getAllKeys: () => Promise.reject(new Error('Simulated storage read failure')) },
  full: { setItem: () => Promise.reject(new Error('Simulated storage write failure')) },
  newer: {
    getAllKeys: async () => [DEVICE_KEY],
    getItem: async () => JSON.stringify({ version: FORMAT_VERSION + 1 }),
  },
};

function applyQueryOverrides(services: Services, query: PreviewQuery): Services {
  return {
    ...services,
    languageTags: query.locale ? [query.locale] : services.languageTags,
    storage: { ...services.storage, ...(query.storage && STORAGE_FAULTS[query.storage]) },
  };
}

function toggleReadingMode({ recordStore, sessionStore, profiles }: Stores): void {
  const { activeProfileId } = sessionStore.getState();
  for (const { profile } of recordStore.getState().profiles) {
    if (profile.id === activeProfileId) {
      const readingMode = profile.readingMode === 'text' ? 'icons' : 'text';
      profiles.editProfile(profile.id, { readingMode });
    }
  }
}

/** Returns the app as the query string `search` configures it. */
export async function createPreviewRoot(search: string): Promise<ComponentType> {
  const query = parsePreviewQuery(search);
  const baseServices = await createPreviewServices(query);
  if (query.sample) {
    await seedSampleFamily(baseServices);
  }
  const services = applyQueryOverrides(baseServices, query);
  const stores = createStores(services);
  if (query.profile) {
    stores.session.selectProfile(getSampleProfile(query.profile).id);
  }
  window.addEventListener(READING_MODE_EVENT_NAME, () => toggleReadingMode(stores));
  const navigationState = createNavigationState(getPreviewRoute(query));

  return function PreviewRoot() {
    const { width, height } = useWindowDimensions();
    const insets = height / width >= MIN_NOTCH_ASPECT_RATIO ? NOTCH_INSETS : STATUS_BAR_INSETS;
    return (
      <SafeAreaInsetsContext value={query.insets ? insets : NO_INSETS}>
        <App services={services} stores={stores} initialNavigationState={navigationState} />
      </SafeAreaInsetsContext>
    );
  };
}
