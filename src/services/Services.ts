import type { CloudApi } from './api/CloudApi';
import type { AudioPlayback } from './audio/AudioPlayback';
import type { Microphone } from './audio/Microphone';
import type { FileStore } from './files/FileStore';
import type { Haptics } from './haptics/Haptics';
import type { IdGenerator } from './ids/IdGenerator';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { ShareSheet } from './sharing/ShareSheet';
import type { StickerCapture } from './sharing/StickerCapture';
import type { Speech } from './speech/Speech';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { TokenStore } from './token/TokenStore';

/** Everything that needs a device. Each entry point supplies its own implementations. */
export type Services = {
  audioPlayback: AudioPlayback;
  /** Files that the system may delete at any time. */
  cacheFileStore: FileStore;
  cloudApi: CloudApi;
  fileStore: FileStore;
  haptics: Haptics;
  idGenerator: IdGenerator;
  /** The user's BCP 47 language tags, most preferred first. */
  languageTags: readonly string[];
  microphone: Microphone;
  networkMonitor: NetworkMonitor;
  shareSheet: ShareSheet;
  speech: Speech;
  stickerCapture: StickerCapture;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
};
