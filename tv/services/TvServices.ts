import { createContext, use } from 'react';

import type { Services } from '@/services/Services';
import type { StoreServices } from '@/state/StoreServices';

import type { FocusEngine } from './FocusEngine';

export type TvServices = StoreServices &
  Pick<Services, 'audioPlayback' | 'languageTags'> & { focusEngine: FocusEngine };

export const TvServicesContext = createContext<TvServices | null>(null);

export function useTvServices(): TvServices {
  const services = use(TvServicesContext);
  if (!services) {
    throw new Error('useTvServices was called outside a TvServicesContext provider');
  }
  return services;
}
