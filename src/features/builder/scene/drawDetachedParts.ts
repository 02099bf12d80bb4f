import type { SkCanvas } from '@shopify/react-native-skia';

import type { Point } from '@/domain/shapes';
import type { PlacementSlot } from '@/domain/slots';
import { computeSmoothRamp } from '@/rendering/landscape/curves';

import { addPoints, interpolatePoint } from './geometry';
import type { PartDrag } from './partDrag';
import { drawPartSprite, type PartSprite } from './partSprite';

/** The path of a part to the tray, in window points. */
export type PartFlight = { sprite: PartSprite; from: Point; to: Point };

type DetachedPartsFrame = {
  drags: readonly PartDrag[];
  flights: readonly PartFlight[];
  /** From 0 to 1. */
  flightProgress: number;
  cameraScale: number;
};

export const FLIGHT_DURATION_MS = 700;

/** The greatest deviation from a straight flight, which carries the part clear of the robot. */
const FLIGHT_ARC_CM = { sideways: 42, upwards: 34 };
const FLIGHT_ROTATION_DEG = 200;
/** An arm leaves on its own side; any other part leaves on the side of its destination. */
const ARM_DIRECTIONS: Partial<Record<PlacementSlot, number>> = { armL: -1, armR: 1 };

function drawFlight(canvas: SkCanvas, flight: PartFlight, frame: DetachedPartsFrame): void {
  'worklet';
  const { flightProgress: progress, cameraScale } = frame;
  const direction =
    ARM_DIRECTIONS[flight.sprite.placement.slot] ?? Math.sign(flight.to[0] - flight.from[0]);
  const arcScale = Math.sin(Math.PI * progress) * cameraScale;
  const linePoint = interpolatePoint(flight.from, flight.to, computeSmoothRamp(progress, 0, 1));
  const center = addPoints(linePoint, [
    direction * FLIGHT_ARC_CM.sideways * arcScale,
    -FLIGHT_ARC_CM.upwards * arcScale,
  ]);
  const scale = cameraScale * (1 - progress * progress * progress);
  drawPartSprite(canvas, flight.sprite, center, scale, direction * FLIGHT_ROTATION_DEG * progress);
}

/** Draws the parts that are at a finger or on their way to the tray, in window points. */
export function drawDetachedParts(canvas: SkCanvas, frame: DetachedPartsFrame): void {
  'worklet';
  if (frame.flightProgress < 1) {
    for (const flight of frame.flights) {
      drawFlight(canvas, flight, frame);
    }
  }
  for (const drag of frame.drags) {
    if (drag.phase !== 'pressed') {
      drawPartSprite(canvas, drag.sprite, drag.center, frame.cameraScale);
    }
  }
}
