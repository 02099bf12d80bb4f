import type { VoiceId } from '@/domain/voices';
import type { FileStore } from '@/services/files/FileStore';
import type { Services } from '@/services/Services';
import { deleteFiles } from '@/state/mediaFiles';

/** The player reads only files, so audio under review is written here for each playback. */
const REVIEW_DIRECTORY = 'recorder';

type ReviewPlayback = {
  wavBytes: Uint8Array;
  defaultVoiceId: VoiceId;
  onStart: () => void;
  onEnd: () => void;
  onWriteError: () => void;
};

/** Returns a function that stops the playback and deletes its file. No callback runs after it. */
export function startReviewPlayback(
  {
    audioPlayback,
    fileStore,
    idGenerator,
  }: Pick<Services, 'audioPlayback' | 'fileStore' | 'idGenerator'>,
  { wavBytes, defaultVoiceId, onStart, onEnd, onWriteError }: ReviewPlayback,
): () => void {
  // A path of its own keeps the deletion of one playback from racing the write of the next.
  const recordingPath = `${REVIEW_DIRECTORY}/${idGenerator.generateId()}.wav`;
  let isStopped = false;

  function skipIfStopped(callback: () => void) {
    return () => {
      if (!isStopped) {
        callback();
      }
    };
  }

  function playFile() {
    onStart();
    audioPlayback.playVoice({ defaultVoiceId, recordingPath }, skipIfStopped(onEnd));
  }

  function handleWriteError(error: unknown) {
    console.warn(`Writing file "${recordingPath}" failed`, error);
    if (!isStopped) {
      onWriteError();
    }
  }

  const write = fileStore
    .writeBytes(recordingPath, wavBytes)
    .then(skipIfStopped(playFile), handleWriteError);

  return () => {
    isStopped = true;
    audioPlayback.stopVoice();
    void write.then(() => deleteFiles(fileStore, [recordingPath]));
  };
}

export async function deleteReviewFiles(fileStore: FileStore): Promise<void> {
  try {
    await deleteFiles(fileStore, fileStore.listFiles(REVIEW_DIRECTORY));
  } catch (error) {
    console.warn(`Listing directory "${REVIEW_DIRECTORY}" failed`, error);
  }
}
