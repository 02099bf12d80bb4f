import { setImmediate as flushPromises } from 'node:timers/promises';

import fc from 'fast-check';
import { Settings } from 'luxon';

import { getItem } from '@/domain/arrays';
import { UNDO_DURATION_MS } from '@/domain/robotRules';

import { CLOUD_BACKENDS, type CloudBackend } from '../../../contract/cloudBackends';
import { unwrapResult } from '../../../fakes/cloud/cloudResults';
import { generateTestEmail } from '../../../server/support/startTestServer';
import { TEST_TIMESTAMP } from '../../../support/recordFactories';
import { createSyncDevice } from '../syncDevice';
import { COMMANDS, createHistory, type CommandName } from './commands';
import { createSteppedApi } from './createSteppedApi';
import {
  createStepChecker,
  expectDeviceInSync,
  expectLatestVersions,
  expectNoSupersededDesign,
  sortById,
} from './invariants';

const SEEDS = [1, 2, 3, 4];
const RUN_COUNTS_PER_SEED: Record<string, number> = { 'the fake': 30, 'the server': 2 };
const DEVICE_INDEXES = [0, 1, 2];
const DAY_MS = 86_400_000;

const COMMAND_WEIGHTS: [CommandName, number][] = [
  ['createProfile', 2],
  ['editProfile', 3],
  ['deleteProfile', 1],
  ['createRobot', 6],
  ['renameRobot', 8],
  ['rebuildRobot', 8],
  ['recordSound', 10],
  ['testRobot', 10],
  ['deleteRobot', 6],
  ['undoDeletion', 4],
  ['deliverMessages', 16],
  ['completeRun', 12],
  ['loseMessage', 8],
  ['disconnect', 3],
  ['reconnect', 6],
  ['startThrottling', 8],
  ['stopThrottling', 1],
  ['restartApp', 4],
  ['crashApp', 4],
];

type Step = { name: CommandName; deviceIndex: number; operand: number; delayMs: number };

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  name: fc.oneof(
    ...COMMAND_WEIGHTS.map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  deviceIndex: fc.constantFrom(...DEVICE_INDEXES),
  operand: fc.nat(7),
  delayMs: fc.constantFrom(0, 0, 400, 3000, UNDO_DURATION_MS),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 150, size: 'max' });
const skewArbitrary = fc.constantFrom(0, -1500, 1500, -DAY_MS, DAY_MS);
const skewsArbitrary = fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary);

function createSteps(name: CommandName, deviceIndexes = DEVICE_INDEXES, delayMs = 0): Step[] {
  return deviceIndexes.map((deviceIndex) => ({ name, deviceIndex, operand: 0, delayMs }));
}

/** Gives every device the same profile and two robots, so that edits conflict from the start. */
const FIRST_STEPS = [
  ...createSteps('createProfile', [0]),
  ...createSteps('createRobot', [0, 0]),
  ...createSteps('completeRun'),
];

/** Three rounds upload the records, upload the recordings that they refer to, and download those. */
const LAST_STEPS = [
  ...createSteps('stopThrottling'),
  ...createSteps('reconnect', DEVICE_INDEXES, UNDO_DURATION_MS),
  ...createSteps('completeRun', [...DEVICE_INDEXES, ...DEVICE_INDEXES, ...DEVICE_INDEXES]),
];

async function launchSteppedDevice(backend: CloudBackend, email: string) {
  const device = createSyncDevice(createSteppedApi(backend.api), null);
  await device.startApp();
  await device.stores.account.signIn({ ...(await backend.signIn(email)), email }, true);
  return device;
}

async function checkScenario(backend: CloudBackend, clockSkewsMs: number[], steps: Step[]) {
  const email = generateTestEmail();
  const history = createHistory();
  const participants = [];
  for (const clockSkewMs of clockSkewsMs) {
    const device = await launchSteppedDevice(backend, email);
    participants.push({ device, clockSkewMs, checkStep: createStepChecker(device, history) });
  }

  let nowMs = Date.parse(TEST_TIMESTAMP);
  for (const { name, deviceIndex, operand, delayMs } of [...FIRST_STEPS, ...steps, ...LAST_STEPS]) {
    const { device, clockSkewMs, checkStep } = getItem(participants, deviceIndex);
    nowMs += delayMs;
    Settings.now = () => nowMs + clockSkewMs;
    device.stores.robots.purgeExpiredRobots();
    await flushPromises();
    await COMMANDS[name]({ device, history, operand });
    await flushPromises();
    checkStep();
  }

  const { token } = await backend.signIn(email);
  const { profiles, robots } = await unwrapResult(backend.api.fetchChanges(token, null));
  const liveRobots = robots.filter(({ deleted }) => !deleted);
  const cloudRecords = { profiles: sortById(profiles), robots: sortById(liveRobots) };
  expectLatestVersions(cloudRecords, history);
  expectNoSupersededDesign(cloudRecords, history);
  for (const { device } of participants) {
    await expectDeviceInSync(device, cloudRecords, history);
  }
}

describe.each(CLOUD_BACKENDS)('on %s', (backendName, startBackend) => {
  let backend: CloudBackend;
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.close());

  test.each(SEEDS)('three unreliable devices converge and lose nothing (seed %d)', async (seed) => {
    const property = fc.asyncProperty(skewsArbitrary, stepsArbitrary, (clockSkewsMs, steps) =>
      checkScenario(backend, clockSkewsMs, steps),
    );

    await fc.assert(property, { seed, numRuns: RUN_COUNTS_PER_SEED[backendName], unbiased: true });
  });
});
