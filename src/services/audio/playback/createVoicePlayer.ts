import type { FileStore } from '../../files/FileStore';
import type { RobotVoice } from '../AudioPlayback';
import type { AudioChannel } from './AudioChannel';
import { logPlaybackError } from './logPlaybackError';

type VoicePlayer = {
  /** Calls `onEnd` once, however the voice ends. Call `stop` first to end the previous voice. */
  play(voice: RobotVoice, onEnd: () => void): void;
  stop(): void;
};

export function createVoicePlayer(channel: AudioChannel, fileStore: FileStore): VoicePlayer {
  let pendingOnEnd: (() => void) | null = null;

  function notifyEnd() {
    const onEnd = pendingOnEnd;
    pendingOnEnd = null;
    onEnd?.();
  }

  function playDefaultVoice({ defaultVoiceId }: RobotVoice) {
    channel.play(
      { kind: 'asset', assetId: defaultVoiceId },
      {
        onFinish: notifyEnd,
        onError(error) {
          logPlaybackError(defaultVoiceId, error);
          notifyEnd();
        },
      },
    );
  }

  function findRecordingUri({ recordingPath }: RobotVoice) {
    try {
      const hasRecording = recordingPath !== null && fileStore.hasFile(recordingPath);
      return hasRecording ? fileStore.resolveUri(recordingPath) : null;
    } catch (error) {
      logPlaybackError('recording', error);
      return null;
    }
  }

  return {
    play(voice, onEnd) {
      pendingOnEnd = onEnd;
      const uri = findRecordingUri(voice);
      if (uri === null) {
        playDefaultVoice(voice);
        return;
      }
      channel.play(
        { kind: 'file', uri },
        {
          onFinish: notifyEnd,
          onError(error) {
            logPlaybackError('recording', error);
            playDefaultVoice(voice);
          },
        },
      );
    },
    stop() {
      channel.stop();
      notifyEnd();
    },
  };
}
