import type { PcmClip } from './processing/pcm';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type MicrophonePermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type CaptureResult =
  | { status: 'captured'; clip: PcmClip }
  | { status: 'nothingHeard' }
  /** The app left the foreground, the input stalled, or the microphone could not be opened. */
  | { status: 'interrupted' };

export type Capture = {
  /** Ends the capture early and keeps what was heard. Does nothing once the capture has ended. */
  stop(): void;
  /** Resolves after the microphone is closed and playback is restored. Never rejects. */
  result: Promise<CaptureResult>;
};

export type Microphone = {
  /** Never prompts. Call it again when the app returns from the system settings. */
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  /** iOS terminates the app when the permission changes, so persist unsaved work first. */
  openSettings(): Promise<void>;
  /**
   * Captures up to `MAX_SOUND_DURATION_MS`, with playback suspended. Needs the `granted`
   * permission. `onLevel` receives a level from 0 to 1 about ten times a second.
   */
  startCapture(onLevel: (level: number) => void): Capture;
};
