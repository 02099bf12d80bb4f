import type { MicrophonePermission } from '@/services/audio/Microphone';

export type CaptureStatus = 'ready' | 'recording' | 'review' | 'nothingHeard' | 'interrupted';
export type RecorderStatus = CaptureStatus | 'asking' | 'denied';

/** Captured audio stays under review even if the permission is withdrawn meanwhile. */
export function getRecorderStatus(
  permission: MicrophonePermission,
  captureStatus: CaptureStatus,
): RecorderStatus {
  if (permission === 'granted' || captureStatus === 'review') {
    return captureStatus;
  }
  return permission === 'undetermined' ? 'asking' : 'denied';
}
