import { setAudioModeAsync, type AudioMode } from 'expo-audio';

/** Always passed whole, because a partial mode is not merged with the previous one. */
const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  // Otherwise Android pauses another app's audio for each effect, and iOS stops it at the first.
  interruptionMode: 'mixWithOthers',
  allowsRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

/** Configures the audio session for playback, at launch and after each capture. Never rejects. */
export async function applyPlaybackMode(): Promise<void> {
  try {
    // Only `doNotMix` makes iOS leave a capture's `measurement` mode, which lowers the volume.
    await setAudioModeAsync({ ...PLAYBACK_MODE, interruptionMode: 'doNotMix' });
    await setAudioModeAsync(PLAYBACK_MODE);
  } catch (error) {
    console.warn('setAudioModeAsync failed; playback may be silent', error);
  }
}
