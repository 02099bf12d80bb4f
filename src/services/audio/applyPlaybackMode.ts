import { setAudioModeAsync, type AudioMode } from 'expo-audio';

/**
 * Always passed whole, because a partial mode is not merged with the previous one. `doNotMix` is
 * required: with any other value iOS keeps a capture's `measurement` mode, which lowers the volume.
 */
const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

/** Configures the audio session for playback, at launch and after each capture. Never rejects. */
export async function applyPlaybackMode(): Promise<void> {
  try {
    await setAudioModeAsync(PLAYBACK_MODE);
  } catch (error) {
    console.warn('setAudioModeAsync failed; playback may be silent', error);
  }
}
