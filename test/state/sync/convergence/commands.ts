import { Settings } from 'luxon';

import type { Profile, Robot } from '@/domain/records';
import type { Stores } from '@/state/createStores';

import { generateTestId } from '../../../fakes/createFakeIdGenerator';
import { createTestPlacement, createTestResult } from '../../../support/recordFactories';
import { DISK_FULL_ERROR, expectSaved, PROFILE, RECORDING, startNewRobot } from '../../testDevice';
import type { createSyncDevice } from '../syncDevice';
import type { createSteppedApi } from './createSteppedApi';

export type SteppedDevice = ReturnType<
  typeof createSyncDevice<ReturnType<typeof createSteppedApi>>
>;

/** What the users did, on any device. The invariants are checked against it. */
export function createHistory() {
  return {
    profileVersions: new Set<Profile>(),
    /** Includes a tombstone for each deletion that was not undone. */
    robotVersions: new Set<Robot>(),
    /** The versions that an edit replaced. */
    supersededRobots: new Set<Robot>(),
    deletedProfileIds: new Set<string>(),
    bytesBySoundId: new Map<string, Uint8Array>(),
    undoableDeletions: new Array<{ device: SteppedDevice; tombstone: Robot }>(),
  };
}
export type History = ReturnType<typeof createHistory>;

/** `operand` selects the record to change, or is a number of messages. */
type Context = { device: SteppedDevice; history: History; operand: number };
type Command = (context: Context) => unknown;

/** Short enough for a nickname. */
const generateUniqueName = () => generateTestId().slice(-8);

function selectItem<Item>(items: Item[], operand: number): Item | undefined {
  return items[operand % items.length];
}

function recordRobotVersion({ device, history }: Context, robotId: string): void {
  device
    .listRobots()
    .filter(({ id }) => id === robotId)
    .forEach((robot) => history.robotVersions.add(robot));
}

function createProfileCommand(runCommand: (context: Context, profile: Profile) => void): Command {
  return (context) => {
    const profile = selectItem(context.device.listProfiles(), context.operand);
    return profile && runCommand(context, profile);
  };
}

function createRobotCommand(runCommand: (context: Context, robot: Robot) => unknown): Command {
  return (context) => {
    const liveRobots = context.device.listRobots().filter(({ deleted }) => !deleted);
    const robot = selectItem(liveRobots, context.operand);
    return robot && runCommand(context, robot);
  };
}

function createEditCommand(editRobot: (stores: Stores, robot: Robot, history: History) => unknown) {
  return createRobotCommand(async (context, robot) => {
    await editRobot(context.device.stores, robot, context.history);
    context.history.supersededRobots.add(robot);
    recordRobotVersion(context, robot.id);
  });
}

async function restartApp({ device }: Context): Promise<void> {
  device.cloudApi.abandonMessages();
  await device.startApp();
}

export const COMMANDS = {
  createProfile: ({ device, history }) =>
    history.profileVersions.add(device.stores.profiles.createProfile(PROFILE)),
  editProfile: createProfileCommand(({ device, history }, { id }) => {
    device.stores.profiles.editProfile(id, { nickname: generateUniqueName() });
    device
      .listProfiles()
      .filter((profile) => profile.id === id)
      .forEach((profile) => history.profileVersions.add(profile));
  }),
  deleteProfile: createProfileCommand(({ device, history }, { id }) => {
    device.stores.profiles.deleteProfile(id);
    history.deletedProfileIds.add(id);
  }),

  createRobot: createProfileCommand((context, profile) => {
    const robotId = startNewRobot(context.device.stores, profile.id);
    context.device.stores.drafts.saveDraft(robotId, generateUniqueName());
    recordRobotVersion(context, robotId);
  }),
  renameRobot: createEditCommand(({ robots }, { id }) =>
    robots.renameRobot(id, generateUniqueName()),
  ),
  rebuildRobot: createEditCommand(({ drafts }, { id, name }) => {
    const parts = [createTestPlacement('torso'), createTestPlacement('legs', generateUniqueName())];
    drafts.updateDraft(id, { parts });
    drafts.saveDraft(id, name);
  }),
  recordSound: createEditCommand(async ({ drafts, sounds }, { id, name }, history) => {
    const wavBytes = Uint8Array.from(Buffer.from(generateUniqueName()));
    const result = await sounds.saveRecording(id, { ...RECORDING, wavBytes });
    expectSaved(result);
    history.bytesBySoundId.set(result.sound.id, wavBytes);
    drafts.saveDraft(id, name);
  }),
  testRobot: createRobotCommand((context, { id }) => {
    const result = createTestResult({ distanceM: context.operand });
    context.device.stores.robots.recordTestResult(id, result);
    recordRobotVersion(context, id);
  }),
  deleteRobot: createRobotCommand(({ device, history }, robot) => {
    device.stores.robots.deleteRobot(robot.id);
    const updatedAtMs = Math.max(Settings.now(), Date.parse(robot.updatedAt) + 1000);
    const tombstone = { ...robot, deleted: true, updatedAt: new Date(updatedAtMs).toISOString() };
    history.robotVersions.add(tombstone);
    history.undoableDeletions.unshift({ device, tombstone });
  }),
  undoDeletion({ device, history }) {
    const deletion = history.undoableDeletions.find(
      (entry) => entry.device === device && device.findRobot(entry.tombstone.id)?.deleted,
    );
    if (deletion) {
      device.stores.robots.undoDeletion(deletion.tombstone.id);
      history.robotVersions.delete(deletion.tombstone);
    }
  },

  deliverMessages: ({ device, operand }) => device.cloudApi.deliverMessages(operand),
  completeRun({ device }) {
    device.stores.sync.requestRun();
    return device.cloudApi.deliverMessages();
  },
  /** Loses a request or a response, depending on the parity of `operand`. */
  async loseMessage({ device, operand }) {
    await device.cloudApi.deliverMessages(operand);
    device.cloudApi.dropMessage();
  },
  disconnect({ device }) {
    device.networkMonitor.setConnected(false);
    device.cloudApi.dropMessage();
  },
  reconnect: ({ device }) => device.networkMonitor.setConnected(true),
  startThrottling: ({ device }) => device.cloudApi.setThrottled(true),
  stopThrottling: ({ device }) => device.cloudApi.setThrottled(false),
  restartApp,
  /** The app is killed before it has stored the responses that it last received. */
  async crashApp(context) {
    context.device.storage.setWriteError(DISK_FULL_ERROR);
    await context.device.cloudApi.deliverMessages(context.operand);
    context.device.storage.setWriteError(null);
    await restartApp(context);
  },
} satisfies Record<string, Command>;

export type CommandName = keyof typeof COMMANDS;
