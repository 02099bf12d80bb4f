import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { createTestResult } from '../../support/recordFactories';
import { loadStickerImage, sendSticker } from '../../support/stickers';
import { pressButton, setWindowSize } from '../../support/userActions';
import { renderStickerMaker } from './renderStickerMaker';

const STOCK_LABEL = 'Owl robot asleep on the moon';

async function findImageUri(): Promise<string> {
  return (await screen.findByTestId('sticker-image')).props.source.uri;
}

async function waitUntilListCloses(): Promise<void> {
  await screen.findByRole('button', { name: 'Send' }, { timeout: 10_000 });
}

async function selectStockSticker(): Promise<void> {
  await pressButton('All stickers');
  await pressButton(STOCK_LABEL, 'radio');
  await waitUntilListCloses();
}

test('draws the selected pose', async () => {
  await renderStickerMaker();
  const waveUri = await findImageUri();

  await pressButton('Jumping', 'radio');

  expect(screen.getByRole('img', { name: 'Sticker of Zoë: Jumping' })).toBeOnTheScreen();
  expect((await findImageUri()) === waveUri).toBe(false);
});

test('starts without the name banner', async () => {
  await renderStickerMaker();

  expect(await screen.findByTestId('sticker')).not.toHaveTextContent('Zoë');
});

test('puts the name banner inside the captured view', async () => {
  await renderStickerMaker();
  await loadStickerImage();

  await pressButton('Show the name Zoë', 'switch');

  expect(screen.getByTestId('sticker')).toHaveTextContent('Zoë');
});

test('shows a stock sticker without the name banner', async () => {
  await renderStickerMaker();
  await pressButton('Show the name Zoë', 'switch');

  await selectStockSticker();

  expect(screen.getByRole('img', { name: STOCK_LABEL })).toBeOnTheScreen();
  expect(await screen.findByTestId('sticker')).not.toHaveTextContent('Zoë');
});

test('keeps the tapped tile under the finger for the second tap of a double tap', async () => {
  await renderStickerMaker();
  await pressButton('All stickers');

  fireEvent.press(screen.getByRole('radio', { name: STOCK_LABEL }));

  expect(screen.getByRole('radio', { name: STOCK_LABEL })).toBeChecked();
});

test('keeps the image when the robot changes in a field that is not drawn', async () => {
  const { robot, stores } = await renderStickerMaker();
  const image = await screen.findByTestId('sticker-image');

  await act(async () => stores.robots.recordTestResult(robot.id, createTestResult()));

  expect(image).toBeOnTheScreen();
});

test('sends a stock sticker from the cache, without a record', async () => {
  const { services, listStickers } = await renderStickerMaker();
  await selectStockSticker();

  await sendSticker();

  const { cacheFileStore, shareSheet } = services;
  expect(shareSheet.sharedUris).toEqual([cacheFileStore.resolveUri('stickers/sleepy.png')]);
  expect(cacheFileStore.listPaths()).toEqual(['stickers/sleepy.png']);
  expect(listStickers()).toEqual([]);
});

test('lists a sent sticker beside the 12 stock stickers', async () => {
  await renderStickerMaker();
  await sendSticker();

  await pressButton('All stickers');

  expect(screen.getByRole('button', { name: 'Sticker of Zoë: Waving' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Jumping: not made yet' })).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(12);
});

test('replaces a stored sticker, with its banner, after the robot is renamed', async () => {
  const { robot, services, stores, listStickers } = await renderStickerMaker();
  await pressButton('Show the name Zoë', 'switch');
  await sendSticker();
  const previousPaths = services.fileStore.listPaths();
  await act(async () => stores.robots.renameRobot(robot.id, 'Bolt'));

  await pressButton('All stickers');
  expect(await screen.findByTestId('sticker')).toHaveTextContent('Bolt');
  await loadStickerImage();

  expect(listStickers()).toMatchObject([{ pose: 'wave', hasNameBanner: true, isStale: false }]);
  await waitFor(() => expect(services.fileStore.listPaths()).toHaveLength(1));
  expect(services.fileStore.listPaths()).not.toEqual(previousPaths);
});

test('draws a stored sticker again when its file is unreadable', async () => {
  await renderStickerMaker();
  await sendSticker();
  await pressButton('All stickers');

  await fireEventAsync(screen.getByTestId('stored-sticker'), 'error');

  const tile = screen.getByRole('button', { name: 'Sticker of Zoë: Waving' });
  expect(await within(tile).findByTestId('sticker-image')).toBeOnTheScreen();
});

test('shows the stock pack without a sheet in landscape', async () => {
  setWindowSize({ width: 1180, height: 820 });

  await renderStickerMaker();

  expect(screen.getByRole('radio', { name: STOCK_LABEL })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'All stickers' })).toBeNull();
});

test('speaks the instruction and hides the label in icons mode', async () => {
  const { services } = await renderStickerMaker('icons');

  expect(services.speech.getActiveText()).toMatch(/^Pick a pose/);
  expect(screen.queryByText('Send')).toBeNull();
});
