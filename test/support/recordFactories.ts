import type { Profile, Robot, Sound, TestResult } from '@/domain/records';
import type { PartPlacement, PlacementSlot } from '@/domain/slots';
import { getSoundPath } from '@/state/mediaFiles';

import { generateTestId } from '../fakes/createFakeIdGenerator';

export const TEST_TIMESTAMP = '2026-03-14T09:00:00.000Z';

/** The default `partId` is not in the catalog, so drawing and simulation skip it. */
export function createTestPlacement(slot: PlacementSlot, partId = `test-${slot}`): PartPlacement {
  return { partId, slot, flipped: false };
}

export const MINIMAL_PARTS = [createTestPlacement('torso'), createTestPlacement('legs')];

export function createTestProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: generateTestId(),
    nickname: 'Mia',
    avatarColor: 0,
    readingMode: 'text',
    createdAt: TEST_TIMESTAMP,
    updatedAt: TEST_TIMESTAMP,
    ...overrides,
  };
}

export function createTestRobot(overrides: Partial<Robot> = {}): Robot {
  return {
    id: generateTestId(),
    profileId: generateTestId(),
    name: 'Sprocket',
    colorScheme: 0,
    parts: MINIMAL_PARTS,
    soundId: null,
    lastTest: null,
    showroomSlot: 0,
    createdAt: TEST_TIMESTAMP,
    updatedAt: TEST_TIMESTAMP,
    deleted: false,
    ...overrides,
  };
}

/** Returns robots named "Robot 1", "Robot 2" and so on, in consecutive slots from 0. */
export function createTestRobots(robotCount: number, overrides: Partial<Robot> = {}): Robot[] {
  return Array.from({ length: robotCount }, (_, showroomSlot) =>
    createTestRobot({ name: `Robot ${showroomSlot + 1}`, showroomSlot, ...overrides }),
  );
}

export function createTestResult(overrides: Partial<TestResult> = {}): TestResult {
  return {
    arenaId: 'flat',
    walked: false,
    ran: false,
    hopped: false,
    flew: false,
    tipped: false,
    distanceM: 0,
    runAt: TEST_TIMESTAMP,
    ...overrides,
  };
}

/** Returns the Sound that `robot.soundId` refers to, or one with a new id when that is null. */
export function createTestSound(robot: Robot, overrides: Partial<Sound> = {}): Sound {
  const id = robot.soundId ?? generateTestId();
  const filePath = getSoundPath(robot.profileId, id);
  return { id, robotId: robot.id, filePath, durationMs: 1200, filter: 'none', ...overrides };
}
