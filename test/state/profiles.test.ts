import type { ProfileFields } from '@/state/actions/profileActions';

import {
  addDraftRecording,
  addSavedRecording,
  getProfileData,
  launchDevice,
  PNG_BYTES,
  PROFILE,
  RECORDING,
  restartDevice,
  ROBOT,
  startNewRobot,
} from './testDevice';

const NOW = '2026-03-15T12:00:00.000Z';
const FIELDS: ProfileFields = { nickname: 'Zoë', avatarColor: 3, readingMode: 'icons' };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

test('stores a new profile without the robots of another', async () => {
  const device = await launchDevice();

  const { id } = device.stores.profiles.createProfile(FIELDS);

  expect(getProfileData(await restartDevice(device), id)).toMatchObject({
    profile: { ...FIELDS, id, createdAt: NOW, updatedAt: NOW },
    robots: [],
  });
});

test('stores an edit with its time', async () => {
  const device = await launchDevice();

  device.stores.profiles.editProfile(PROFILE.id, { readingMode: 'icons' });

  const { profile } = getProfileData(await restartDevice(device));
  expect(profile).toEqual({ ...PROFILE, readingMode: 'icons', updatedAt: NOW });
});

describe('deleting a profile', () => {
  test('leaves no row and no file', async () => {
    const { stores, storage, fileStore } = await launchDevice();
    await addSavedRecording(stores);
    await addDraftRecording(stores, startNewRobot(stores));
    await stores.stickers.saveSticker(ROBOT, 'wave', PNG_BYTES);

    stores.profiles.deleteProfile(PROFILE.id);
    await stores.flushWrites();

    expect(storage.rows.size).toBe(0);
    expect(fileStore.listPaths()).toEqual([]);
  });

  test('leaves no file of a recording that was being written', async () => {
    const { stores, fileStore } = await launchDevice();
    const pendingSave = stores.sounds.saveRecording(ROBOT.id, RECORDING);

    stores.profiles.deleteProfile(PROFILE.id);

    await expect(pendingSave).resolves.toMatchObject({ status: 'failed' });
    expect(fileStore.listPaths()).toEqual([]);
  });

  test('keeps the records and files of another profile', async () => {
    const device = await launchDevice();
    const { id } = device.stores.profiles.createProfile(FIELDS);
    const sound = await addDraftRecording(device.stores, startNewRobot(device.stores, id));

    device.stores.profiles.deleteProfile(PROFILE.id);

    expect(getProfileData(await restartDevice(device), id).sounds).toEqual([sound]);
    expect(device.fileStore.listPaths()).toEqual([sound.filePath]);
  });

  test('deselects it', async () => {
    const { stores } = await launchDevice();
    stores.session.selectProfile(PROFILE.id);

    stores.profiles.deleteProfile(PROFILE.id);

    expect(stores.sessionStore.getState().activeProfileId).toBeNull();
  });
});
