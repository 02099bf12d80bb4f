import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { clampValue, TIME_STEP_S } from '@/physics';
import type { Bounds } from '@/rendering/bounds';
import type { CameraTarget, Framing } from '@/rendering/landscape/camera';
import { computeSmoothRamp } from '@/rendering/landscape/curves';
import { getGroundHeight } from '@/simulation/environment/terrainProfile';
import type { FreePlay } from '@/simulation/free-play/freePlay';
import { PLAYGROUND_TERRAIN, WORLD_BOUNDS } from '@/simulation/free-play/playground';
import { interpolateLinearly } from '@/simulation/interpolation';

/** Shows the fan and the trampoline from the start, and the sky up to the rain cloud. */
const MIN_VIEW_WIDTH_CM = 370;
const MIN_VIEW_HEIGHT_CM = 270;
const WALL_MARGIN_CM = 120;

/** Rates of exponential approach, 1/s. A lead of velocity / rate cancels the lag. */
const FOLLOW_RATE = 5;
const CLIMB_RATE = 9;
const DESCENT_RATE = 1.5;

/** The view scrolls while a drag is beyond this fraction of the way to the stage's edge. */
const SCROLL_THRESHOLD = 0.6;
const MAX_SCROLL_SPEED_CM_PER_S = 380;

/** `restBounds` are those of the robot standing at the start. */
export function computeFreePlayFraming({ top }: Bounds): Framing {
  return {
    minWidthCm: MIN_VIEW_WIDTH_CM,
    robotHeightCm: Math.max(MIN_VIEW_HEIGHT_CM, -top),
    startTarget: { centerX: 0, groundY: 0, robotTopY: top },
  };
}

function approachValue(value: number, target: number, rate: number): number {
  return interpolateLinearly(value, target, rate * TIME_STEP_S);
}

function panCamera(camera: CameraTarget, x: number, robotTopY: number): CameraTarget {
  const centerX = clampValue(
    x,
    WORLD_BOUNDS.minX * CENTIMETERS_PER_METER + WALL_MARGIN_CM,
    WORLD_BOUNDS.maxX * CENTIMETERS_PER_METER - WALL_MARGIN_CM,
  );
  const groundHeightM = getGroundHeight(PLAYGROUND_TERRAIN, centerX / CENTIMETERS_PER_METER);
  const groundY = approachValue(
    camera.groundY,
    -groundHeightM * CENTIMETERS_PER_METER,
    FOLLOW_RATE,
  );
  return { centerX, groundY, robotTopY };
}

/** Advances `camera` by one step towards a free robot. */
export function followRobot(
  camera: CameraTarget,
  { startTarget }: Framing,
  { state, standingHeightM }: FreePlay,
): CameraTarget {
  const { x, y, velocityX } = state.centerOfMass;
  const leadingX = (x + velocityX / FOLLOW_RATE) * CENTIMETERS_PER_METER;
  const topY = startTarget.robotTopY - (y - standingHeightM) * CENTIMETERS_PER_METER;
  return panCamera(
    camera,
    approachValue(camera.centerX, leadingX, FOLLOW_RATE),
    approachValue(camera.robotTopY, topY, CLIMB_RATE),
  );
}

/**
 * Advances `camera` by one step during a drag. Following the robot would move the world point under
 * the finger, and so the robot, without end. `stagePosition` runs from -1 (left) to 1 (right).
 */
export function followDrag(
  camera: CameraTarget,
  { startTarget }: Framing,
  stagePosition: number,
): CameraTarget {
  const scrollLevel =
    Math.sign(stagePosition) * computeSmoothRamp(Math.abs(stagePosition), SCROLL_THRESHOLD, 1);
  return panCamera(
    camera,
    camera.centerX + scrollLevel * MAX_SCROLL_SPEED_CM_PER_S * TIME_STEP_S,
    approachValue(camera.robotTopY, camera.groundY + startTarget.robotTopY, DESCENT_RATE),
  );
}
