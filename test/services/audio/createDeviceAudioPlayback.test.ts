import type { AudioPlayback } from '@/services/audio/AudioPlayback';
import { createDeviceAudioPlayback } from '@/services/audio/createDeviceAudioPlayback';
import { EFFECT_IDS } from '@/services/audio/effects';

import { createFakeFileStore } from '../../fakes/createFakeFileStore';
import {
  flushNativeCalls,
  getAudibleSources,
  getPlayer,
  nativeAudio,
  resetNativeAudio,
} from './expoAudioMock';

jest.mock('expo-audio', () => jest.requireActual('./expoAudioMock').expoAudioMock);
jest.mock(
  '@/services/audio/playback/audioAssets',
  () => jest.requireActual('./expoAudioMock').audioAssetsMock,
);

let playback: AudioPlayback;

beforeEach(() => {
  jest.useFakeTimers();
  resetNativeAudio();
  playback = createDeviceAudioPlayback(createFakeFileStore());
});

afterEach(() => {
  jest.restoreAllMocks();
});

function playEveryKindOfSound() {
  playback.startMusic('drum');
  playback.setThrustActive(true);
  playback.playVoice({ defaultVoiceId: 'beep', recordingPath: null });
  playback.playEffect('badge');
}

test('selects the session category that plays in silent mode', () => {
  expect(nativeAudio.session.category).toBe('playback');
});

test('mixes with the audio of other apps', async () => {
  await flushNativeCalls();

  expect(nativeAudio.session.isMixable).toBe(true);
});

test('creates no player that deactivates the session when it stops', () => {
  expect(nativeAudio.players.filter(({ options }) => !options.keepAudioSessionActive)).toEqual([]);
});

test('holds eight players however many sounds it plays', () => {
  EFFECT_IDS.forEach(playback.playEffect);
  playEveryKindOfSound();

  expect(nativeAudio.players).toHaveLength(8);
});

describe('playEffect', () => {
  test('overlaps five effects and replaces the oldest with a sixth', async () => {
    const effectIds = ['tumble', 'badge', 'finish', 'hop', 'press', 'saved'] as const;

    effectIds.forEach(playback.playEffect);
    await flushNativeCalls();

    expect(getAudibleSources()).toEqual(['badge', 'finish', 'hop', 'press', 'saved']);
  });

  test('replays a finished effect without loading it again', async () => {
    playback.playEffect('hop');
    jest.advanceTimersByTime(500);
    getPlayer('hop').finishPlayback();
    const { loadCount } = getPlayer('hop');

    playback.playEffect('hop');
    await flushNativeCalls();

    expect(getPlayer('hop')).toMatchObject({ isPlaying: true, loadCount });
  });

  test('does not restart an effect that started a frame ago', () => {
    playback.playEffect('stepLeft');
    const seekTo = jest.spyOn(getPlayer('stepLeft'), 'seekTo');
    jest.advanceTimersByTime(16);

    playback.playEffect('stepLeft');

    expect(seekTo).not.toHaveBeenCalled();
  });

  test('logs instead of throwing while a phone call holds the session', () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    nativeAudio.session.canActivate = false;

    playback.playEffect('hop');

    expect(warn).toHaveBeenCalledWith('Playback of "hop" failed', expect.any(Error));
  });
});

describe('setThrustActive', () => {
  test('loops the thrust effect', () => {
    playback.setThrustActive(true);

    expect(getPlayer('thrust')).toMatchObject({ isPlaying: true, loop: true });
  });

  test('does not restart a loop that is active', () => {
    playback.setThrustActive(true);
    const seekTo = jest.spyOn(getPlayer('thrust'), 'seekTo');

    playback.setThrustActive(true);

    expect(seekTo).not.toHaveBeenCalled();
  });

  test('stays silent when it is stopped during a rewind', async () => {
    [true, false, true, false].forEach(playback.setThrustActive);
    await flushNativeCalls();

    expect(getAudibleSources()).toEqual([]);
  });

  test('stays silent in the foreground after it was stopped in the background', () => {
    playback.setThrustActive(true);
    getPlayer('thrust').changeStatus({ playing: false });
    playback.setThrustActive(false);

    getPlayer('thrust').changeStatus({ playing: true });

    expect(getAudibleSources()).toEqual([]);
  });
});

describe('music', () => {
  test('loops only the latest choice', () => {
    playback.startMusic('drum');
    playback.startMusic('piano');

    expect(getAudibleSources()).toEqual(['piano']);
    expect(getPlayer('piano').loop).toBe(true);
  });

  test('stays silent when it is stopped right after a change', async () => {
    playback.startMusic('drum');
    playback.startMusic('piano');

    playback.stopMusic();
    await flushNativeCalls();

    expect(getAudibleSources()).toEqual([]);
  });

  test('reports its position in milliseconds only while it advances', () => {
    const onPosition = jest.fn();
    playback.startMusic('drum', onPosition);

    getPlayer('drum').changeStatus({ playing: true, isBuffering: true, currentTime: 0 });
    getPlayer('drum').changeStatus({ playing: true, currentTime: 1.5 });
    getPlayer('drum').changeStatus({ playing: false, currentTime: 1.75 });

    expect(onPosition.mock.calls).toEqual([[1500]]);
  });

  test('resumes at the next effect after the system paused it', () => {
    playback.startMusic('drum');
    getPlayer('drum').changeStatus({ playing: false });

    playback.playEffect('press');

    expect(getAudibleSources()).toContain('drum');
  });

  test('does not resume after stopMusic', () => {
    playback.startMusic('drum');
    playback.stopMusic();

    playback.playEffect('press');

    expect(getAudibleSources()).not.toContain('drum');
  });
});

describe.each(['setMuted', 'setSuspended'] as const)('%s', (methodName) => {
  test('stops every sound', () => {
    playEveryKindOfSound();

    playback[methodName](true);

    expect(getAudibleSources()).toEqual([]);
  });

  test('lets no sound start', async () => {
    playback[methodName](true);

    playEveryKindOfSound();
    await flushNativeCalls();

    expect(getAudibleSources()).toEqual([]);
  });

  test('lets sounds play again once it is cleared', async () => {
    playEveryKindOfSound();
    playback[methodName](true);
    playback[methodName](false);

    playEveryKindOfSound();
    await flushNativeCalls();

    expect(getAudibleSources()).toEqual(expect.arrayContaining(['beep', 'drum', 'thrust']));
  });
});

test('stays muted after a suspension ends', () => {
  playback.setMuted(true);
  playback.setSuspended(true);
  playback.setSuspended(false);

  playEveryKindOfSound();

  expect(getAudibleSources()).toEqual([]);
});
