import { screen } from '@testing-library/react-native';

import { getItem } from '@/domain/arrays';
import { getColorScheme } from '@/domain/colorSchemes';
import { SceneCanvas } from '@/rendering/SceneCanvas';
import { SHOWROOM_PALETTES } from '@/rendering/showroom/showroomPalettes';
import { getLoopDurationMs } from '@/services/audio/musicLoops';

import { generateTestId } from '../fakes/createFakeIdGenerator';
import { advanceTime, uninstallFakeFrameClock } from '../support/fakeFrameClock';
import { findWorkletViolations } from '../support/findWorkletViolations';
import {
  countColorPixels,
  countDifferentPixels,
  parsePixel,
  renderPixels,
} from '../support/pixels';
import { createTestSound } from '../support/recordFactories';
import { focusControl, renderTvShowroom, TV_WINDOW_SIZE } from '../support/tv';
import { pressButton } from '../support/userActions';

const FIRST_ROBOT = 'Robot 1, pedestal 1';
const SECOND_ROBOT = 'Robot 2, pedestal 2';
const ROBOT_COLOR = getColorScheme(0).primary;
const TRANSITION_DURATION_MS = 1000;

type TvShowroom = Awaited<ReturnType<typeof renderTvShowroom>>;

afterEach(uninstallFakeFrameClock);

function renderFrame(): Uint32Array {
  const { drawScene } = screen.UNSAFE_getByType(SceneCanvas).props;
  return renderPixels(TV_WINDOW_SIZE.width, TV_WINDOW_SIZE.height, drawScene);
}

/** Returns the number of pixels that the robot's paint enters or leaves within a second. */
async function measureRobotMotion(): Promise<number> {
  const robotPixel = parsePixel(ROBOT_COLOR);
  const renderMask = () => renderFrame().map((pixel) => Number(pixel === robotPixel));
  const firstMask = renderMask();
  await advanceTime(1000);
  return countDifferentPixels(firstMask, renderMask());
}

test("plays music and the robot's default sound on a press", async () => {
  const { services } = await renderTvShowroom();

  await pressButton(FIRST_ROBOT);

  expect(services.audioPlayback.state).toMatchObject({
    activeMusicId: 'drum',
    playedVoices: [{ recordingPath: null }],
  });
});

test("plays the robot's downloaded recording", async () => {
  const app = await renderTvShowroom({ robotCount: 1, robotFields: { soundId: generateTestId() } });
  const { filePath, ...sound } = createTestSound(getItem(app.robots, 0));
  await app.phoneApi.uploadSound(app.token, sound, Uint8Array.of(1, 2, 3));
  await app.runSync();

  await pressButton(FIRST_ROBOT);

  expect(app.services.audioPlayback.state.playedVoices).toMatchObject([
    { recordingPath: filePath },
  ]);
});

test('repeats the sound and keeps the music on a second press', async () => {
  const { services } = await renderTvShowroom();
  await pressButton(FIRST_ROBOT);

  await pressButton(FIRST_ROBOT);

  expect(services.audioPlayback.state.playedVoices).toHaveLength(2);
  expect(services.audioPlayback.state.activeMusicId).toBe('drum');
});

test('gives the next dance the next music loop', async () => {
  const { services } = await renderTvShowroom();
  await pressButton(FIRST_ROBOT);

  await focusControl(SECOND_ROBOT);
  await pressButton(SECOND_ROBOT);

  expect(services.audioPlayback.state.activeMusicId).toBe('piano');
});

test('keeps dancing while the lighting is switched', async () => {
  const { services } = await renderTvShowroom();
  await pressButton(FIRST_ROBOT);

  await pressButton('Night', 'switch');

  expect(services.audioPlayback.state.activeMusicId).toBe('drum');
});

test.each<[string, (app: TvShowroom) => Promise<unknown>]>([
  ['the focus moves to another robot', () => focusControl(SECOND_ROBOT)],
  ['Back is pressed', (app) => app.pressBack()],
  ['the loop has played once', () => advanceTime(getLoopDurationMs('drum'))],
  [
    'the dancer is deleted elsewhere',
    (app) => app.deleteCloudRobot(getItem(app.robots, 0)).then(app.runSync),
  ],
])('stops the music when %s', async (_event, causeEvent) => {
  const app = await renderTvShowroom({ robotCount: 2 });
  await pressButton(FIRST_ROBOT);

  await causeEvent(app);

  expect(app.services.audioPlayback.state.activeMusicId).toBeNull();
});

test('moves a dancing robot more than an idle one', async () => {
  await renderTvShowroom({ robotCount: 1 });
  const idleMotion = await measureRobotMotion();

  await pressButton(FIRST_ROBOT);
  await advanceTime(TRANSITION_DURATION_MS);

  expect(await measureRobotMotion()).toBeGreaterThan(2 * idleMotion);
});

test('dims the wall during a dance', async () => {
  await renderTvShowroom({ robotCount: 1 });
  const litPixelCount = countColorPixels(renderFrame(), SHOWROOM_PALETTES.day.wall);

  await pressButton(FIRST_ROBOT);
  await advanceTime(TRANSITION_DURATION_MS);

  expect(litPixelCount).toBeGreaterThan(0);
  expect(countColorPixels(renderFrame(), SHOWROOM_PALETTES.day.wall)).toBe(0);
});

test('draws a robot smaller once it has lost the focus', async () => {
  await renderTvShowroom({ robotCount: 1 });
  const focusedPixelCount = countColorPixels(renderFrame(), ROBOT_COLOR);

  await focusControl('Night', 'switch');
  await advanceTime(TRANSITION_DURATION_MS);

  expect(countColorPixels(renderFrame(), ROBOT_COLOR)).toBeLessThan(0.7 * focusedPixelCount);
});

test('draws the dance with worklets that can run on the UI thread', async () => {
  await renderTvShowroom({ robotCount: 1 });

  await pressButton(FIRST_ROBOT);

  expect(findWorkletViolations(screen.UNSAFE_getByType(SceneCanvas).props.drawScene)).toEqual([]);
});
