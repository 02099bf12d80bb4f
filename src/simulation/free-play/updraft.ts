import { clampValue } from '@/physics';

import { applyDistributedForce } from '../controllers/aerodynamics';
import { applySmoothStep } from '../interpolation';
import type { SimulationState } from '../simulationState';
import { getCenterX, getZone } from './playground';

/** The air slows linearly from `OUTLET_SPEED_MPS` at the grille to 0 at this clearance. */
export const UPDRAFT_HEIGHT_M = 2.1;
const OUTLET_SPEED_MPS = 8;
/** N per m/s of air speed relative to the robot. */
const DRAG_COEFFICIENT = 85;
/** The stream has full strength within the first distance of its axis, and none at the second. */
const CORE_RADIUS_M = 0.2;
const STREAM_RADIUS_M = 0.7;
/** A spring (1/s²) and a damper (1/s) keep a robot that is not steered on the axis. */
const CENTERING_STIFFNESS = 4;
const CENTERING_DAMPING = 3;

const AXIS_X = getCenterX(getZone('fan'));

/**
 * Applies the fan's drag, F = c (u − v), and returns whether the robot is in the stream. Drag cannot
 * accelerate the robot beyond the air's speed, and a lighter robot hovers higher.
 */
export function applyUpdraft(
  state: SimulationState,
  standingHeightM: number,
  isSteered: boolean,
): boolean {
  const { x, y, velocityX, velocityY } = state.centerOfMass;
  const offsetX = x - AXIS_X;
  const heightFraction = Math.max(0, y - standingHeightM) / UPDRAFT_HEIGHT_M;
  if (Math.abs(offsetX) >= STREAM_RADIUS_M || heightFraction >= 1) {
    return false;
  }
  const edgeFraction = (STREAM_RADIUS_M - Math.abs(offsetX)) / (STREAM_RADIUS_M - CORE_RADIUS_M);
  const strength = applySmoothStep(clampValue(edgeFraction, 0, 1));
  const airSpeedMps = OUTLET_SPEED_MPS * (1 - heightFraction);
  const centeringMps2 = isSteered
    ? 0
    : -CENTERING_STIFFNESS * offsetX - CENTERING_DAMPING * velocityX;
  applyDistributedForce(
    state.robot,
    strength * state.robot.massKg * centeringMps2,
    strength * DRAG_COEFFICIENT * (airSpeedMps - velocityY),
  );
  return true;
}
