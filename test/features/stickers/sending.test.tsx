import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../fakes/createFakeServices';
import { passParentGate } from '../../support/parentGate';
import { loadStickerImage, sendSticker } from '../../support/stickers';
import { pressButton } from '../../support/userActions';
import { renderStickerMaker } from './renderStickerMaker';

const FAILURE_MESSAGE = 'Oops, that didn’t stick!';

test('opens the share sheet once after a double tap', async () => {
  const { services } = await renderStickerMaker();
  await loadStickerImage();
  const sendButton = screen.getByRole('button', { name: 'Send' });

  await act(async () => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });
  await passParentGate();

  expect(services.shareSheet.sharedUris).toHaveLength(1);
});

test('shares nothing when the gate is closed', async () => {
  const { services } = await renderStickerMaker();
  await loadStickerImage();
  await pressButton('Send');

  await pressButton('Close');

  expect(services.shareSheet.sharedUris).toEqual([]);
  expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
});

test('ignores Send while the share sheet is open', async () => {
  await renderStickerMaker();
  await sendSticker();

  await pressButton('Send');

  expect(screen.queryByTestId('gate-instruction')).toBeNull();
});

test('asks for the gate again for a second sticker', async () => {
  const { services } = await renderStickerMaker();
  await sendSticker();
  await act(async () => services.shareSheet.closeSheet());

  await pressButton('Send');

  expect(screen.getByTestId('gate-instruction')).toBeOnTheScreen();
});

test('keeps the pose while the sticker is being prepared', async () => {
  const { services } = await renderStickerMaker();
  services.stickerCapture.pause();
  await sendSticker();

  await pressButton('Jumping', 'radio');

  expect(screen.getByRole('button', { name: 'Getting it ready' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Waving' })).toBeChecked();
});

test('keeps the pose when a second finger taps another one together with Send', async () => {
  await renderStickerMaker();
  await loadStickerImage();
  const poseTile = screen.getByRole('radio', { name: 'Jumping' });

  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    fireEvent.press(poseTile);
  });
  await passParentGate();

  expect(screen.getByRole('radio', { name: 'Waving' })).toBeChecked();
});

test('opens no share sheet after leaving the screen during the capture', async () => {
  const { services } = await renderStickerMaker();
  const resumeCapture = services.stickerCapture.pause();
  await sendSticker();

  await pressButton('Back');
  await act(async () => resumeCapture());

  expect(services.shareSheet.sharedUris).toEqual([]);
});

describe('failures', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.warn).mockRestore());

  test.each<[string, (services: FakeServices) => void]>([
    ['the capture fails', ({ stickerCapture }) => stickerCapture.setFault('failed')],
    ['the capture is blank', ({ stickerCapture }) => stickerCapture.setFault('blank')],
    ['the disk is full', ({ fileStore }) => fileStore.setWriteError(new Error('ENOSPC'))],
    ['the share sheet fails', ({ shareSheet }) => shareSheet.setError(new Error('No activity'))],
  ])('shows the failure when %s', async (_cause, injectFault) => {
    const { services } = await renderStickerMaker();
    injectFault(services);

    await sendSticker();

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(services.shareSheet.sharedUris).toEqual([]);
  });

  test('captures nothing before the image has loaded', async () => {
    const { services } = await renderStickerMaker();
    const capturePng = jest.spyOn(services.stickerCapture, 'capturePng');
    await screen.findByTestId('sticker-image');

    await pressButton('Send');
    await passParentGate();

    expect(capturePng).not.toHaveBeenCalled();
  });

  test('sends the sticker on a retry', async () => {
    const { services } = await renderStickerMaker();
    services.stickerCapture.setFault('failed');
    await sendSticker();
    services.stickerCapture.setFault(null);

    await pressButton('Try again');
    await passParentGate();

    expect(services.shareSheet.sharedUris).toHaveLength(1);
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });

  test('draws the image again, without the gate, after it failed to load', async () => {
    await renderStickerMaker();
    await fireEventAsync(await screen.findByTestId('sticker-image'), 'error');

    await pressButton('Try again');

    expect(await screen.findByTestId('sticker-image')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
  });
});
