import type { FileStore } from '@/services/files/FileStore';
import type { IdGenerator } from '@/services/ids/IdGenerator';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

export type StoreServices = {
  storage: KeyValueStorage;
  fileStore: FileStore;
  idGenerator: IdGenerator;
};
