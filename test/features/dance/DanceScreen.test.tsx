import { Picture } from '@shopify/react-native-skia';
import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { useReducedMotion } from 'react-native-reanimated';

import type { ReadingMode } from '@/domain/records';
import { DanceCanvas } from '@/features/dance/components/DanceCanvas';
import { HINT_DELAY_MS, HINT_DURATION_MS } from '@/features/dance/hooks/useTapHint';
import { DanceScreen } from '@/features/dance/screens/DanceScreen';
import { computeBeat } from '@/rendering/dance/beatClock';
import { computeTimelinePosture } from '@/rendering/dance/danceTimeline';
import { SceneCanvas } from '@/rendering/SceneCanvas';

import { generateTestId } from '../../fakes/createFakeIdGenerator';
import { startCommitCounter } from '../../support/commitCounter';
import { DANCE_BUILDS } from '../../support/danceBuilds';
import {
  advanceTime,
  installFakeFrameClock,
  uninstallFakeFrameClock,
} from '../../support/fakeFrameClock';
import { findWorkletViolations } from '../../support/findWorkletViolations';
import { getGesture, runGestureCallback } from '../../support/manualGesture';
import { countDifferentPixels } from '../../support/pixels';
import { createTestProfile, createTestRobot, createTestSound } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { renderScenePixels } from '../../support/sceneCanvas';
import { pressButton, setWindowSize } from '../../support/userActions';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

jest.mock('expo-keep-awake');

const ROBOT_LABEL = 'Sprocket is dancing';

type DanceOptions = { readingMode?: ReadingMode; hasPreviousScreens?: boolean };

async function renderDance({
  readingMode = 'text',
  hasPreviousScreens = false,
}: DanceOptions = {}) {
  const profile = createTestProfile({ readingMode });
  const robot = createTestRobot({
    profileId: profile.id,
    parts: DANCE_BUILDS.biped,
    soundId: generateTestId(),
  });
  const sound = createTestSound(robot);
  const app = await renderApp({
    profiles: [profile],
    robots: [robot],
    sounds: [sound],
    route: { name: 'Dance', params: { robotId: robot.id } },
    hasPreviousScreens,
  });
  return { ...app, robot, sound, playback: app.services.audioPlayback };
}

/** Also mounts the scene, which waits for the layout that Jest does not perform. */
async function renderDanceScene() {
  const app = await renderDance();
  const layout = { x: 0, y: 72, width: 390, height: 570 };
  await fireEventAsync(screen.getByTestId('dance-stage'), 'layout', { nativeEvent: { layout } });
  const { timeline, timeS } = screen.UNSAFE_getByType(DanceCanvas).props;
  return {
    ...app,
    getBeat: () => computeBeat(timeline.get().clock, timeS.get()),
    getPosture: () => computeTimelinePosture(timeline.get(), timeS.get()),
  };
}

beforeEach(() => {
  installFakeFrameClock();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

afterEach(uninstallFakeFrameClock);

describe('music', () => {
  test('starts the first loop on opening', async () => {
    const { playback } = await renderDance();

    expect(playback.state.activeMusicId).toBe('drum');
    expect(screen.getByRole('radio', { name: 'Calypso' })).toBeChecked();
  });

  test.each([
    { name: 'Boogie', musicId: 'piano' },
    { name: 'Surf', musicId: 'guitar' },
    { name: 'Disco', musicId: 'rocket' },
  ])('plays $musicId for the $name button', async ({ name, musicId }) => {
    const { playback } = await renderDance();

    await pressButton(name, 'radio');

    expect(playback.state.activeMusicId).toBe(musicId);
  });

  test('answers a tap on the selected loop with the press sound', async () => {
    const { playback } = await renderDance();
    const gesture = getGesture('Calypso');

    await runGestureCallback(() => fireGestureHandler(gesture));

    expect(playback.state.playedEffectIds).toEqual(['press']);
  });

  test('dances a new loop from its first beat at its own tempo', async () => {
    const { getBeat } = await renderDanceScene();
    await advanceTime(1000);

    await pressButton('Surf', 'radio');
    await advanceTime(1000);

    expect(getBeat()).toBeCloseTo(2.4);
  });

  test('follows the position that the music reports', async () => {
    const { playback, getBeat } = await renderDanceScene();
    await advanceTime(1000);

    playback.emitMusicPosition(600);
    await advanceTime(3000);

    expect(getBeat()).toBeCloseTo(6);
  });

  test('dances with the sound off', async () => {
    const { stores, getBeat } = await renderDanceScene();
    await act(async () => stores.settings.updateSettings({ isSoundEnabled: false }));

    await advanceTime(1500);

    expect(getBeat()).toBeGreaterThan(1.5);
  });

  test('stops on Back', async () => {
    const { playback } = await renderDance({ hasPreviousScreens: true });

    await pressButton('Back');

    expect(playback.state.activeMusicId).toBeNull();
  });

  test('stops with the animation while another screen covers it', async () => {
    const { playback, getBeat } = await renderDanceScene();
    const { navigation } = screen.UNSAFE_getByType(DanceScreen).props;
    await advanceTime(500);

    await act(async () => navigation.navigate('PrivacyNotice'));
    await advanceTime(500);
    const beatAfterBlur = getBeat();
    await advanceTime(1000);

    expect(playback.state.activeMusicId).toBeNull();
    expect(getBeat()).toBe(beatAfterBlur);
  });
});

describe('the robot', () => {
  test('plays its recording once on opening, and not when the loop changes', async () => {
    const { playback, sound } = await renderDance();

    await pressButton('Disco', 'radio');

    expect(playback.state.playedVoices).toMatchObject([{ recordingPath: sound.filePath }]);
  });

  test('plays its recording on a tap', async () => {
    const { playback, sound } = await renderDance();

    await pressButton(ROBOT_LABEL);

    expect(playback.state.playedVoices[1]?.recordingPath).toBe(sound.filePath);
  });

  test('turns a backflip on the first tap', async () => {
    const { getPosture } = await renderDanceScene();
    await advanceTime(500);

    await pressButton(ROBOT_LABEL);
    await advanceTime(625);

    expect(getPosture().somersault).toBeCloseTo(-Math.PI, 0);
  });

  test('asks for a tap when it has had none', async () => {
    await renderDance();

    await advanceTime(HINT_DELAY_MS);

    expect(screen.getByText('Tap me!')).toBeOnTheScreen();
  });

  test('stops asking for a tap after a few seconds', async () => {
    await renderDance();
    await advanceTime(HINT_DELAY_MS);

    await advanceTime(HINT_DURATION_MS);

    expect(screen.queryByText('Tap me!')).toBeNull();
  });

  test('does not ask for a tap after one', async () => {
    await renderDance();

    await pressButton(ROBOT_LABEL);
    await advanceTime(HINT_DELAY_MS);

    expect(screen.queryByText('Tap me!')).toBeNull();
  });

  test('closes the screen when it is deleted', async () => {
    const { stores, robot } = await renderDance({ hasPreviousScreens: true });

    await act(async () => stores.robots.deleteRobot(robot.id));

    expect(screen.queryByTestId('DanceScreen')).toBeNull();
  });
});

describe('rendering', () => {
  test('draws new frames and takes position reports without a React commit', async () => {
    const { playback } = await renderDanceScene();
    await advanceTime(500);
    const { picture } = within(screen.getByTestId('DanceScreen')).UNSAFE_getByType(Picture).props;
    const initialPicture: unknown = picture.get();
    const getCommitCount = startCommitCounter();

    playback.emitMusicPosition(300);
    await advanceTime(3000);

    expect(picture.get() === initialPicture).toBe(false);
    expect(getCommitCount()).toBe(0);
  });

  test('shares only worklets and plain data with the UI thread', async () => {
    await renderDanceScene();
    const { drawScene } = within(screen.getByTestId('DanceScreen')).UNSAFE_getByType(
      SceneCanvas,
    ).props;
    const { timeline } = screen.UNSAFE_getByType(DanceCanvas).props;

    expect(findWorkletViolations([drawScene, timeline.get()])).toEqual([]);
  });

  test.each([
    { behavior: 'keeps the floor still', top: 640, bottom: 840, isMoving: false },
    { behavior: 'keeps the mirror ball still', top: 0, bottom: 200, isMoving: false },
    { behavior: 'still moves the robot', top: 250, bottom: 600, isMoving: true },
  ])('Reduce Motion $behavior', async ({ top, bottom, isMoving }) => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    await renderDanceScene();
    const initialPixels = renderScenePixels('DanceScreen', top, bottom);

    await advanceTime(1500);

    const pixels = renderScenePixels('DanceScreen', top, bottom);
    expect(countDifferentPixels(initialPixels, pixels) > 0).toBe(isMoving);
  });

  test('keeps the display on', async () => {
    jest.mocked(useKeepAwake).mockClear();

    await renderDance();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('labels the loops only for a screen reader in icons mode', async () => {
    await renderDance({ readingMode: 'icons' });

    expect(screen.getByRole('radio', { name: 'Disco' })).toBeOnTheScreen();
    expect(screen.queryByText('Disco')).toBeNull();
  });

  test('keeps the selected loop when a tablet rotates', async () => {
    setWindowSize({ width: 820, height: 1180 });
    await renderDance();
    await pressButton('Surf', 'radio');

    setWindowSize({ width: 1180, height: 820 });

    expect(screen.getByRole('radio', { name: 'Surf' })).toBeChecked();
  });
});
