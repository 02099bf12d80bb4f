import type { Vector } from '@/physics';

import { findGapAhead, type GapDistances } from '../environment/terrainProfile';
import type { SimulationState } from '../simulationState';

export const JUMP_SPEED_MPS = 3.7;
/** A jump aims this far beyond the far edge of a gap. */
const GAP_LANDING_MARGIN_M = 0.18;
/** A hopper crosses a gap within this distance in its next hop. */
const MAX_GAP_HOP_DISTANCE_M = 0.45;
/** A hopper shortens its approach to land this far before a gap. */
const GAP_APPROACH_DISTANCE_M = 0.25;

/** Returns the duration of a ballistic flight that ends at the height of its start. */
function computeFlightDuration(state: SimulationState, verticalSpeedMps: number): number {
  return (2 * verticalSpeedMps) / state.environment.gravityMps2;
}

/**
 * Returns the distance from the leading foot to the near edge of the next gap, and from the
 * trailing foot to its far edge, if the robot has a gap sensor. `footOffsetXs` are relative to the
 * center of mass.
 */
export function senseGap(
  state: SimulationState,
  footOffsetXs: readonly number[],
  direction: number,
): GapDistances | undefined {
  if (!state.capabilities.hasGapSensor || direction === 0) {
    return undefined;
  }
  const gap = findGapAhead(state.environment.terrain, state.centerOfMass.x, direction);
  if (gap === undefined || gap.nearEdgeM < 0) {
    return undefined;
  }
  const footDistances = footOffsetXs.map((offsetX) => direction * offsetX);
  return {
    nearEdgeM: gap.nearEdgeM - Math.max(...footDistances),
    farEdgeM: gap.farEdgeM - Math.min(...footDistances),
  };
}

export function computeGapJumpVelocity(
  state: SimulationState,
  gap: GapDistances,
  direction: number,
): Vector {
  const rangeM = gap.farEdgeM + GAP_LANDING_MARGIN_M;
  const speedMps = rangeM / computeFlightDuration(state, JUMP_SPEED_MPS);
  return { x: direction * speedMps, y: JUMP_SPEED_MPS };
}

/** Returns the take-off velocity of a hopper's next hop: `cruiseVelocity`, except near a gap. */
export function planHop(
  state: SimulationState,
  footOffsetXs: readonly number[],
  direction: number,
  cruiseVelocity: Vector,
): { velocity: Vector; isGapJump: boolean } {
  const gap = senseGap(state, footOffsetXs, direction);
  if (gap && gap.nearEdgeM < MAX_GAP_HOP_DISTANCE_M) {
    return { velocity: computeGapJumpVelocity(state, gap, direction), isGapJump: true };
  }
  const maxRangeM = (gap?.nearEdgeM ?? Infinity) - GAP_APPROACH_DISTANCE_M;
  const speedMps = Math.min(
    cruiseVelocity.x * state.legSpeedFactor,
    maxRangeM / computeFlightDuration(state, cruiseVelocity.y),
  );
  return { velocity: { x: direction * speedMps, y: cruiseVelocity.y }, isGapJump: false };
}
