import type { Services } from '@/services/Services';

export type StoreServices = Pick<
  Services,
  'cloudApi' | 'fileStore' | 'idGenerator' | 'networkMonitor' | 'storage' | 'tokenStore'
>;
