import type { Vector } from '@/physics';

import { getLinkOrigin } from '../assembly/link';
import { findGapAhead, type GapDistances } from '../environment/terrainProfile';
import type { SimulationState } from '../simulationState';
import type { TwoLinkLeg } from './twoLinkLeg';

export const JUMP_SPEED_MPS = 3.2;
/** A jump aims this far beyond the far edge of a gap. */
export const GAP_LANDING_MARGIN_M = 0.2;

/** Returns the duration of a ballistic flight that ends at the height of its start. */
export function computeFlightDuration(state: SimulationState, verticalSpeedMps: number): number {
  return (2 * verticalSpeedMps) / state.environment.gravityMps2;
}

/**
 * Returns the distance from the leading foot to the near edge of the next gap, and from the
 * trailing foot to its far edge. Without a gap sensor, or in the air, returns undefined.
 */
export function senseGap(
  state: SimulationState,
  legs: readonly TwoLinkLeg[],
  direction: number,
): GapDistances | undefined {
  const { x } = state.centerOfMass;
  const canSense = state.capabilities.hasGapSensor && direction !== 0;
  const gap = canSense ? findGapAhead(state.environment.terrain, x, direction) : undefined;
  if (gap === undefined) {
    return undefined;
  }
  const footOffsets = legs.map(
    (leg) => direction * (getLinkOrigin(leg.thigh).x + leg.neutralX - x),
  );
  return {
    nearEdgeM: gap.nearEdgeM - Math.max(...footOffsets),
    farEdgeM: gap.farEdgeM - Math.min(...footOffsets),
  };
}

export function computeGapJumpVelocity(
  state: SimulationState,
  gap: GapDistances,
  direction: number,
): Vector {
  const rangeM = gap.farEdgeM + GAP_LANDING_MARGIN_M;
  const speedX = rangeM / computeFlightDuration(state, JUMP_SPEED_MPS);
  return { x: direction * speedX, y: JUMP_SPEED_MPS };
}
