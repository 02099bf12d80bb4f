import { STICKER_POSES } from '@/domain/records';
import { PLACEMENT_SLOTS } from '@/domain/slots';
import { getStickerPath } from '@/state/mediaFiles';
import { createProfileData, type ProfileData } from '@/state/profileData';

import { generateTestId } from '../fakes/createFakeIdGenerator';
import {
  createTestPlacement,
  createTestProfile,
  createTestResult,
  createTestRobots,
  createTestSound,
} from './recordFactories';

/** Each robot has `partId` in every slot, a test result, a draft, two sounds and every sticker. */
export function createFullProfileData(robotCount: number, partId: string): ProfileData {
  const profile = createTestProfile();
  const parts = PLACEMENT_SLOTS.map((slot) => createTestPlacement(slot, partId));
  const fields = { profileId: profile.id, parts, lastTest: createTestResult() };
  const robots = createTestRobots(robotCount, fields).map((robot) => ({
    ...robot,
    soundId: generateTestId(),
  }));
  const editedRobots = robots.map((robot) => ({ ...robot, soundId: generateTestId() }));

  const drafts = editedRobots.map(({ id, soundId }) => ({
    robotId: id,
    isNewRobot: false,
    changes: { parts, colorScheme: 1, soundId },
  }));
  const sounds = [...robots, ...editedRobots].map((robot) => createTestSound(robot));
  const stickers = robots.flatMap((robot) =>
    STICKER_POSES.map((pose) => {
      const id = generateTestId();
      const imagePath = getStickerPath(profile.id, id);
      return { id, robotId: robot.id, pose, imagePath, isStale: false, hasNameBanner: false };
    }),
  );
  return { ...createProfileData(profile, generateTestId()), robots, drafts, sounds, stickers };
}
