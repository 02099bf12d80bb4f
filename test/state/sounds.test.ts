import { getSoundPath } from '@/state/mediaFiles';

import { generateTestId } from '../fakes/createFakeIdGenerator';
import {
  addDraftRecording,
  addSavedRecording,
  DISK_FULL_ERROR,
  getProfileData,
  launchDevice,
  PROFILE,
  RECORDING,
  restartDevice,
  ROBOT,
  startNewRobot,
} from './testDevice';

test('keeps the recording of an unsaved robot across a restart', async () => {
  const device = await launchDevice();
  const sound = await addDraftRecording(device.stores, startNewRobot(device.stores));

  const { drafts } = await restartDevice(device);
  const result = drafts.saveDraft(drafts.getNewRobotId(PROFILE.id), 'Widget');

  expect(result).toMatchObject({ robot: { id: sound.robotId, soundId: sound.id } });
  expect(await device.fileStore.readBytes(sound.filePath)).toEqual(RECORDING.wavBytes);
});

test('deletes an unsaved recording when another replaces it', async () => {
  const { stores, fileStore } = await launchDevice();
  await addDraftRecording(stores);

  const sound = await addDraftRecording(stores);
  await stores.flushWrites();

  expect(fileStore.listPaths()).toEqual([sound.filePath]);
});

test('deletes only the unsaved recording when the draft is discarded', async () => {
  const { stores, fileStore } = await launchDevice();
  const savedSound = await addSavedRecording(stores);
  await addDraftRecording(stores);

  stores.drafts.discardDraft(ROBOT.id);
  await stores.flushWrites();

  expect(fileStore.listPaths()).toEqual([savedSound.filePath]);
});

test('deletes the previous recording when the draft is saved', async () => {
  const { stores, fileStore } = await launchDevice();
  await addSavedRecording(stores);

  const sound = await addSavedRecording(stores);

  expect(fileStore.listPaths()).toEqual([sound.filePath]);
});

test('deletes the recording when the robot returns to its default sound', async () => {
  const { stores, fileStore } = await launchDevice();
  await addSavedRecording(stores);

  stores.sounds.removeRecording(ROBOT.id);
  stores.drafts.saveDraft(ROBOT.id, ROBOT.name);
  await stores.flushWrites();

  expect(getProfileData(stores).robots).toMatchObject([{ soundId: null }]);
  expect(fileStore.listPaths()).toEqual([]);
});

test('keeps the recording when an earlier design is restored', async () => {
  const { stores } = await launchDevice();
  const earlierDesign = stores.drafts.getDesign(ROBOT.id);
  const sound = await addDraftRecording(stores);

  stores.drafts.updateDraft(ROBOT.id, earlierDesign);

  expect(stores.drafts.getDesign(ROBOT.id).soundId).toBe(sound.id);
});

test('changes no record when the file cannot be written', async () => {
  const { stores, fileStore } = await launchDevice();
  fileStore.setWriteError(DISK_FULL_ERROR);

  const result = await stores.sounds.saveRecording(ROBOT.id, RECORDING);

  expect(result).toEqual({ status: 'failed', error: DISK_FULL_ERROR });
  expect(getProfileData(stores)).toMatchObject({ sounds: [], drafts: [] });
});

describe('a replaced recording whose row cannot be written', () => {
  async function replaceOnFullDisk() {
    const device = await launchDevice();
    const replacedSound = await addSavedRecording(device.stores);
    device.storage.setWriteError(DISK_FULL_ERROR);
    await addSavedRecording(device.stores);
    return { ...device, replacedSound };
  }

  test('keeps its file, to which the stored robot still refers', async () => {
    const { fileStore, replacedSound } = await replaceOnFullDisk();

    expect(fileStore.hasFile(replacedSound.filePath)).toBe(true);
  });

  test('is deleted after a later write succeeds', async () => {
    const { stores, storage, fileStore, replacedSound } = await replaceOnFullDisk();
    storage.setWriteError(null);

    stores.robots.renameRobot(ROBOT.id, 'Widget');
    await stores.flushWrites();

    expect(fileStore.hasFile(replacedSound.filePath)).toBe(false);
  });
});

test.each([
  ['an existing profile', PROFILE.id],
  ['a deleted profile', generateTestId()],
])('deletes at launch a file without a record in the directory of %s', async (_, profileId) => {
  const device = await launchDevice();
  const sound = await addSavedRecording(device.stores);
  await device.fileStore.writeBytes(getSoundPath(profileId, generateTestId()), RECORDING.wavBytes);

  await restartDevice(device);

  expect(device.fileStore.listPaths()).toEqual([sound.filePath]);
});
