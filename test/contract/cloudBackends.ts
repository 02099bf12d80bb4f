import type { Profile, Robot } from '@/domain/records';
import type { CloudSound } from '@/domain/syncProtocol';
import { addMilliseconds, type Timestamp } from '@/domain/timestamps';

import { unwrapResult } from '../fakes/cloud/cloudResults';
import { createFakeCloud } from '../fakes/createFakeCloud';
import { generateTestId } from '../fakes/createFakeIdGenerator';
import {
  generateTestEmail,
  startTestServer,
  type TestServer,
} from '../server/support/startTestServer';
import { createTestProfile, createTestRobot } from '../support/recordFactories';

export type CloudBackend = Pick<
  TestServer,
  'api' | 'signIn' | 'getLatestCode' | 'ageCodes' | 'close'
>;

async function startFakeBackend(): Promise<CloudBackend> {
  const cloud = createFakeCloud();
  return {
    api: cloud.createApi(),
    signIn: async (email = generateTestEmail()) => cloud.signIn(email),
    getLatestCode: cloud.getLatestCode,
    ageCodes: async (durationMinutes) => cloud.ageCodes(durationMinutes),
    close: async () => {},
  };
}

export const CLOUD_BACKENDS: [name: string, startBackend: () => Promise<CloudBackend>][] = [
  ['the fake', startFakeBackend],
  ['the server', startTestServer],
];

/** Every byte value, so that any text decoding on the way corrupts it. */
export const SOUND_BYTES = Uint8Array.from({ length: 256 }, (_, index) => index);

/** Returns the version of `record` that follows it by the smallest step. */
export function createNextVersion<Versioned extends Profile | Robot>(
  record: Versioned,
  changes: Partial<Versioned> = {},
): Versioned {
  return { ...record, updatedAt: addMilliseconds(record.updatedAt, 1), ...changes };
}

export function createTombstone(robot: Robot): Robot {
  return createNextVersion(robot, { deleted: true, parts: [], soundId: null, lastTest: null });
}

/** Creates an account that holds one profile, its robot and the robot's sound. */
export async function seedAccount({ api, signIn }: CloudBackend) {
  const email = generateTestEmail();
  const { token, accountId } = await signIn(email);
  const profile = createTestProfile();
  const soundId = generateTestId();
  const robot = createTestRobot({ profileId: profile.id, soundId });
  const sound: CloudSound = { id: soundId, robotId: robot.id, durationMs: 1200, filter: 'ring' };
  await unwrapResult(api.putProfile(token, profile));
  await unwrapResult(api.putRobot(token, robot));
  await unwrapResult(api.uploadSound(token, sound, SOUND_BYTES));
  const fetchChanges = (since: Timestamp | null = null) =>
    unwrapResult(api.fetchChanges(token, since));
  return { api, email, token, accountId, profile, robot, sound, fetchChanges };
}

export type TestAccount = Awaited<ReturnType<typeof seedAccount>>;
