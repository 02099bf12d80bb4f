import { PNG } from 'pngjs';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef, type CaptureOptions } from 'react-native-view-shot';

import { createDeviceStickerCapture } from '@/services/sharing/createDeviceStickerCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

// The adapter only passes the view on.
const VIEW = {} as View;
const captureRefMock = jest.mocked(captureRef);

/** Like the native modules: iOS multiplies the size by the screen scale, and Android does not. */
async function captureNatively(_view: unknown, options: CaptureOptions = {}): Promise<string> {
  const convertToPixels = (length = 0) =>
    Platform.OS === 'ios' ? Math.ceil(length * PixelRatio.get()) : Math.trunc(length);
  const width = convertToPixels(options.width);
  const height = convertToPixels(options.height);
  return options.result === 'base64' && options.format === 'png'
    ? PNG.sync.write(new PNG({ width, height }), { filterType: 0 }).toString('base64')
    : '/tmp/ReactNative/capture.png';
}

beforeEach(() => captureRefMock.mockReset().mockImplementation(captureNatively));

test.each([2, 2.625, 3])('returns a PNG of 1024 px at a pixel ratio of %d', async (pixelRatio) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

  const pngBytes = await createDeviceStickerCapture().capturePng(VIEW, 1024);

  const { width, height } = PNG.sync.read(Buffer.from(pngBytes));
  expect([width, height]).toEqual([1024, 1024]);
});

test('runs one native capture at a time', async () => {
  const capture = createDeviceStickerCapture();
  const events: string[] = [];
  captureRefMock.mockImplementation(async (view, options) => {
    events.push('start');
    const base64 = await captureNatively(view, options);
    events.push('end');
    return base64;
  });

  await Promise.all([capture.capturePng(VIEW, 8), capture.capturePng(VIEW, 8)]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('captures again after a native failure', async () => {
  const capture = createDeviceStickerCapture();
  captureRefMock.mockRejectedValueOnce(new Error('No view found with reactTag'));
  await expect(capture.capturePng(VIEW, 8)).rejects.toThrow('No view found');

  const pngBytes = await capture.capturePng(VIEW, 8);

  expect(PNG.sync.read(Buffer.from(pngBytes)).width).toBe(8);
});
