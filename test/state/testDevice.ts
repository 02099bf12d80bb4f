import type { Robot } from '@/domain/records';
import type { Recording } from '@/state/actions/soundActions';
import { createStores, type Stores } from '@/state/createStores';
import { findProfileData, type ProfileData } from '@/state/profileData';

import { createFakeStoreServices } from '../fakes/createFakeStoreServices';
import { createTestProfile, createTestRobot, MINIMAL_PARTS } from '../support/recordFactories';
import { seedProfile } from '../support/seedStorage';

export const PROFILE = createTestProfile();
export const ROBOT = createTestRobot({ profileId: PROFILE.id });
export const OTHER_ROBOT = createTestRobot({ profileId: PROFILE.id, name: 'Cog', showroomSlot: 1 });
export const RECORDING: Recording = {
  wavBytes: Uint8Array.of(1, 2, 3),
  durationMs: 1200,
  filter: 'ring',
};
export const PNG_BYTES = Uint8Array.of(4, 5, 6);
export const DISK_FULL_ERROR = new Error('database or disk is full');

type TestServices = ReturnType<typeof createSeededServices>;

/** Returns services whose storage holds `PROFILE` and `robots`. */
export function createSeededServices(robots: Robot[] = [ROBOT]) {
  const services = createFakeStoreServices();
  seedProfile(services.storage, { profile: PROFILE, robots });
  return services;
}

/** Creates and hydrates stores, as a launch of the app does. */
export async function launchDevice(services: TestServices = createSeededServices()) {
  const stores = createStores(services);
  await stores.hydrateRecords();
  await stores.flushWrites();
  return { ...services, stores };
}

export type TestDevice = Awaited<ReturnType<typeof launchDevice>>;

/** Lets queued writes finish, then returns new stores on the same storage and files. */
export async function restartDevice(device: TestDevice): Promise<Stores> {
  await device.stores.flushWrites();
  const { stores } = await launchDevice(device);
  return stores;
}

export function getProfileData(stores: Stores, profileId = PROFILE.id): ProfileData {
  const data = findProfileData(stores.recordStore.getState().profiles, profileId);
  if (!data) {
    throw new Error(`profileId "${profileId}" is not loaded`);
  }
  return data;
}

/** Starts a draft of a new robot that can be saved, and returns the robot's id. */
export function startNewRobot(stores: Stores, profileId = PROFILE.id): string {
  const robotId = stores.drafts.getNewRobotId(profileId);
  stores.drafts.updateDraft(robotId, { parts: MINIMAL_PARTS });
  return robotId;
}

/** Narrows the result of an action, and fails the test for any other status. */
export function expectSaved<Result extends { status: string }>(
  result: Result,
): asserts result is Extract<Result, { status: 'saved' }> {
  expect(result).toMatchObject({ status: 'saved' });
}

/** Adds a recording to the robot's draft. */
export async function addDraftRecording(stores: Stores, robotId = ROBOT.id) {
  const result = await stores.sounds.saveRecording(robotId, RECORDING);
  expectSaved(result);
  return result.sound;
}

/** Gives `ROBOT` a recording and waits until it is stored. */
export async function addSavedRecording(stores: Stores) {
  const sound = await addDraftRecording(stores);
  stores.drafts.saveDraft(ROBOT.id, ROBOT.name);
  await stores.flushWrites();
  return sound;
}
