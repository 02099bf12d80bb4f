import type { SkCanvas } from '@shopify/react-native-skia';

import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { clampValue } from '@/domain/math';
import { TIME_STEP_S } from '@/physics';
import { STATIC_ART_STATE } from '@/rendering/drawing/artState';
import type { Drawing } from '@/rendering/drawing/drawing';
import { renderDrawing } from '@/rendering/drawing/renderDrawing';
import { computeNoise } from '@/rendering/landscape/curves';
import { drawParticle } from '@/rendering/landscape/effects/effectArt';
import type { LandscapeShape } from '@/rendering/landscape/palette';
import { placeShapes } from '@/rendering/landscape/shapes/primitives';
import { getCenterX, getZone, type ZoneId } from '@/simulation/free-play/playground';

import type { Frame } from '../session/frame';
import {
  createAirColumn,
  createFan,
  createFrozenPond,
  createTrampoline,
  createTrampolinePit,
  TRAMPOLINE_DEPTH_CM,
} from './equipmentShapes';

/** Returns the middle and half the width of a zone, in centimeters. */
function measureZone(zoneId: ZoneId) {
  const zone = getZone(zoneId);
  const x = getCenterX(zone) * CENTIMETERS_PER_METER;
  return { x, radius: zone.endX * CENTIMETERS_PER_METER - x };
}

const FAN = measureZone('fan');
const ICE = measureZone('ice');
const TRAMPOLINE = measureZone('trampoline');

/** Reaches the torso of a robot that hovers at the top of the stream. */
const AIR_COLUMN_HEIGHT_CM = 270;
const CHEVRON_COUNT = 12;
const CHEVRON_LANE_COUNT = 3;
const CHEVRON_CYCLES_PER_SECOND = 0.85;
const CHEVRON_RADIUS_CM = 11;

const MAT_VIBRATION_DURATION_S = 0.55;
const MAT_VIBRATION_CYCLE_COUNT = 3;
/** Compression of the springs for each m/s of the launch. */
const MAT_STRAIN_PER_MPS = 0.06;

export const FIXED_EQUIPMENT_SHAPES: LandscapeShape[] = [
  placeShapes(createFrozenPond(ICE.radius), ICE.x, 0),
  placeShapes(createAirColumn(FAN.radius - 3, AIR_COLUMN_HEIGHT_CM), FAN.x, 0),
  placeShapes(createFan(FAN.radius), FAN.x, 0),
  placeShapes(createTrampolinePit(TRAMPOLINE.radius), TRAMPOLINE.x, 0),
];

export const TRAMPOLINE_SHAPES = createTrampoline(TRAMPOLINE.radius);

function computeMatStrain({ lastBounce, timeS }: Frame): number {
  'worklet';
  if (lastBounce === null) {
    return 0;
  }
  const elapsedS = timeS - lastBounce.stepIndex * TIME_STEP_S;
  const progress = clampValue(elapsedS / MAT_VIBRATION_DURATION_S, 0, 1);
  const vibration = Math.cos(2 * Math.PI * MAT_VIBRATION_CYCLE_COUNT * progress);
  return MAT_STRAIN_PER_MPS * lastBounce.speedMps * vibration * (1 - progress) ** 2;
}

/** Draws the mat on its springs, which compress towards the floor of the pit after a bounce. */
export function drawTrampoline(canvas: SkCanvas, drawing: Drawing, frame: Frame): void {
  'worklet';
  const strain = computeMatStrain(frame);
  canvas.save();
  canvas.translate(TRAMPOLINE.x, strain * TRAMPOLINE_DEPTH_CM);
  canvas.scale(1, 1 - strain);
  renderDrawing(canvas, drawing, STATIC_ART_STATE);
  canvas.restore();
}

/** Draws chevrons that rise from the fan and slow down, as its air does. */
export function drawUpdraft(canvas: SkCanvas, chevron: Drawing, timeS: number): void {
  'worklet';
  for (let index = 0; index < CHEVRON_COUNT; index++) {
    const phase = (index + 0.5 * computeNoise(index, 1)) / CHEVRON_COUNT;
    const age = (timeS * CHEVRON_CYCLES_PER_SECOND + phase) % 1;
    const lane = (index % CHEVRON_LANE_COUNT) - 1;
    drawParticle(canvas, chevron, {
      x: FAN.x + 0.58 * FAN.radius * lane,
      y: -AIR_COLUMN_HEIGHT_CM * age * (1.4 - 0.4 * age),
      radiusCm: CHEVRON_RADIUS_CM * Math.sqrt(Math.sin(Math.PI * age)),
    });
  }
}
