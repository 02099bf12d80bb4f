import { getItem, sumBy } from '@/domain/arrays';
import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { generateRandomParts } from '@/domain/generateRandomParts';
import { getBodyTransform } from '@/domain/poses/pose';
import type { Point } from '@/domain/shapes';
import type { PartPlacement, PlacementSlot } from '@/domain/slots';
import { computeBounds } from '@/rendering/bounds';
import { computeDancePosture, getBeatCount } from '@/rendering/dance/choreography';
import type { DancePosture } from '@/rendering/dance/dancePosture';
import { recordDancer, type Dancer } from '@/rendering/dance/dancer';
import { computeDancerPlacement } from '@/rendering/dance/dancerPlacement';
import { BEATS_PER_MOVE, poseArms } from '@/rendering/dance/moves/danceMove';
import { applySpecialMove, SPECIAL_MOVE_IDS } from '@/rendering/dance/specialMoves';
import { STATIC_ART_STATE } from '@/rendering/drawing/artState';
import { drawRobot } from '@/rendering/robot/drawRobot';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';
import { MUSIC_IDS } from '@/services/audio/musicLoops';
import { createSeededRandom } from '@/simulation/seededRandom';

import { DANCE_BUILDS } from '../../support/danceBuilds';
import { renderPixels } from '../../support/pixels';
import { listSamples } from './sampling';

/** The space on a phone, which is the narrowest. */
const SPACE = { radiusCm: 98, heightCm: 225 };
const IMAGE_MARGIN_CM = 40;
/** Art may overhang its collider by this much. The floor is drawn in perspective behind it. */
const FLOOR_TOLERANCE_CM = 8;

const MOVES = MUSIC_IDS.flatMap((musicId) =>
  listSamples(0, getBeatCount(musicId), BEATS_PER_MOVE).map((startBeat) => ({
    name: `${musicId} from beat ${startBeat}`,
    listPostures: (stepBeats: number) =>
      listSamples(startBeat, startBeat + BEATS_PER_MOVE, stepBeats).map((beat) =>
        computeDancePosture(musicId, beat),
      ),
  })),
);

const EXTREME_POSTURES = [
  ...MOVES.flatMap(({ listPostures }) => listPostures(1)),
  ...SPECIAL_MOVE_IDS.flatMap((moveId) =>
    listSamples(0, 1, 0.07).map((progress) => applySpecialMove({}, moveId, progress)),
  ),
];

function createDancer(parts: PartPlacement[]): Dancer {
  return recordDancer(SKIA_GRAPHICS, { parts, colorScheme: 0 }, SPACE);
}

/** Returns the scene position of the last body in `slot`. */
function locateBody(dancer: Dancer, slot: PlacementSlot, posture: DancePosture): Point {
  const bodyIndices = dancer.art.bodies
    .filter((body) => body.slot === slot)
    .map((body) => body.bodyIndex);
  const { pose, matrix } = computeDancerPlacement(dancer, posture);
  const { x, y } = getBodyTransform(pose, Math.max(...bodyIndices));
  const applyRow = (offset: number) =>
    CENTIMETERS_PER_METER * (getItem(matrix, offset) * x - getItem(matrix, offset + 1) * y) +
    getItem(matrix, offset + 2);
  return [applyRow(0), applyRow(3)];
}

function measurePathLengthCm(points: Point[]): number {
  const segments = points.slice(1).map((end, index) => ({ start: getItem(points, index), end }));
  return sumBy(segments, ({ start, end }) => Math.hypot(end[0] - start[0], end[1] - start[1]));
}

/** Draws `EXTREME_POSTURES` over each other at one pixel per centimeter. */
function measurePaintedBounds(dancer: Dancer) {
  const originX = SPACE.radiusCm + IMAGE_MARGIN_CM;
  const originY = SPACE.heightCm + IMAGE_MARGIN_CM;
  const width = 2 * originX;
  const pixels = renderPixels(width, originY + IMAGE_MARGIN_CM, (canvas) => {
    canvas.translate(originX, originY);
    for (const posture of EXTREME_POSTURES) {
      const { pose, matrix } = computeDancerPlacement(dancer, posture);
      canvas.save();
      canvas.concat(matrix);
      drawRobot(canvas, dancer.art, pose, STATIC_ART_STATE);
      canvas.restore();
    }
  });
  const paintedIndices = [...pixels.keys()].filter((index) => pixels[index] !== 0);
  return computeBounds(
    paintedIndices.map((index) => [(index % width) - originX, Math.floor(index / width) - originY]),
  );
}

describe.each(Object.entries(DANCE_BUILDS))('the %s robot', (_name, parts) => {
  test('moves its head more than 15 cm a beat in every move', () => {
    const dancer = createDancer(parts);

    const slowMoves = MOVES.map(({ name, listPostures }) => {
      const path = listPostures(1 / 8).map((posture) => locateBody(dancer, 'head', posture));
      return { name, cmPerBeat: measurePathLengthCm(path) / BEATS_PER_MOVE };
    }).filter(({ cmPerBeat }) => cmPerBeat <= 15);

    expect(slowMoves).toEqual([]);
  });

  test('is drawn only inside its space and above the floor', () => {
    const bounds = measurePaintedBounds(createDancer(parts));

    expect(bounds.left).toBeGreaterThanOrEqual(-SPACE.radiusCm - 1);
    expect(bounds.right).toBeLessThanOrEqual(SPACE.radiusCm);
    expect(bounds.top).toBeGreaterThanOrEqual(-SPACE.heightCm - 1);
    expect(Math.abs(bounds.bottom)).toBeLessThanOrEqual(FLOOR_TOLERANCE_CM);
  });
});

test('raises a tentacle, which has no shoulder joint, above the torso', () => {
  const dancer = createDancer(DANCE_BUILDS.tentacled);

  const [, tipY] = locateBody(dancer, 'armR', poseArms('high'));

  expect(tipY).toBeLessThan(locateBody(dancer, 'torso', {})[1]);
});

test('keeps random robots at four fifths of their size or more in every posture', () => {
  const nextRandom = createSeededRandom(7);
  const dancers = Array.from({ length: 12 }, () => createDancer(generateRandomParts(nextRandom)));

  const sizeRatios = dancers.flatMap((dancer) =>
    EXTREME_POSTURES.map((posture) => {
      const unboundedDancer = { ...dancer, space: { radiusCm: 1e4, heightCm: 1e4 } };
      const measureScale = (variant: Dancer) =>
        Math.hypot(...computeDancerPlacement(variant, posture).matrix.slice(3, 5));
      return measureScale(dancer) / measureScale(unboundedDancer);
    }),
  );

  expect(Math.min(...sizeRatios)).toBeGreaterThanOrEqual(0.8);
});
