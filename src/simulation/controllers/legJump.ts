import { getItem, sumBy } from '@/domain/arrays';
import { clampValue, TIME_STEP_S, type Vector } from '@/physics';

import { getLinkOrigin } from '../assembly/link';
import { applySmoothStep, interpolateLinearly } from '../interpolation';
import type { SimulationState } from '../simulationState';
import { setAnkleTarget, type TwoLinkLeg } from './twoLinkLeg';

/** A sequence of leg commands. Each call of `next` issues those of one step. */
export type LegMotion = Generator<void, void>;

// Ankle positions are fractions of the leg length, relative to the hip and the leg's neutral x.
const CROUCH_Y = -0.45;
const TAKEOFF_Y = -0.97;
const LANDING_Y = -0.8;
const ABSORBED_Y = -0.6;
/** How far the feet start behind and land ahead of neutral, per m/s of forward speed. */
const CROUCH_REACH = 0.13;
const LANDING_REACH = 0.08;
const MAX_REACH = 0.45;
/** Compensates for the part of a horizontal push that the feet lose by slipping and rolling. */
const FORWARD_SPEED_SCALE = 1.7;

const CROUCH_STEP_COUNT = 14;
const MAX_PUSH_STEP_COUNT = 20;
const SWING_STEP_COUNT = 16;
const MAX_FLIGHT_STEP_COUNT = 120;
const ABSORB_STEP_COUNT = 16;

function applyEaseOut(fraction: number): number {
  return fraction * (2 - fraction);
}

function* moveAnkles(
  state: SimulationState,
  legs: readonly TwoLinkLeg[],
  position: Vector,
  stepCount: number,
  applyEasing = applySmoothStep,
): LegMotion {
  const paths = legs.map((leg) => ({ leg, start: leg.ankleTarget }));
  for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
    const fraction = applyEasing(stepIndex / stepCount);
    for (const { leg, start } of paths) {
      setAnkleTarget(state, leg, {
        x: interpolateLinearly(start.x, leg.neutralX + position.x * leg.lengthM, fraction),
        y: interpolateLinearly(start.y, position.y * leg.lengthM, fraction),
      });
    }
    yield;
  }
}

function measureAnkleOffset(leg: TwoLinkLeg): Vector {
  const hip = getLinkOrigin(leg.thigh);
  const ankle = getLinkOrigin(leg.foot);
  return { x: ankle.x - hip.x, y: ankle.y - hip.y };
}

/** Extends the legs against `velocity`, at the constant acceleration a = v² / (2 × stroke). */
function* extendLegs(
  state: SimulationState,
  legs: readonly TwoLinkLeg[],
  velocity: Vector,
): LegMotion {
  const firstLeg = getItem(legs, 0);
  const durationS = (2 * (CROUCH_Y - TAKEOFF_Y) * firstLeg.lengthM) / velocity.y;
  for (let stepIndex = 0; stepIndex < MAX_PUSH_STEP_COUNT; stepIndex++) {
    const speedFraction = Math.min(1, ((stepIndex + 1) * TIME_STEP_S) / durationS);
    for (const leg of legs) {
      const isExtended = leg.ankleTarget.y < TAKEOFF_Y * leg.lengthM;
      const travelS = isExtended ? 0 : speedFraction * TIME_STEP_S;
      setAnkleTarget(state, leg, {
        x: leg.ankleTarget.x - velocity.x * travelS,
        y: leg.ankleTarget.y - velocity.y * travelS,
      });
    }
    yield;
    const { x, y } = measureAnkleOffset(firstLeg);
    if (Math.sqrt(x * x + y * y) > -TAKEOFF_Y * firstLeg.lengthM) {
      return;
    }
  }
}

/** Crouches, takes off at about `velocity` (m/s) and lands. Weak motors fall short of it. */
export function* performJump(
  state: SimulationState,
  legs: readonly TwoLinkLeg[],
  velocity: Vector,
): LegMotion {
  // The feet and shins stay behind during the push, so the hips must exceed the take-off velocity.
  const groundedMassKg = sumBy(legs, (leg) => leg.foot.body.mass + leg.shin.body.mass);
  const speedScale = state.robot.massKg / (state.robot.massKg - groundedMassKg);
  const crouchX = clampValue(-CROUCH_REACH * velocity.x, -MAX_REACH, MAX_REACH);
  const landingX = clampValue(LANDING_REACH * velocity.x, -MAX_REACH, MAX_REACH);

  yield* moveAnkles(state, legs, { x: crouchX, y: CROUCH_Y }, CROUCH_STEP_COUNT);
  yield* extendLegs(state, legs, {
    x: FORWARD_SPEED_SCALE * speedScale * velocity.x,
    y: speedScale * velocity.y,
  });
  yield* moveAnkles(state, legs, { x: landingX, y: LANDING_Y }, SWING_STEP_COUNT);
  while (state.airborneStepCount > 0 && state.airborneStepCount < MAX_FLIGHT_STEP_COUNT) {
    yield* moveAnkles(state, legs, { x: landingX, y: LANDING_Y }, 1);
  }
  yield* moveAnkles(state, legs, { x: 0, y: ABSORBED_Y }, ABSORB_STEP_COUNT, applyEaseOut);
}
