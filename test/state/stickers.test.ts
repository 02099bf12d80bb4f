import type { Stores } from '@/state/createStores';

import { createTestPlacement, createTestResult, MINIMAL_PARTS } from '../support/recordFactories';
import { getProfileData, launchDevice, PNG_BYTES, restartDevice, ROBOT } from './testDevice';

const REBUILT_PARTS = [...MINIMAL_PARTS, createTestPlacement('head')];

test('keeps one sticker, and one file, for each pose of a robot', async () => {
  const { stores, fileStore } = await launchDevice();

  await stores.stickers.saveSticker(ROBOT, 'wave', PNG_BYTES);
  await stores.stickers.saveSticker(ROBOT, 'jump', PNG_BYTES);
  await stores.stickers.saveSticker(ROBOT, 'wave', PNG_BYTES);
  await stores.flushWrites();

  const { stickers } = getProfileData(stores);
  expect(stickers.map((sticker) => sticker.pose)).toEqual(['jump', 'wave']);
  expect(fileStore.listPaths()).toEqual(stickers.map((sticker) => sticker.imagePath));
});

test.each<[string, (stores: Stores) => void]>([
  ['name', ({ robots }) => robots.renameRobot(ROBOT.id, 'Widget')],
  ['colorScheme', ({ drafts }) => drafts.updateDraft(ROBOT.id, { colorScheme: 2 })],
  ['parts', ({ drafts }) => drafts.updateDraft(ROBOT.id, { parts: REBUILT_PARTS })],
])('stores a sticker as stale after an edit of %s', async (_, editRobot) => {
  const device = await launchDevice();
  await device.stores.stickers.saveSticker(ROBOT, 'stand', PNG_BYTES);

  editRobot(device.stores);
  device.stores.drafts.saveDraft(ROBOT.id, ROBOT.name);

  const stores = await restartDevice(device);
  expect(getProfileData(stores).stickers).toMatchObject([{ isStale: true }]);
});

test('keeps a sticker current after a test result', async () => {
  const { stores } = await launchDevice();
  await stores.stickers.saveSticker(ROBOT, 'stand', PNG_BYTES);

  stores.robots.recordTestResult(ROBOT.id, createTestResult());

  expect(getProfileData(stores).stickers).toMatchObject([{ isStale: false }]);
});

test('marks a sticker stale when the robot changes while its file is written', async () => {
  const { stores } = await launchDevice();

  const pendingSave = stores.stickers.saveSticker(ROBOT, 'stand', PNG_BYTES);
  stores.robots.renameRobot(ROBOT.id, 'Widget');

  await expect(pendingSave).resolves.toMatchObject({ sticker: { isStale: true } });
});
