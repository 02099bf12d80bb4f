import type { AudioMode, AudioPlayerOptions, AudioStatus, AudioStreamBuffer } from 'expo-audio';

// A model of expo-audio's native modules, including the behaviour that a browser does not show.

function createInitialState() {
  const players: MockPlayer[] = [];
  const streams: MockStream[] = [];
  return {
    players,
    streams,
    session: { category: 'soloAmbient', mode: 'default', isMixable: false, canActivate: true },
    permission: { status: 'granted', canAskAgain: true },
  };
}

export const nativeAudio = createInitialState();

export function resetNativeAudio() {
  Object.assign(nativeAudio, createInitialState());
}

class MockEmitter<Event> {
  readonly listeners = new Set<(event: Event) => void>();

  addListener(_eventName: string, listener: (event: Event) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(event: Event) {
    this.listeners.forEach((listener) => listener(event));
  }
}

class MockPlayer extends MockEmitter<Partial<AudioStatus>> {
  /** An asset id or a URI. */
  source: string | null = null;
  loop = false;
  volume = 1;
  loadCount = 0;
  isPlaying = false;
  private isAtEnd = false;

  constructor(readonly options: AudioPlayerOptions) {
    super();
  }

  replace(source: string | { uri: string }) {
    if (this.isPlaying) {
      // iOS plays the new source once it is ready, whatever is called in between.
      setTimeout(() => this.play());
    }
    this.source = typeof source === 'string' ? source : source.uri;
    this.loadCount += 1;
    this.isPlaying = false;
    this.isAtEnd = false;
  }

  /** Does not rewind. */
  play() {
    if (!nativeAudio.session.canActivate) {
      throw new Error('Session activation failed');
    }
    this.isPlaying = !this.isAtEnd;
  }

  pause() {
    this.isPlaying = false;
  }

  async seekTo() {
    await Promise.resolve();
    this.isAtEnd = false;
  }

  finishPlayback() {
    this.isAtEnd = true;
    this.changeStatus({ playing: false, didJustFinish: true });
  }

  /** A change that the operating system makes. */
  changeStatus(status: Partial<AudioStatus> & { playing: boolean }) {
    this.isPlaying = status.playing;
    this.emit(status);
  }
}

class MockStream extends MockEmitter<AudioStreamBuffer> {
  isStreaming = false;
  isReleased = false;

  constructor(readonly options: object) {
    super();
    nativeAudio.streams.push(this);
  }

  async start() {
    await new Promise((resolve) => setTimeout(resolve));
    Object.assign(nativeAudio.session, { category: 'record', mode: 'measurement' });
    if (!nativeAudio.session.canActivate) {
      throw new Error('Session activation failed');
    }
    this.isStreaming = true;
  }

  /** Does not cancel a pending `start`, and does not restore the session. */
  stop() {
    this.isStreaming = false;
  }

  release() {
    this.isReleased = true;
  }
}

export const expoAudioMock = {
  AudioModule: { AudioStream: MockStream },
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' },
  getRecordingPermissionsAsync: async () => nativeAudio.permission,
  requestRecordingPermissionsAsync: jest.fn(),
  createAudioPlayer(_source: null, options: AudioPlayerOptions) {
    const player = new MockPlayer(options);
    nativeAudio.players.push(player);
    return player;
  },
  async setAudioModeAsync(mode: Partial<AudioMode>) {
    nativeAudio.session.category = mode.playsInSilentMode ? 'playback' : 'ambient';
    nativeAudio.session.isMixable = mode.interruptionMode === 'mixWithOthers';
    if (!mode.playsInSilentMode || mode.interruptionMode === 'doNotMix') {
      nativeAudio.session.mode = 'default';
    }
  },
};

/** Maps each asset id to itself, because Jest gives every bundled file the same module id. */
export const audioAssetsMock = { AUDIO_ASSETS: new Proxy({}, { get: (_, assetId) => assetId }) };

export function getAudibleSources() {
  const canPlay = nativeAudio.session.category !== 'record';
  const audiblePlayers = nativeAudio.players.filter((player) => canPlay && player.isPlaying);
  return audiblePlayers.map((player) => player.source).sort();
}

export function getPlayer(source: string) {
  const player = nativeAudio.players.find((candidate) => candidate.source === source);
  if (!player) {
    throw new Error(`No player holds source "${source}"`);
  }
  return player;
}

/** Completes pending seeks, loads and stream starts. Needs fake timers. */
export async function flushNativeCalls() {
  await jest.advanceTimersByTimeAsync(5);
}
