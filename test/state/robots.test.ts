import { createTestResult, createTestRobots } from '../support/recordFactories';
import {
  addSavedRecording,
  createSeededServices,
  DISK_FULL_ERROR,
  expectSaved,
  getProfileData,
  launchDevice,
  PROFILE,
  RECORDING,
  restartDevice,
  ROBOT,
} from './testDevice';

const NOW = '2026-03-15T12:00:00.000Z';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

test('stores a new name with the time of the edit', async () => {
  const device = await launchDevice();

  device.stores.robots.renameRobot(ROBOT.id, 'R2-D2');

  const stores = await restartDevice(device);
  expect(getProfileData(stores).robots).toEqual([{ ...ROBOT, name: 'R2-D2', updatedAt: NOW }]);
});

test('stores a test result with the time of the run', async () => {
  const device = await launchDevice();
  const outcome = createTestResult({ arenaId: 'sky', flew: true, distanceM: 6.25 });

  device.stores.robots.recordTestResult(ROBOT.id, outcome);

  const stores = await restartDevice(device);
  expect(getProfileData(stores).robots[0]?.lastTest).toEqual({ ...outcome, runAt: NOW });
});

describe('a duplicate', () => {
  test('is an untested robot of the same design in a free slot', async () => {
    const source = { ...ROBOT, colorScheme: 4, lastTest: createTestResult() };
    const { stores } = await launchDevice(createSeededServices([source]));

    await stores.robots.duplicateRobot(source.id, 'Widget');

    expect(getProfileData(stores).robots).toMatchObject([
      source,
      { name: 'Widget', parts: source.parts, colorScheme: 4, lastTest: null, showroomSlot: 1 },
    ]);
  });

  test('keeps its recording when the source loses its own', async () => {
    const { stores, fileStore } = await launchDevice();
    await addSavedRecording(stores);
    const result = await stores.robots.duplicateRobot(ROBOT.id, 'Widget');
    expectSaved(result);

    stores.sounds.removeRecording(ROBOT.id);
    stores.drafts.saveDraft(ROBOT.id, ROBOT.name);
    await stores.flushWrites();

    const { sounds } = getProfileData(stores);
    const files = await Promise.all(sounds.map((sound) => fileStore.readBytes(sound.filePath)));
    expect(sounds).toMatchObject([{ id: result.robot.soundId, robotId: result.robot.id }]);
    expect(files).toEqual([RECORDING.wavBytes]);
  });

  test('has the default sound when the file of the source is missing', async () => {
    const { stores, fileStore } = await launchDevice();
    const sound = await addSavedRecording(stores);
    await fileStore.deleteFile(sound.filePath);

    const result = await stores.robots.duplicateRobot(ROBOT.id, 'Widget');

    expect(result).toMatchObject({ status: 'saved', robot: { soundId: null } });
  });

  test('is not made when its recording cannot be copied', async () => {
    const { stores, fileStore } = await launchDevice();
    await addSavedRecording(stores);
    fileStore.setWriteError(DISK_FULL_ERROR);

    const result = await stores.robots.duplicateRobot(ROBOT.id, 'Widget');

    expect(result).toEqual({ status: 'failed', error: DISK_FULL_ERROR });
    expect(getProfileData(stores).robots).toHaveLength(1);
  });

  test('is refused, and leaves no file, when a concurrent one takes the last slot', async () => {
    const robots = [ROBOT, ...createTestRobots(58, { profileId: PROFILE.id })];
    const { stores, fileStore } = await launchDevice(createSeededServices(robots));
    await addSavedRecording(stores);

    const results = await Promise.all([
      stores.robots.duplicateRobot(ROBOT.id, 'Widget'),
      stores.robots.duplicateRobot(ROBOT.id, 'Gadget'),
    ]);

    expect(results.map((result) => result.status)).toEqual(['saved', 'showroomFull']);
    expect(fileStore.listPaths()).toHaveLength(2);
  });
});
