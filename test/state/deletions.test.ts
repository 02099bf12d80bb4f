import { startPurgeTimer } from '@/state/startPurgeTimer';

import { createTestRobots } from '../support/recordFactories';
import {
  addDraftRecording,
  addSavedRecording,
  createSeededServices,
  getProfileData,
  launchDevice,
  OTHER_ROBOT,
  PNG_BYTES,
  PROFILE,
  restartDevice,
  ROBOT,
  startNewRobot,
} from './testDevice';

const HOUR_MS = 3_600_000;

beforeEach(() => {
  jest.useFakeTimers();
});

async function launchWithTimer(robots = [ROBOT]) {
  const device = await launchDevice(createSeededServices(robots));
  startPurgeTimer(device.stores);
  return device;
}

test('restores the unchanged robot to its slot on undo within 10 s', async () => {
  const { stores } = await launchWithTimer([ROBOT, OTHER_ROBOT]);
  stores.robots.deleteRobot(ROBOT.id);
  jest.advanceTimersByTime(9999);

  stores.robots.undoDeletion(ROBOT.id);
  jest.advanceTimersByTime(HOUR_MS);

  expect(getProfileData(stores)).toMatchObject({ robots: [ROBOT, OTHER_ROBOT], deletions: [] });
});

test('purges the robot after 10 s', async () => {
  const { stores } = await launchWithTimer();

  stores.robots.deleteRobot(ROBOT.id);
  jest.advanceTimersByTime(10_000);

  expect(getProfileData(stores)).toMatchObject({ robots: [], deletions: [] });
});

test('ignores an undo after the purge', async () => {
  const { stores } = await launchWithTimer();
  stores.robots.deleteRobot(ROBOT.id);
  jest.advanceTimersByTime(10_000);

  stores.robots.undoDeletion(ROBOT.id);

  expect(getProfileData(stores).robots).toEqual([]);
});

test('leaves no record or file of a purged robot', async () => {
  const { stores, fileStore } = await launchWithTimer();
  await addSavedRecording(stores);
  await addDraftRecording(stores);
  await stores.stickers.saveSticker(ROBOT, 'wave', PNG_BYTES);

  stores.robots.deleteRobot(ROBOT.id);
  jest.advanceTimersByTime(10_000);
  await stores.flushWrites();

  expect(getProfileData(stores)).toMatchObject({ drafts: [], sounds: [], stickers: [] });
  expect(fileStore.listPaths()).toEqual([]);
});

test('gives each of two deletions in a row its own 10 s', async () => {
  const { stores } = await launchWithTimer([ROBOT, OTHER_ROBOT]);

  stores.robots.deleteRobot(ROBOT.id);
  jest.advanceTimersByTime(6000);
  stores.robots.deleteRobot(OTHER_ROBOT.id);
  jest.advanceTimersByTime(4000);

  expect(stores.robots.getUndoPeriods()).toEqual([{ robotId: OTHER_ROBOT.id, remainingMs: 6000 }]);
});

test('does not extend the undo period on a repeated deletion', async () => {
  const { stores } = await launchWithTimer();
  stores.robots.deleteRobot(ROBOT.id);
  const { deletions } = getProfileData(stores);
  jest.advanceTimersByTime(6000);

  stores.robots.deleteRobot(ROBOT.id);

  expect(getProfileData(stores).deletions).toEqual(deletions);
});

test('reserves the slot during the undo period', async () => {
  const { stores } = await launchWithTimer();
  stores.robots.deleteRobot(ROBOT.id);

  const result = stores.drafts.saveDraft(startNewRobot(stores), 'Widget');

  expect(result).toMatchObject({ robot: { showroomSlot: 1 } });
});

test('counts the robot towards the limit during the undo period', async () => {
  const otherRobots = createTestRobots(59, { profileId: PROFILE.id });
  const { stores } = await launchWithTimer([ROBOT, ...otherRobots]);
  stores.robots.deleteRobot(ROBOT.id);

  const result = stores.drafts.saveDraft(startNewRobot(stores), 'Widget');

  expect(result).toEqual({ status: 'showroomFull' });
});

test('purges after 10 s when the clock is set back meanwhile', async () => {
  const { stores } = await launchWithTimer();
  stores.robots.deleteRobot(ROBOT.id);

  jest.setSystemTime(Date.now() - HOUR_MS);
  jest.advanceTimersByTime(10_000);

  expect(getProfileData(stores).robots).toEqual([]);
});

describe('after a restart', () => {
  async function deleteAndRestart(clockChangeMs: number) {
    const device = await launchDevice();
    device.stores.robots.deleteRobot(ROBOT.id);
    jest.setSystemTime(Date.now() + clockChangeMs);
    const stores = await restartDevice(device);
    startPurgeTimer(stores);
    return stores;
  }

  test('undo works for the rest of the 10 s', async () => {
    const stores = await deleteAndRestart(4000);
    jest.advanceTimersByTime(5999);

    stores.robots.undoDeletion(ROBOT.id);

    expect(getProfileData(stores).robots).toEqual([ROBOT]);
  });

  test('the purge happens at the original deadline', async () => {
    const stores = await deleteAndRestart(4000);

    jest.advanceTimersByTime(6000);

    expect(getProfileData(stores).robots).toEqual([]);
  });

  test.each([HOUR_MS, -HOUR_MS])(
    'the purge is immediate when the clock has moved by %i ms',
    async (clockChangeMs) => {
      const stores = await deleteAndRestart(clockChangeMs);

      jest.advanceTimersByTime(0);

      expect(getProfileData(stores).robots).toEqual([]);
    },
  );
});
