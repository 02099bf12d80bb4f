import type { MechanismOf } from '@/domain/mechanisms';
import type { SkeletonPart } from '@/domain/skeleton';
import { clampValue, type Vector } from '@/physics';

import { getTorsoTilt } from '../assembly/measureRobot';
import { getFacing } from '../capabilities';
import { interpolateLinearly } from '../interpolation';
import type { SimulationState } from '../simulationState';
import { advanceFootPaths, computeFootTarget, createFootPaths } from './footPath';
import { computeGapJumpVelocity, JUMP_SPEED_MPS, senseGap } from './jumpPlanning';
import { performJump, type LegMotion } from './legJump';
import { createTwoLinkLegs, listFootOffsetXs, setAnkleTarget, type TwoLinkLeg } from './twoLinkLeg';

/** Change in cadence per radian of lean into the direction of travel, so a push speeds a walker. */
const LEAN_CADENCE_GAIN = 1.5;
const MAX_LEAN_CADENCE_CHANGE = 0.3;
/** The gait fades in over this many steps, from the rest pose or from a landing. */
const BLEND_STEP_COUNT = 20;
/** The crouch begins this far from a gap, plus the distance covered in `GAP_BRAKING_TIME_S`. */
const GAP_TAKEOFF_DISTANCE_M = 0.1;
const GAP_BRAKING_TIME_S = 0.12;
/** A runner leaves the ground for fewer steps than this. */
const MAX_STRIDE_AIRBORNE_STEP_COUNT = 12;
const COMMANDED_JUMP_FORWARD_SPEED_MPS = 1;

function planJump(
  state: SimulationState,
  legs: readonly TwoLinkLeg[],
  direction: number,
): Vector | undefined {
  if (state.hasLostBalance || state.airborneStepCount > MAX_STRIDE_AIRBORNE_STEP_COUNT) {
    return undefined;
  }
  const { velocityX } = state.centerOfMass;
  if (state.isJumpRequested) {
    return { x: direction * COMMANDED_JUMP_FORWARD_SPEED_MPS, y: JUMP_SPEED_MPS };
  }
  const gap = senseGap(state, listFootOffsetXs(state, legs), direction);
  const takeoffDistanceM = GAP_TAKEOFF_DISTANCE_M + GAP_BRAKING_TIME_S * Math.abs(velocityX);
  return gap && gap.nearEdgeM > 0 && gap.nearEdgeM < takeoffDistanceM
    ? computeGapJumpVelocity(state, gap, direction)
    : undefined;
}

/** Steps until a jump is due, and returns the velocity of that jump. */
function* performGait(
  state: SimulationState,
  legs: readonly TwoLinkLeg[],
  gait: MechanismOf<'stepping'>,
  facing: number,
): Generator<void, Vector> {
  const paths = createFootPaths(legs);
  let cycleCount = 0;
  for (let stepCount = 1; ; stepCount++) {
    const drive = facing * state.throttle;
    const jumpVelocity = planJump(state, legs, Math.sign(drive));
    if (jumpVelocity) {
      return jumpVelocity;
    }
    const leanChange = -LEAN_CADENCE_GAIN * drive * getTorsoTilt(state.robot);
    const cadence = 1 + clampValue(leanChange, 0, MAX_LEAN_CADENCE_CHANGE);
    cycleCount += (cadence * state.legSpeedFactor) / gait.periodSteps;

    advanceFootPaths(state, paths, gait, cycleCount, drive);
    const blend = Math.min(1, stepCount / BLEND_STEP_COUNT);
    for (const path of paths) {
      const { x, y } = computeFootTarget(state, path, gait, drive);
      const start = path.initialTarget;
      const target = {
        x: interpolateLinearly(start.x, x, blend),
        y: interpolateLinearly(start.y, y, blend),
      };
      setAnkleTarget(state, path.leg, target, path.soleAngleRad);
    }
    yield;
  }
}

export function* performStepping(
  state: SimulationState,
  part: SkeletonPart,
  gait: MechanismOf<'stepping'>,
): LegMotion {
  const legs = createTwoLinkLegs(state, part, gait.legs);
  for (;;) {
    const jumpVelocity = yield* performGait(state, legs, gait, getFacing(part));
    state.isJumping = true;
    yield* performJump(state, legs, jumpVelocity);
    state.isJumping = false;
  }
}
