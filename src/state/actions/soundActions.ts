import { soundSchema, type Sound } from '@/domain/records';
import { getCurrentTimestamp } from '@/domain/timestamps';

import { getSoundPath } from '../mediaFiles';
import { isSoundExpired } from '../soundRetention';
import type { ActionContext } from './actionContext';
import { commitWithFile, type FileFailure } from './commitWithFile';
import { applyDraftEdit } from './draftActions';

export type Recording = Pick<Sound, 'durationMs' | 'filter'> & { wavBytes: Uint8Array };
type SaveRecordingResult = { status: 'saved'; sound: Sound } | FileFailure;

/** Saving and removing change the robot's draft. The robot itself changes when that is saved. */
export function createSoundActions(context: ActionContext) {
  const { fileStore, idGenerator } = context;

  function insertSound(sound: Sound): SaveRecordingResult {
    const { id: soundId, robotId } = sound;
    const data = applyDraftEdit(context.getOwner(robotId), robotId, { soundId });
    context.setProfileData({ ...data, sounds: [...data.sounds, sound] });
    return { status: 'saved', sound };
  }

  return {
    async saveRecording(robotId: string, recording: Recording): Promise<SaveRecordingResult> {
      const { wavBytes, durationMs, filter } = recording;
      const id = idGenerator.generateId();
      const filePath = getSoundPath(context.getOwner(robotId).profile.id, id);
      const sound = soundSchema.parse({ id, robotId, filePath, durationMs, filter });
      return commitWithFile(fileStore, {
        path: filePath,
        writeFile: () => fileStore.writeBytes(filePath, wavBytes),
        commitRecords: () => insertSound(sound),
      });
    },

    /** Returns the robot to its default sound. */
    removeRecording(robotId: string): void {
      context.setProfileData(applyDraftEdit(context.getOwner(robotId), robotId, { soundId: null }));
    },

    /** Removes the replaced recordings whose retention period has ended. */
    purgeExpiredRecordings(): void {
      const now = getCurrentTimestamp();
      for (const data of context.getRecords().profiles) {
        const sounds = data.sounds.filter((sound) => !isSoundExpired(sound, now));
        if (sounds.length < data.sounds.length) {
          context.setProfileData({ ...data, sounds });
        }
      }
    },
  };
}
