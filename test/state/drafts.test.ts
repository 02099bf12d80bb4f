import {
  createTestPlacement,
  createTestResult,
  createTestRobots,
  MINIMAL_PARTS,
} from '../support/recordFactories';
import {
  createSeededServices,
  getProfileData,
  launchDevice,
  OTHER_ROBOT,
  PROFILE,
  restartDevice,
  ROBOT,
  startNewRobot,
} from './testDevice';

const HEAD_ONLY_PARTS = [createTestPlacement('head')];
const REBUILT_PARTS = [...MINIMAL_PARTS, createTestPlacement('head')];

describe('a new robot', () => {
  test('is saved with its name in the lowest free slot', async () => {
    const { stores } = await launchDevice(createSeededServices([OTHER_ROBOT]));

    const result = stores.drafts.saveDraft(startNewRobot(stores), 'Widget');

    const robot = { name: 'Widget', profileId: PROFILE.id, parts: MINIMAL_PARTS, showroomSlot: 0 };
    expect(result).toMatchObject({ status: 'saved', robot });
  });

  test('is saved once by a double tap on Save', async () => {
    const { stores } = await launchDevice(createSeededServices([]));
    const robotId = startNewRobot(stores);

    const firstResult = stores.drafts.saveDraft(robotId, 'Widget');
    const secondResult = stores.drafts.saveDraft(robotId, 'Gadget');

    expect(secondResult).toEqual(firstResult);
    expect(getProfileData(stores).robots).toHaveLength(1);
  });

  test('starts empty after the previous one is saved', async () => {
    const { stores } = await launchDevice();

    stores.drafts.saveDraft(startNewRobot(stores), 'Widget');

    expect(stores.drafts.getDesign(stores.drafts.getNewRobotId(PROFILE.id)).parts).toEqual([]);
  });

  test('stays a draft while it is incomplete', async () => {
    const { stores } = await launchDevice();
    const robotId = stores.drafts.getNewRobotId(PROFILE.id);
    stores.drafts.updateDraft(robotId, { parts: HEAD_ONLY_PARTS });

    const result = stores.drafts.saveDraft(robotId, 'Widget');

    expect(result).toEqual({ status: 'incomplete' });
    expect(getProfileData(stores).drafts).toMatchObject([{ robotId }]);
  });

  test('stays a draft while the profile has 60 robots', async () => {
    const robots = createTestRobots(60, { profileId: PROFILE.id });
    const { stores } = await launchDevice(createSeededServices(robots));
    const robotId = startNewRobot(stores);

    const result = stores.drafts.saveDraft(robotId, 'Widget');

    expect(result).toEqual({ status: 'showroomFull' });
    expect(getProfileData(stores).drafts).toMatchObject([{ robotId }]);
  });

  test('reopens after a restart during the build', async () => {
    const device = await launchDevice();
    device.stores.drafts.updateDraft(startNewRobot(device.stores), { colorScheme: 5 });

    const { drafts } = await restartDevice(device);

    const design = drafts.getDesign(drafts.getNewRobotId(PROFILE.id));
    expect(design).toEqual({ parts: MINIMAL_PARTS, colorScheme: 5, soundId: null });
  });

  test('is separate for each profile', async () => {
    const { stores } = await launchDevice();
    const otherProfile = stores.profiles.createProfile(PROFILE);

    startNewRobot(stores);

    expect(stores.drafts.getDesign(stores.drafts.getNewRobotId(otherProfile.id)).parts).toEqual([]);
  });
});

describe('the draft of a saved robot', () => {
  test('leaves the robot unchanged until it is saved', async () => {
    const { stores } = await launchDevice();

    stores.drafts.updateDraft(ROBOT.id, { parts: REBUILT_PARTS });

    expect(getProfileData(stores).robots).toEqual([ROBOT]);
  });

  test('reopens after a restart, beside the draft of another robot', async () => {
    const device = await launchDevice(createSeededServices([ROBOT, OTHER_ROBOT]));
    device.stores.drafts.updateDraft(ROBOT.id, { parts: HEAD_ONLY_PARTS });
    device.stores.drafts.updateDraft(OTHER_ROBOT.id, { parts: REBUILT_PARTS });

    const { drafts } = await restartDevice(device);

    expect(drafts.getDesign(ROBOT.id).parts).toEqual(HEAD_ONLY_PARTS);
    expect(drafts.getDesign(OTHER_ROBOT.id).parts).toEqual(REBUILT_PARTS);
  });

  test('holds only the fields that differ from the robot', async () => {
    const { stores } = await launchDevice();

    stores.drafts.updateDraft(ROBOT.id, { parts: MINIMAL_PARTS, colorScheme: 5 });

    expect(getProfileData(stores).drafts[0]?.changes).toEqual({ colorScheme: 5 });
  });

  test('keeps a name and a test result that the robot got after it began', async () => {
    const { stores } = await launchDevice();
    stores.drafts.updateDraft(ROBOT.id, { colorScheme: 5 });
    stores.robots.renameRobot(ROBOT.id, 'Widget');
    stores.robots.recordTestResult(ROBOT.id, createTestResult({ walked: true }));

    stores.drafts.saveDraft(ROBOT.id, 'Gadget');

    expect(getProfileData(stores).robots).toMatchObject([
      { colorScheme: 5, name: 'Widget', lastTest: { walked: true } },
    ]);
  });

  test('clears lastTest when it is saved with other parts', async () => {
    const testedRobot = { ...ROBOT, lastTest: createTestResult({ walked: true }) };
    const { stores } = await launchDevice(createSeededServices([testedRobot]));
    stores.drafts.updateDraft(ROBOT.id, { parts: REBUILT_PARTS });

    stores.drafts.saveDraft(ROBOT.id, ROBOT.name);

    expect(getProfileData(stores).robots).toMatchObject([{ parts: REBUILT_PARTS, lastTest: null }]);
  });

  test('is removed when its change is reverted', async () => {
    const { stores } = await launchDevice();
    stores.drafts.updateDraft(ROBOT.id, { colorScheme: 5 });

    stores.drafts.updateDraft(ROBOT.id, { colorScheme: ROBOT.colorScheme });

    expect(getProfileData(stores).drafts).toEqual([]);
  });

  test('is removed when it is discarded', async () => {
    const { stores } = await launchDevice();
    stores.drafts.updateDraft(ROBOT.id, { parts: REBUILT_PARTS });

    stores.drafts.discardDraft(ROBOT.id);

    expect(getProfileData(stores)).toMatchObject({ drafts: [], robots: [ROBOT] });
  });
});
