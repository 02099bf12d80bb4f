import { getItem } from '@/domain/arrays';
import type { ArenaId } from '@/domain/records';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { createPlacements, type PartPlacement } from '@/domain/slots';
import { sampleScene } from '@/features/arena/scene/sampleScene';
import { computeCamera, type Viewport } from '@/rendering/landscape/camera';
import { computeArtBounds } from '@/rendering/robot/robotBounds';

import { createTestPlayback, PHONE_VIEWPORT } from './createTestPlayback';

const SMALL_RUN_VIEWPORT: Viewport = {
  width: 360,
  height: 640,
  stage: { left: 0, top: 96, right: 360, bottom: 540 },
};
/** Below the result panel and one more row of 96 points. */
const SMALL_RESULT_VIEWPORT: Viewport = {
  ...SMALL_RUN_VIEWPORT,
  stage: { ...SMALL_RUN_VIEWPORT.stage, bottom: 250 },
};

const { runner, hopper, flyer, wheeled, topHeavy } = SAMPLE_BUILDS;

const RUNS: [description: string, parts: PartPlacement[], arenaId: ArenaId][] = [
  ['a fast robot', wheeled, 'flat'],
  ['a robot that runs backwards', runner.map((part) => ({ ...part, flipped: true })), 'flat'],
  ['a robot that hops up stairs', hopper, 'stairs'],
  ['a robot that falls into the gap', hopper, 'gap'],
  ['a robot that flies', flyer, 'sky'],
  [
    'a rocket with a light load',
    createPlacements({ torso: 'torso-egg', back: 'back-rocket' }),
    'sky',
  ],
  ['a robot that tips over', topHeavy, 'flat'],
  [
    'a tall robot',
    createPlacements({
      head: 'head-stalks',
      torso: 'torso-washer',
      legs: 'legs-stilts',
      extra1: 'extra-lamp',
    }),
    'ramp',
  ],
  [
    'a wide robot',
    createPlacements({
      torso: 'torso-bathtub',
      armL: 'arm-glove',
      armR: 'arm-glove',
      legs: 'legs-table',
    }),
    'flat',
  ],
];

const RUN_TIMES_S = Array.from({ length: 101 }, (_, index) => index / 10);

describe.each(RUNS)('for %s', (_, parts, arenaId) => {
  const { scene, playback } = createTestPlayback(parts, arenaId);

  /** Returns the smallest distance in points from the robot to an edge of the stage. */
  function measureMargin(viewport: Viewport, timeS: number): number {
    const { pose, cameraTarget } = sampleScene(scene, playback, timeS);
    const { x, y, scale } = computeCamera(scene.framing, cameraTarget, viewport).transform;
    const { left, top, right, bottom } = computeArtBounds(scene.robot.bodies, pose);
    const { stage } = viewport;
    return Math.min(
      x + left * scale - stage.left,
      y + top * scale - stage.top,
      stage.right - (x + right * scale),
      stage.bottom - (y + bottom * scale),
    );
  }

  test('the whole robot stays in view during the run on a small phone', () => {
    const margins = RUN_TIMES_S.map((timeS) => measureMargin(SMALL_RUN_VIEWPORT, timeS));

    expect(Math.min(...margins)).toBeGreaterThan(0);
  });

  test('the whole robot is above the tallest result panel', () => {
    expect(measureMargin(SMALL_RESULT_VIEWPORT, 15)).toBeGreaterThan(0);
  });

  test('the speed of the view changes by less than 1 point per frame in each frame', () => {
    const transforms = Array.from({ length: 720 }, (_, frameIndex) => {
      const { cameraTarget } = sampleScene(scene, playback, frameIndex / 60);
      return computeCamera(scene.framing, cameraTarget, PHONE_VIEWPORT).transform;
    });

    const accelerations = transforms.slice(2).map((next, index) => {
      const previous = getItem(transforms, index);
      const current = getItem(transforms, index + 1);
      return Math.hypot(next.x - 2 * current.x + previous.x, next.y - 2 * current.y + previous.y);
    });

    expect(Math.max(...accelerations)).toBeLessThan(1);
  });
});
