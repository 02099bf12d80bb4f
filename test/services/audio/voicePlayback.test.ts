import type { AudioPlayback, RobotVoice } from '@/services/audio/AudioPlayback';
import { createDeviceAudioPlayback } from '@/services/audio/createDeviceAudioPlayback';

import { createFakeFileStore } from '../../fakes/createFakeFileStore';
import { getAudibleSources, getPlayer, nativeAudio, resetNativeAudio } from './expoAudioMock';

jest.mock('expo-audio', () => jest.requireActual('./expoAudioMock').expoAudioMock);
jest.mock(
  '@/services/audio/playback/audioAssets',
  () => jest.requireActual('./expoAudioMock').audioAssetsMock,
);

const RECORDING_PATH = 'sounds/hello.wav';
const RECORDING_URI = 'file:///app-storage/sounds/hello.wav';
const DEFAULT_VOICE: RobotVoice = { defaultVoiceId: 'honk', recordingPath: null };
const RECORDED_VOICE: RobotVoice = { defaultVoiceId: 'honk', recordingPath: RECORDING_PATH };

let playback: AudioPlayback;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  resetNativeAudio();
  const fileStore = createFakeFileStore();
  await fileStore.writeBytes(RECORDING_PATH, new Uint8Array([1]));
  playback = createDeviceAudioPlayback(fileStore);
});

test('plays the recording', () => {
  playback.playVoice(RECORDED_VOICE);

  expect(getAudibleSources()).toEqual([RECORDING_URI]);
});

test.each([
  ['there is no recording', null],
  ['the file is missing', 'sounds/missing.wav'],
  ['the path leaves app storage', '../hello.wav'],
])('plays the default voice when %s', (_, recordingPath) => {
  playback.playVoice({ defaultVoiceId: 'honk', recordingPath });

  expect(getAudibleSources()).toEqual(['honk']);
});

test('plays the default voice when the file cannot be decoded', () => {
  playback.playVoice(RECORDED_VOICE);

  getPlayer(RECORDING_URI).changeStatus({ playing: false, error: 'Source error' });

  expect(getAudibleSources()).toEqual(['honk']);
});

test('loads a recording on every play, because its content may have changed', () => {
  playback.playVoice(RECORDED_VOICE);
  playback.playVoice(RECORDED_VOICE);

  expect(getPlayer(RECORDING_URI).loadCount).toBe(2);
});

test.each([
  ['finishes', () => getPlayer('honk').finishPlayback()],
  ['is stopped', () => playback.stopVoice()],
  ['is replaced', () => playback.playVoice(RECORDED_VOICE)],
  ['is muted', () => playback.setMuted(true)],
])('calls onEnd once when the voice %s', (_, endVoice) => {
  const onEnd = jest.fn();
  playback.playVoice(DEFAULT_VOICE, onEnd);

  endVoice();

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('does not call onEnd while the voice plays', () => {
  const onEnd = jest.fn();

  playback.playVoice(DEFAULT_VOICE, onEnd);

  expect(onEnd).not.toHaveBeenCalled();
});

test('calls onEnd at once while muted', () => {
  const onEnd = jest.fn();
  playback.setMuted(true);

  playback.playVoice(RECORDED_VOICE, onEnd);

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('calls onEnd when neither the recording nor the default voice can play', () => {
  const onEnd = jest.fn();
  nativeAudio.session.canActivate = false;

  playback.playVoice(RECORDED_VOICE, onEnd);

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('lowers the music while a voice that replaced another plays', () => {
  playback.startMusic('drum');

  playback.playVoice(RECORDED_VOICE);
  playback.playVoice(DEFAULT_VOICE);

  expect(getPlayer('drum').volume).toBeLessThan(0.5);
});

test('restores the music volume after the voice', () => {
  playback.startMusic('drum');
  playback.playVoice(DEFAULT_VOICE);

  getPlayer('honk').finishPlayback();

  expect(getPlayer('drum').volume).toBe(1);
});
