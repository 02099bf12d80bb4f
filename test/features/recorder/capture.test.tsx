import { act, screen, within } from '@testing-library/react-native';
import { useAnimatedProps, useDerivedValue, useReducedMotion } from 'react-native-reanimated';

import { getColorScheme } from '@/domain/colorSchemes';
import { createPlacements } from '@/domain/slots';
import { SceneCanvas } from '@/rendering/SceneCanvas';

import { startCommitCounter } from '../../support/commitCounter';
import { advanceTime, uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { findWorkletViolations } from '../../support/findWorkletViolations';
import { countColorPixels, countDifferentPixels } from '../../support/pixels';
import { renderScenePixels } from '../../support/sceneCanvas';
import { activateControl } from '../../support/screenReader';
import { pressButton } from '../../support/userActions';
import { layOutStage, renderRecorder, startRecording } from './renderRecorder';

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    useAnimatedProps: jest.fn(reanimated.useAnimatedProps),
    useDerivedValue: jest.fn(reanimated.useDerivedValue),
    useReducedMotion: jest.fn(),
  };
});

const renderPortraitPixels = () => renderScenePixels('RecorderScreen', 200, 490);
const renderMeterPixels = () => renderScenePixels('RecorderScreen', 505, 585);

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

afterEach(uninstallFakeFrameClock);

test('opens the microphone on Record', async () => {
  const { microphone } = await renderRecorder();

  await pressButton('Record');

  expect(microphone.state.isCapturing).toBe(true);
});

// Unlike `pressButton`, `activateControl` passes through the press guard.
test('keeps the microphone open after a double tap on Record', async () => {
  const { microphone } = await renderRecorder();

  await pressButton('Record');
  await activateControl('Stop');

  expect(microphone.state.isCapturing).toBe(true);
});

test.each(['Keep', 'Record again'])(
  'stays in the review when the second tap on Stop lands on %s',
  async (buttonName) => {
    await renderRecorder();
    await startRecording();

    await pressButton('Stop');
    await activateControl(buttonName);

    expect(screen.getByText('Pick a voice!')).toBeOnTheScreen();
  },
);

test("plays the robot's current sound on a tap on the robot", async () => {
  const { audioPlayback } = await renderRecorder();

  await pressButton('Make the robot talk');

  expect(audioPlayback.state.playedVoices).toMatchObject([{ recordingPath: null }]);
});

test('stops the spoken prompt before it opens the microphone', async () => {
  const { microphone, speech } = await renderRecorder({ readingMode: 'icons' });
  const { startCapture } = microphone;
  const activeTexts = [speech.getActiveText()];
  microphone.startCapture = (onLevel) => {
    activeTexts.push(speech.getActiveText());
    return startCapture(onLevel);
  };

  await pressButton('Record');

  expect([...activeTexts, speech.getActiveText()]).toEqual([
    expect.stringContaining('microphone'),
    null,
    null,
  ]);
});

test('reviews the audio when the capture reaches its duration limit', async () => {
  const { microphone } = await renderRecorder();
  await pressButton('Record');

  await act(async () => microphone.endCapture());

  expect(screen.getByRole('button', { name: 'Keep' })).toBeOnTheScreen();
});

test.each([
  { status: 'nothingHeard', message: 'Too quiet! Try louder.' },
  { status: 'interrupted', message: "Oops! Let's try again." },
] as const)('offers another try after the result $status', async ({ status, message }) => {
  const { microphone } = await renderRecorder();
  await pressButton('Record');

  await act(async () => microphone.endCapture({ status }));

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
});

test('closes the microphone and drops the audio on Back', async () => {
  const { microphone, fileStore, audioPlayback } = await renderRecorder();
  await pressButton('Record');

  await pressButton('Back');

  expect(microphone.state.isCapturing).toBe(false);
  expect(fileStore.listPaths()).toEqual([]);
  expect(audioPlayback.state.playedVoices).toEqual([]);
});

test('shows levels and the countdown without a React commit', async () => {
  const { microphone } = await renderRecorder();
  await layOutStage();
  await pressButton('Record');
  const getCommitCount = startCommitCounter();

  for (const level of [0.2, 1, 0.6, 0.9]) {
    await act(async () => microphone.emitLevel(level));
    await advanceTime(250);
  }

  expect(getCommitCount()).toBe(0);
});

test.each([
  { behavior: 'keeps the robot still', renderRegion: renderPortraitPixels, isMoving: false },
  { behavior: 'still shows the level', renderRegion: renderMeterPixels, isMoving: true },
])('Reduce Motion $behavior', async ({ renderRegion, isMoving }) => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  const { microphone } = await renderRecorder();
  await pressButton('Record');
  await layOutStage();
  const initialPixels = renderRegion();

  microphone.emitLevel(1);
  await advanceTime(750);

  expect(countDifferentPixels(initialPixels, renderRegion()) > 0).toBe(isMoving);
});

test.each([
  {
    draft: 'without a head',
    parts: createPlacements({ torso: 'torso-boiler', legs: 'legs-piston' }),
  },
  { draft: 'without parts', parts: [] },
])('draws a listener in the colors of a draft $draft', async ({ parts }) => {
  const { stores, robot } = await renderRecorder();
  await act(async () => stores.drafts.updateDraft(robot.id, { parts, colorScheme: 4 }));

  await layOutStage();

  expect(countColorPixels(renderPortraitPixels(), getColorScheme(4).primary)).toBeGreaterThan(10);
});

test('shares only worklets and plain data with the UI thread', async () => {
  await renderRecorder();
  await layOutStage();
  await pressButton('Record');
  const { drawScene } = within(screen.getByTestId('RecorderScreen')).UNSAFE_getByType(
    SceneCanvas,
  ).props;
  const hookCalls = [
    jest.mocked(useAnimatedProps).mock.calls,
    jest.mocked(useDerivedValue).mock.calls,
  ];

  expect(findWorkletViolations({ drawScene, hookCalls })).toEqual([]);
});
