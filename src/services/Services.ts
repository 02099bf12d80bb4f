import type { AudioPlayback } from './audio/AudioPlayback';
import type { Microphone } from './audio/Microphone';
import type { FileStore } from './files/FileStore';
import type { Haptics } from './haptics/Haptics';
import type { IdGenerator } from './ids/IdGenerator';
import type { ShareSheet } from './sharing/ShareSheet';
import type { StickerCapture } from './sharing/StickerCapture';
import type { Speech } from './speech/Speech';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** Everything that needs a device. Each entry point supplies its own implementations. */
export type Services = {
  audioPlayback: AudioPlayback;
  /** Files that the system may delete at any time. */
  cacheFileStore: FileStore;
  fileStore: FileStore;
  haptics: Haptics;
  idGenerator: IdGenerator;
  /** The user's BCP 47 language tags, most preferred first. */
  languageTags: readonly string[];
  microphone: Microphone;
  shareSheet: ShareSheet;
  speech: Speech;
  stickerCapture: StickerCapture;
  storage: KeyValueStorage;
};
