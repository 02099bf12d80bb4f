import type { MechanismOf } from '@/domain/mechanisms';
import type { SkeletonPart } from '@/domain/skeleton';
import type { Vector } from '@/physics';

import { getFacing } from '../capabilities';
import type { SimulationState } from '../simulationState';
import { computeFlightDuration, computeGapJumpVelocity, senseGap } from './jumpPlanning';
import { moveAnkles, performJump, type LegMotion } from './legJump';
import { createTwoLinkLegs, type TwoLinkLeg } from './twoLinkLeg';

/** Fractions of the leg length. */
const STANDING_ANKLE_POSITION = { x: 0, y: -0.65 };
const STANDING_STEP_COUNT = 1;
/** A gap within this distance is crossed in the next leap. */
const MAX_GAP_TAKEOFF_DISTANCE_M = 0.45;
/** An approach leap ends this far before the gap. */
const GAP_APPROACH_DISTANCE_M = 0.25;

function planLeap(
  state: SimulationState,
  legs: readonly TwoLinkLeg[],
  { takeoffSpeed, speed }: MechanismOf<'leaping'>,
  direction: number,
): Vector {
  const gap = senseGap(state, legs, direction);
  if (gap && gap.nearEdgeM < MAX_GAP_TAKEOFF_DISTANCE_M) {
    return computeGapJumpVelocity(state, gap, direction);
  }
  const maxRangeM = (gap?.nearEdgeM ?? Infinity) - GAP_APPROACH_DISTANCE_M;
  const maxSpeedMps = maxRangeM / computeFlightDuration(state, takeoffSpeed);
  return { x: direction * Math.min(speed * state.legSpeedFactor, maxSpeedMps), y: takeoffSpeed };
}

export function* performLeaping(
  state: SimulationState,
  part: SkeletonPart,
  mechanism: MechanismOf<'leaping'>,
): LegMotion {
  const legs = createTwoLinkLegs(state, part, mechanism.legs);
  for (;;) {
    const direction = getFacing(part) * state.input.direction;
    if (direction !== 0 || state.isJumpRequested) {
      yield* performJump(state, legs, planLeap(state, legs, mechanism, direction));
    } else {
      yield* moveAnkles(state, legs, STANDING_ANKLE_POSITION, STANDING_STEP_COUNT, () => 0.1);
    }
  }
}
