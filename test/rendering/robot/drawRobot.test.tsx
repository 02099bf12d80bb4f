import { sumBy } from '@/domain/arrays';
import { getColorScheme } from '@/domain/colorSchemes';
import { getPart, listPartsForSlot, PART_CATALOG } from '@/domain/partCatalog';
import type { PartDef } from '@/domain/partDef';
import { computeMountedPose, computePose } from '@/domain/poses/computePose';
import type { Posture } from '@/domain/poses/posture';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { buildPartSkeleton, buildSkeleton } from '@/domain/skeleton';
import { fitBounds } from '@/rendering/bounds';
import { STATIC_ART_STATE, type ArtState } from '@/rendering/drawing/artState';
import type { Lighting } from '@/rendering/drawing/drawing';
import { drawRobot } from '@/rendering/robot/drawRobot';
import { recordRobotArt } from '@/rendering/robot/robotArt';
import { computeArtBounds } from '@/rendering/robot/robotBounds';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

import { findWorkletViolations } from '../../support/findWorkletViolations';
import { countColorPixels, countDifferentPixels, renderPixels } from '../../support/pixels';

const SIZE_PX = 128;
const MARGIN_PX = 8;
const FRAME = {
  left: MARGIN_PX,
  top: MARGIN_PX,
  right: SIZE_PX - MARGIN_PX,
  bottom: SIZE_PX - MARGIN_PX,
};
const COLOR_SCHEME = getColorScheme(0);

type RenderOptions = { state?: Partial<ArtState>; posture?: Posture; lighting?: Lighting };

function renderPart(part: PartDef, { state, posture = {}, lighting }: RenderOptions = {}) {
  const art = recordRobotArt(SKIA_GRAPHICS, buildPartSkeleton(part), 0, lighting);
  const restBounds = computeArtBounds(art.bodies, computeMountedPose(art.rig, {}));
  const { x, y, scale } = fitBounds(restBounds, FRAME);
  return renderPixels(SIZE_PX, SIZE_PX, (canvas) => {
    canvas.translate(x, y);
    canvas.scale(scale, scale);
    drawRobot(canvas, art, computeMountedPose(art.rig, posture), { ...STATIC_ART_STATE, ...state });
  });
}

function isBorderIndex(pixelIndex: number): boolean {
  // An animation with a phase displaces its shapes slightly at time 0.
  const borderPx = MARGIN_PX / 2;
  const coordinates = [pixelIndex % SIZE_PX, Math.floor(pixelIndex / SIZE_PX)];
  return coordinates.some((value) => value < borderPx || value >= SIZE_PX - borderPx);
}

test.each(PART_CATALOG)('$id uses a color that changes with the scheme', (part) => {
  const pixels = renderPart(part);

  const counts = [COLOR_SCHEME.primary, COLOR_SCHEME.secondary, COLOR_SCHEME.accent].map((color) =>
    countColorPixels(pixels, color),
  );
  expect(Math.max(...counts)).toBeGreaterThan(20);
});

test.each(PART_CATALOG)('$id stays inside its computed bounds', (part) => {
  const borderPixels = renderPart(part).filter((_, index) => isBorderIndex(index));

  expect(borderPixels.filter((pixel) => pixel !== 0)).toHaveLength(0);
});

test.each(PART_CATALOG.filter((part) => part.mechanisms.length > 0 && part.slot !== 'legs'))(
  'the mechanism of $id visibly moves',
  (part) => {
    const movingPixels = renderPart(part, {
      state: { time: 0.37, travel: 0.13, wind: 0.41, motor: 0.23, thrustLevel: 1, gazeX: -1 },
      posture: { wingLift: 0.2, waveAmplitude: 0.2, rightArmRaise: 0.2 },
    });

    expect(countDifferentPixels(movingPixels, renderPart(part))).toBeGreaterThan(30);
  },
);

test.each(listPartsForSlot('head'))('$id blinks', (part) => {
  const closedPixels = renderPart(part, { state: { eyeOpenness: 0 } });

  expect(countDifferentPixels(closedPixels, renderPart(part))).toBeGreaterThan(50);
});

test.each(listPartsForSlot('head'))('the eyes of $id stay lit at night', (part) => {
  const countLitPixels = (eyeOpenness: number) => {
    const pixels = renderPart(part, { lighting: 'night', state: { eyeOpenness } });
    return sumBy(Object.values(COLOR_SCHEME), (color) => countColorPixels(pixels, color));
  };

  expect(countLitPixels(1)).toBeGreaterThan(countLitPixels(0));
});

test('night darkens the shapes that do not glow', () => {
  const pixels = renderPart(getPart('head-screen'), { lighting: 'night' });

  expect(countColorPixels(pixels, COLOR_SCHEME.primary)).toBe(0);
});

test('the drawing functions and their data can be sent to the UI thread', () => {
  const art = recordRobotArt(SKIA_GRAPHICS, buildSkeleton(SAMPLE_BUILDS.tracked), 0);

  expect(findWorkletViolations([drawRobot, computePose, computeMountedPose, art])).toEqual([]);
});
