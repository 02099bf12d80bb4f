import { shareAsync } from 'expo-sharing';

import { createDeviceShareSheet } from '@/services/sharing/createDeviceShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_URI = 'file:///cache/stickers/love.png';
const shareAsyncMock = jest.mocked(shareAsync);

beforeEach(() => shareAsyncMock.mockReset());

test('passes the type of each platform and the anchor for an iPad', async () => {
  const anchor = { x: 16, y: 700, width: 358, height: 72 };

  await createDeviceShareSheet().sharePng(FILE_URI, anchor);

  expect(shareAsyncMock).toHaveBeenCalledWith(FILE_URI, {
    mimeType: 'image/png',
    UTI: 'public.png',
    anchor,
  });
});

test('makes no second native call while the sheet is open', async () => {
  const shareSheet = createDeviceShareSheet();
  shareAsyncMock.mockReturnValueOnce(new Promise(() => {}));
  void shareSheet.sharePng(FILE_URI);

  await shareSheet.sharePng(FILE_URI);

  expect(shareAsyncMock).toHaveBeenCalledTimes(1);
});

test('opens again after the sheet has closed', async () => {
  const shareSheet = createDeviceShareSheet();
  await shareSheet.sharePng(FILE_URI);

  await shareSheet.sharePng(FILE_URI);

  expect(shareAsyncMock).toHaveBeenCalledTimes(2);
});

test('opens again after a native failure', async () => {
  const shareSheet = createDeviceShareSheet();
  shareAsyncMock.mockRejectedValueOnce(new Error('Failed to share the file'));
  await expect(shareSheet.sharePng(FILE_URI)).rejects.toThrow('Failed to share the file');

  await shareSheet.sharePng(FILE_URI);

  expect(shareAsyncMock).toHaveBeenCalledTimes(2);
});
