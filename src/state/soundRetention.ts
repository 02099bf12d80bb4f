import { getCurrentTimestamp, getDifferenceMs, type Timestamp } from '@/domain/timestamps';

import { findDraft, findRobot, type ProfileData, type StoredSound } from './profileData';

/** 30 days. */
export const SOUND_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Call it after a robot was changed or removed. A signed-in device keeps a recording that the robot
 * no longer uses, because an edit from another device may refer to it again.
 */
export function updateSoundRetention(
  data: ProfileData,
  robotId: string,
  { isSignedIn }: { isSignedIn: boolean },
): ProfileData {
  const usedIds = [findRobot(data, robotId)?.soundId, findDraft(data, robotId)?.changes.soundId];
  const sounds = data.sounds.flatMap((sound): StoredSound | [] => {
    if (sound.robotId !== robotId) {
      return sound;
    }
    const { replacedAt = getCurrentTimestamp(), ...record } = sound;
    if (usedIds.includes(sound.id)) {
      return record;
    }
    return isSignedIn ? { ...record, replacedAt } : [];
  });
  return { ...data, sounds };
}

/** The absolute difference also ends a period that began under a clock set far ahead. */
export function isSoundExpired({ replacedAt }: StoredSound, now: Timestamp): boolean {
  return (
    replacedAt !== undefined && Math.abs(getDifferenceMs(now, replacedAt)) >= SOUND_RETENTION_MS
  );
}
