import type { MechanismOf } from '@/domain/mechanisms';
import type { SkeletonPart } from '@/domain/skeleton';

import { getFacing } from '../capabilities';
import type { SimulationState } from '../simulationState';
import { planHop } from './jumpPlanning';
import { performJump, type LegMotion } from './legJump';
import { createTwoLinkLegs, listFootOffsetXs, setAnkleTarget } from './twoLinkLeg';

export function* performLeaping(
  state: SimulationState,
  part: SkeletonPart,
  mechanism: MechanismOf<'leaping'>,
): LegMotion {
  const legs = createTwoLinkLegs(state, part, mechanism.legs);
  const cruiseVelocity = { x: mechanism.speed, y: mechanism.takeoffSpeed };
  for (;;) {
    const direction = getFacing(part) * state.input.direction;
    if (direction === 0 && !state.isJumpRequested) {
      for (const leg of legs) {
        setAnkleTarget(state, leg, leg.ankleTarget);
      }
      yield;
    } else {
      const hop = planHop(state, listFootOffsetXs(state, legs), direction, cruiseVelocity);
      state.isJumping = hop.isGapJump;
      yield* performJump(state, legs, hop.velocity);
      state.isJumping = false;
    }
  }
}
