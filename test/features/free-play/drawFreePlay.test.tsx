import { getItem } from '@/domain/arrays';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { drawFreePlay } from '@/features/free-play/scene/drawFreePlay';
import { recordFreePlayScene } from '@/features/free-play/scene/freePlayScene';
import { SCENERY_ITEMS } from '@/features/free-play/scenery/sceneryItems';
import { startReaction } from '@/features/free-play/scenery/sceneryState';
import type { Frame } from '@/features/free-play/session/frame';
import { createSession } from '@/features/free-play/session/session';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';
import {
  DEFAULT_CONDITIONS,
  GRAVITY_IDS,
  type Conditions,
} from '@/simulation/free-play/conditions';

import { countDifferentPixels, renderPixels } from '../../support/pixels';
import { VIEWPORT } from './sessionFixtures';

const PIXELS_PER_POINT = 0.5;
const session = createSession(SAMPLE_BUILDS.walker);
const { drivers, camera, scenery } = session.frame;

type Options = Partial<Conditions> & { isMotionReduced?: boolean };

function renderFrame(
  changes: Partial<Frame>,
  { isMotionReduced = false, ...conditions }: Options = {},
) {
  const scene = recordFreePlayScene(SKIA_GRAPHICS, session, {
    colorScheme: 0,
    conditions: { ...DEFAULT_CONDITIONS, ...conditions },
    isMotionReduced,
  });
  return renderPixels(
    VIEWPORT.width * PIXELS_PER_POINT,
    VIEWPORT.height * PIXELS_PER_POINT,
    (canvas) => {
      canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
      drawFreePlay(canvas, scene, { ...session.frame, ...changes }, VIEWPORT);
    },
  );
}

test('each gravity has a sky of its own', () => {
  const cornerPixels = GRAVITY_IDS.map((gravityId) => renderFrame({}, { gravityId })[0]);

  expect(new Set(cornerPixels).size).toBe(GRAVITY_IDS.length);
});

test('a wind is visible in a still frame', () => {
  expect(
    countDifferentPixels(renderFrame({}, { windId: 'left' }), renderFrame({})),
  ).toBeGreaterThan(200);
});

test.each([...new Set(SCENERY_ITEMS.map(({ kind }) => kind))])('a %s visibly reacts', (kind) => {
  const item = getItem(
    SCENERY_ITEMS.filter((candidate) => candidate.kind === kind),
    0,
  );
  const view = { timeS: 0.5, camera: { ...camera, centerX: item.x } };

  const pixels = renderFrame({ ...view, scenery: startReaction(scenery, item, 0) });

  expect(countDifferentPixels(pixels, renderFrame(view))).toBeGreaterThan(60);
});

test('the trampoline compresses at a bounce', () => {
  const pixels = renderFrame({ lastBounce: { stepIndex: 0, speedMps: 5 } });

  expect(countDifferentPixels(pixels, renderFrame({}))).toBeGreaterThan(500);
});

test('stars are drawn above a fallen robot', () => {
  const pixels = renderFrame({ drivers: { ...drivers, fallenLevel: 1 } });

  expect(countDifferentPixels(pixels, renderFrame({}))).toBeGreaterThan(100);
});

describe('under Reduce Motion', () => {
  const options = { isMotionReduced: true };

  test('the backdrop, the fan and the scenery are still', () => {
    expect(
      countDifferentPixels(renderFrame({ timeS: 1.3 }, options), renderFrame({}, options)),
    ).toBe(0);
  });

  test('a reaction is one still picture', () => {
    const reactingScenery = { ...scenery, reactionTimesS: SCENERY_ITEMS.map(() => 0) };

    const earlyPixels = renderFrame({ timeS: 0.2, scenery: reactingScenery }, options);
    const latePixels = renderFrame({ timeS: 0.9, scenery: reactingScenery }, options);

    expect(countDifferentPixels(earlyPixels, renderFrame({}, options))).toBeGreaterThan(500);
    expect(countDifferentPixels(earlyPixels, latePixels)).toBe(0);
  });
});
