import type { ComponentType } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import type { Services } from '@/services/Services';
import { createStores } from '@/state/createStores';

import { createNavigationState } from './createNavigationState';
import { createPreviewServices } from './createPreviewServices';
import { getPreviewRoute } from './getPreviewRoute';
import { parsePreviewQuery, type PreviewQuery } from './previewQuery';
import { getSampleProfile, seedSampleFamily } from './sampleFamily';

const INSETS = {
  none: { top: 0, right: 0, bottom: 0, left: 0 },
  phone: { top: 47, right: 0, bottom: 34, left: 0 },
  compact: { top: 24, right: 0, bottom: 20, left: 0 },
};

const STORAGE_FAULTS = {
  unreadable: { getAllKeys: () => Promise.reject(new Error('Simulated storage read failure')) },
  full: { setItem: () => Promise.reject(new Error('Simulated storage write failure')) },
};

function applyQueryOverrides(services: Services, query: PreviewQuery): Services {
  return {
    ...services,
    languageTags: query.locale ? [query.locale] : services.languageTags,
    storage: { ...services.storage, ...(query.storage && STORAGE_FAULTS[query.storage]) },
  };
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
  const navigationState = createNavigationState(getPreviewRoute(query));

  return function PreviewRoot() {
    return (
      <SafeAreaInsetsContext value={INSETS[query.insets ?? 'none']}>
        <App services={services} stores={stores} initialNavigationState={navigationState} />
      </SafeAreaInsetsContext>
    );
  };
}
