import { AppState, Linking, type AppStateStatus } from 'react-native';

import { getItem } from '@/domain/arrays';
import type { AudioPlayback } from '@/services/audio/AudioPlayback';
import { createDeviceAudioPlayback } from '@/services/audio/createDeviceAudioPlayback';
import { createDeviceMicrophone } from '@/services/audio/createDeviceMicrophone';
import type { Microphone } from '@/services/audio/Microphone';

import { createFakeFileStore } from '../../fakes/createFakeFileStore';
import { createTestTone } from '../../support/createTestTone';
import {
  expoAudioMock,
  flushNativeCalls,
  getAudibleSources,
  nativeAudio,
  resetNativeAudio,
} from './expoAudioMock';

jest.mock('expo-audio', () => jest.requireActual('./expoAudioMock').expoAudioMock);
jest.mock(
  '@/services/audio/playback/audioAssets',
  () => jest.requireActual('./expoAudioMock').audioAssetsMock,
);

const CHUNK = createTestTone({ durationMs: 100 });

const appStateListeners = new Set<(appState: AppStateStatus) => void>();
let playback: AudioPlayback;
let microphone: Microphone;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
  appStateListeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  resetNativeAudio();
  playback = createDeviceAudioPlayback(createFakeFileStore());
  microphone = createDeviceMicrophone(playback);
});

const getStream = () => getItem(nativeAudio.streams, 0);

async function startCapture(onLevel = jest.fn()) {
  const capture = microphone.startCapture(onLevel);
  await flushNativeCalls();
  return capture;
}

function emitBuffer({ samples, sampleRateHz } = CHUNK, channels = 1) {
  const data = new Float32Array(samples).buffer;
  getStream().emit({ data, sampleRate: sampleRateHz, channels, timestamp: 0 });
}

function changeAppState(appState: AppStateStatus) {
  appStateListeners.forEach((listener) => listener(appState));
}

test.each([
  ['undetermined', { status: 'undetermined', canAskAgain: true }],
  ['granted', { status: 'granted', canAskAgain: true }],
  ['denied', { status: 'denied', canAskAgain: true }],
  ['blocked', { status: 'denied', canAskAgain: false }],
])('reports the permission %s', async (expectedPermission, response) => {
  nativeAudio.permission = response;

  expect(await microphone.getPermission()).toBe(expectedPermission);
});

test('returns the answer to the system prompt', async () => {
  const response = { status: 'denied', canAskAgain: false };
  expoAudioMock.requestRecordingPermissionsAsync.mockResolvedValueOnce(response);

  expect(await microphone.requestPermission()).toBe('blocked');
});

test('opens the system settings', async () => {
  await microphone.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('requests mono float32 at 48 kHz', async () => {
  await startCapture();

  expect(getStream().options).toEqual({ sampleRate: 48_000, channels: 1, encoding: 'float32' });
});

test('reports a level for each buffer', async () => {
  const onLevel = jest.fn();
  await startCapture(onLevel);

  emitBuffer();
  emitBuffer(createTestTone({ amplitude: 0, durationMs: 100 }));

  expect(onLevel.mock.calls).toEqual([[1], [0]]);
});

test('keeps the buffers from before stop and none from after it', async () => {
  const capture = await startCapture();

  emitBuffer();
  capture.stop();
  emitBuffer();

  expect(await capture.result).toEqual({ status: 'captured', clip: CHUNK });
});

test.each([48_000, 16_000])(
  'ends by itself after 5 s of samples at %d Hz',
  async (sampleRateHz) => {
    const capture = await startCapture();

    emitBuffer(createTestTone({ durationMs: 4950, sampleRateHz }));
    emitBuffer(createTestTone({ durationMs: 100, sampleRateHz }));

    expect(await capture.result).toHaveProperty('clip.samples.length', 5 * sampleRateHz);
  },
);

test('keeps the first channel of a planar hardware buffer', async () => {
  const capture = await startCapture();

  emitBuffer({ samples: new Float32Array([0.5, -0.5, 0, 0]), sampleRateHz: 44_100 }, 2);
  capture.stop();

  expect(await capture.result).toHaveProperty('clip.samples', new Float32Array([0.5, -0.5]));
});

test('reports nothingHeard when it is stopped before any buffer', async () => {
  const capture = await startCapture();

  capture.stop();

  expect(await capture.result).toEqual({ status: 'nothingHeard' });
});

test('closes a stream that is stopped while it is starting', async () => {
  microphone.startCapture(jest.fn()).stop();
  await flushNativeCalls();

  expect(getStream().isStreaming).toBe(false);
});

test('continues when the app becomes active after the permission prompt', async () => {
  await startCapture();

  changeAppState('active');
  await flushNativeCalls();

  expect(getStream().isStreaming).toBe(true);
});

describe.each([
  ['the app enters the background', () => changeAppState('background')],
  ['the app becomes inactive', () => changeAppState('inactive')],
  ['the stream stalls for 7 s', () => jest.advanceTimersByTime(7000)],
])('when %s', (_, interruptCapture) => {
  test('reports interrupted', async () => {
    const capture = await startCapture();
    emitBuffer();

    interruptCapture();

    expect(await capture.result).toEqual({ status: 'interrupted' });
  });

  test('releases the microphone and its listeners', async () => {
    const capture = await startCapture();

    interruptCapture();
    await capture.result;

    expect(getStream()).toMatchObject({ isStreaming: false, isReleased: true });
    expect([getStream().listeners.size, appStateListeners.size]).toEqual([0, 0]);
  });
});

test('reports interrupted when the stream cannot start', async () => {
  nativeAudio.session.canActivate = false;

  const capture = await startCapture();

  expect(await capture.result).toEqual({ status: 'interrupted' });
});

test('restores the session when the stream cannot start', async () => {
  nativeAudio.session.canActivate = false;

  const capture = await startCapture();
  await capture.result;

  expect(nativeAudio.session.category).toBe('playback');
});

test('keeps every player paused during a capture', async () => {
  playback.startMusic('drum');

  await startCapture();
  playback.playEffect('hop');

  expect(nativeAudio.players.filter((player) => player.isPlaying)).toEqual([]);
});

test('plays at full volume after a capture', async () => {
  const capture = await startCapture();
  capture.stop();
  await capture.result;

  playback.playEffect('saved');

  expect(getAudibleSources()).toEqual(['saved']);
  expect(nativeAudio.session.mode).toBe('default');
});

test('finishes the previous capture before it starts another', async () => {
  await startCapture();

  await startCapture();

  expect(nativeAudio.streams.map((stream) => stream.isStreaming)).toEqual([false, true]);
  expect(nativeAudio.session.category).toBe('record');
});
