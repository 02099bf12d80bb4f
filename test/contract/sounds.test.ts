import type { Robot } from '@/domain/records';

import { createFailure, createSuccess, EMPTY_SUCCESS } from '../fakes/cloud/cloudResults';
import { generateTestId } from '../fakes/createFakeIdGenerator';
import {
  CLOUD_BACKENDS,
  createNextVersion,
  seedAccount,
  SOUND_BYTES,
  type CloudBackend,
} from './cloudBackends';

const MEBIBYTE = 1024 * 1024;

describe.each(CLOUD_BACKENDS)('%s', (_name, startBackend) => {
  let backend: CloudBackend;
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.close());

  test('returns the uploaded bytes', async () => {
    const { api, token, sound } = await seedAccount(backend);

    const result = await api.downloadSound(token, sound.id);

    expect(result).toEqual(createSuccess(SOUND_BYTES));
  });

  test('uploads only the range of a subarray', async () => {
    const { api, token, sound } = await seedAccount(backend);
    await api.deleteSounds(token);

    await api.uploadSound(token, sound, SOUND_BYTES.subarray(10, 12));

    expect(await api.downloadSound(token, sound.id)).toEqual(createSuccess(Uint8Array.of(10, 11)));
  });

  test('keeps the first bytes when a sound is uploaded again', async () => {
    const { api, token, sound } = await seedAccount(backend);

    const result = await api.uploadSound(token, sound, Uint8Array.of(1));

    expect(result).toEqual(EMPTY_SUCCESS);
    expect(await api.downloadSound(token, sound.id)).toEqual(createSuccess(SOUND_BYTES));
  });

  test.each([
    [0, createFailure('invalidRequest')],
    [MEBIBYTE, EMPTY_SUCCESS],
    [MEBIBYTE + 1, createFailure('payloadTooLarge')],
  ])('answers an upload of %i bytes with %j', async (byteCount, expectedResult) => {
    const { api, token, sound } = await seedAccount(backend);
    await api.deleteSounds(token);

    const result = await api.uploadSound(token, sound, new Uint8Array(byteCount));

    expect(result).toEqual(expectedResult);
  });

  test.each(['id', 'robotId'])('refuses a sound whose %s no robot matches', async (field) => {
    const { api, token, sound } = await seedAccount(backend);
    const otherSound = { ...sound, [field]: generateTestId() };

    const result = await api.uploadSound(token, otherSound, SOUND_BYTES);

    expect(result).toEqual(createFailure('unknownSound'));
  });

  test.each<[string, Partial<Robot>]>([
    ['is deleted', { deleted: true }],
    ['has no sound', { soundId: null }],
    ['refers to another', { soundId: generateTestId() }],
  ])('drops a sound when its robot %s', async (_condition, changes) => {
    const { api, token, robot, sound } = await seedAccount(backend);

    await api.putRobot(token, createNextVersion(robot, changes));

    expect(await api.downloadSound(token, sound.id)).toEqual(createFailure('unknownSound'));
  });

  test('keeps a sound when its robot is renamed', async () => {
    const { api, token, robot, sound, fetchChanges } = await seedAccount(backend);

    await api.putRobot(token, createNextVersion(robot, { name: 'Renamed' }));

    expect((await fetchChanges()).sounds).toEqual([sound]);
  });

  test('removes every recording and leaves the robots unchanged', async () => {
    const { api, token, robot, fetchChanges } = await seedAccount(backend);

    await api.deleteSounds(token);

    expect(await fetchChanges()).toMatchObject({ robots: [robot], sounds: [], soundIds: [] });
  });

  test('changes soundsRemovedAt with every removal', async () => {
    const { api, token, fetchChanges } = await seedAccount(backend);
    await api.deleteSounds(token);
    const previousChanges = await fetchChanges();

    await api.deleteSounds(token);

    const { soundsRemovedAt, serverTime } = await fetchChanges();
    expect(soundsRemovedAt).toBe(serverTime);
    expect(soundsRemovedAt).not.toBe(previousChanges.soundsRemovedAt);
  });
});
