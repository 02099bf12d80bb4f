import type { SkCanvas } from '@shopify/react-native-skia';

import { illustrationSchema, type Illustration } from '@/domain/illustrations';
import type { PartDef } from '@/domain/partDef';
import type { Shape } from '@/domain/shapes';
import { buildPartSkeleton } from '@/domain/skeleton';
import { computeBounds, listCorners, type Bounds, type ViewTransform } from '@/rendering/bounds';
import type { Graphics } from '@/rendering/graphics';
import { drawIllustration, type IllustrationArt } from '@/rendering/illustrations/drawIllustration';
import { recordIllustration } from '@/rendering/illustrations/recordIllustration';
import { drawRobot } from '@/rendering/robot/drawRobot';
import { recordRobotArt, type RobotArt } from '@/rendering/robot/robotArt';
import { computeArtBounds } from '@/rendering/robot/robotBounds';

import {
  computeDemonstrationFrame,
  DEMONSTRATION_PERIOD_S,
  getPartMotion,
  isGroundedMotion,
  type PartMotion,
} from './partDemonstration';

/** An illustration, with an optional moving part in front of it. `bounds` encloses both. */
export type PictureArt = {
  illustration: IllustrationArt;
  part: { art: RobotArt; motion: PartMotion } | null;
  bounds: Bounds;
};

const BOUNDS_SAMPLE_COUNT = 24;
const SHADOW_GAP_CM = 7;
/** Art bounds omit exhaust, which extends about this far beyond its part. */
const EXHAUST_LENGTH_CM = 24;
/** Makes the shadow prop, which is 100 cm wide, span 70% of the part. */
const SHADOW_SCALE_PER_CM = 0.007;
/** Makes the wind prop, which is 70 cm wide, span about 40% of the part's height. */
const WIND_SCALE_PER_CM = 0.0055;

function hasExhaust(shapes: readonly Shape[]): boolean {
  return shapes.some(
    (shape) =>
      shape.type === 'group' && (shape.animation?.type === 'exhaust' || hasExhaust(shape.shapes)),
  );
}

/** Returns the bounds of every pose of the demonstration, down to the ground below it. */
function measureDemonstration(part: PartDef, art: RobotArt, motion: PartMotion): Bounds {
  const corners = Array.from({ length: BOUNDS_SAMPLE_COUNT }, (_, sampleIndex) => {
    const timeS = (DEMONSTRATION_PERIOD_S * sampleIndex) / BOUNDS_SAMPLE_COUNT;
    const { pose, heightCm } = computeDemonstrationFrame(art.rig, motion, timeS);
    const bounds = computeArtBounds(art.bodies, pose);
    return listCorners({ ...bounds, top: bounds.top - heightCm });
  });
  const bounds = computeBounds(corners.flat());
  if (isGroundedMotion(motion)) {
    return { ...bounds, bottom: 0 };
  }
  const exhaustCm = Object.values(part.art).some(hasExhaust) ? EXHAUST_LENGTH_CM : 0;
  // A part that lifts blows downwards, and any other sideways.
  return motion === 'hover'
    ? { ...bounds, bottom: bounds.bottom + Math.max(SHADOW_GAP_CM, exhaustCm) }
    : { ...bounds, bottom: bounds.bottom + SHADOW_GAP_CM, right: bounds.right + exhaustCm };
}

/** A contact shadow, and a breeze for a part that the wind drives. */
function createPartBackdrop(part: PartDef, { left, top, right, bottom }: Bounds): Illustration {
  const shadowLayer = {
    prop: 'shadow',
    colorScheme: 'moonRock',
    translate: [(left + right) / 2, bottom],
    scale: SHADOW_SCALE_PER_CM * (right - left),
  };
  const heightCm = bottom - top;
  const windLayer = {
    prop: 'wind',
    colorScheme: 'blueberry',
    translate: [left - heightCm / 6, top + heightCm / 3],
    scale: WIND_SCALE_PER_CM * heightCm,
  };
  const isWindDriven = part.mechanisms.some(
    (mechanism) =>
      mechanism.type === 'turbine' || (mechanism.type === 'windSurface' && mechanism.sailArea > 0),
  );
  return illustrationSchema.parse(isWindDriven ? [shadowLayer, windLayer] : [shadowLayer]);
}

export function recordPartPicture(
  graphics: Graphics,
  part: PartDef,
  colorScheme: number,
): PictureArt {
  const art = recordRobotArt(graphics, buildPartSkeleton(part), colorScheme);
  const motion = getPartMotion(part);
  const partBounds = measureDemonstration(part, art, motion);
  const illustration = recordIllustration(graphics, createPartBackdrop(part, partBounds));
  const bounds = computeBounds([partBounds, illustration.bounds].flatMap(listCorners));
  return { illustration, part: { art, motion }, bounds };
}

export function recordIllustrationPicture(graphics: Graphics, layers: Illustration): PictureArt {
  const illustration = recordIllustration(graphics, layers);
  return { illustration, part: null, bounds: illustration.bounds };
}

export function drawPicture(
  canvas: SkCanvas,
  { illustration, part }: PictureArt,
  view: ViewTransform,
  timeS: number,
): void {
  'worklet';
  drawIllustration(canvas, illustration, view, timeS);
  if (part) {
    const frame = computeDemonstrationFrame(part.art.rig, part.motion, timeS);
    canvas.save();
    canvas.translate(view.x, view.y - frame.heightCm * view.scale);
    canvas.scale(view.scale, view.scale);
    drawRobot(canvas, part.art, frame.pose, frame.artState);
    canvas.restore();
  }
}
