import type { FileStore } from '../files/FileStore';
import { applyPlaybackMode } from './applyPlaybackMode';
import type { AudioPlayback } from './AudioPlayback';
import { createAudioPlayback } from './playback/createAudioPlayback';
import { createDeviceChannel } from './playback/createDeviceChannel';

/** Uses no capture API, so the TV can use it too. */
export function createDeviceAudioPlayback(fileStore: FileStore): AudioPlayback {
  void applyPlaybackMode();
  return createAudioPlayback(createDeviceChannel, fileStore);
}
