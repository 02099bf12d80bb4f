import type { MechanismOf } from '@/domain/mechanisms';
import type { SkeletonPart } from '@/domain/skeleton';
import { EARTH_GRAVITY_MPS2 } from '@/domain/thrustToWeight';
import {
  clampValue,
  getJointLinearSpeed,
  getJointTranslation,
  isTouchingTerrain,
  TIME_STEP_S,
  type Body,
  type PrismaticJoint,
} from '@/physics';

import { getLink } from '../assembly/assembleRobot';
import { getLinkOrigin, getSlider } from '../assembly/link';
import { getFacing } from '../capabilities';
import { getGroundHeight } from '../environment/terrainProfile';
import type { SimulationState } from '../simulationState';
import { planHop } from './jumpPlanning';
import type { LegMotion } from './legJump';
import { createServo, setHipTarget, type Servo } from './servo';

type SpringLeg = {
  hipServo: Servo;
  slider: PrismaticJoint;
  foot: Body;
  lengthM: number;
  /** Half a period of the robot on the spring: π √(m / k). */
  stanceDurationS: number;
  /** The commanded world angle. Positive puts the foot to the right of the hip. */
  angle: number;
};

const MAX_LEG_ANGLE_RAD = 0.6;
/** In the air, the leg moves this fraction of the way to its landing angle in each step. */
const SWING_SMOOTHING = 0.25;
/** The foot lands this much further ahead for each m/s of excess speed. */
const SPEED_CORRECTION_GAIN_S = 0.06;
/** Faster than the spring moves, so the slider's motor acts as a constant force. */
const PUSH_MOTOR_SPEED_MPS = 5;
const PRELOAD_STEP_COUNT = 9;
const PRELOAD_FORCE_FACTOR = 1.5;
/** A slower landing loads the spring too little for a commanded jump. */
const MAX_SOFT_LANDING_SPEED_MPS = 1;
const MAX_STANCE_STEP_COUNT = 30;
/** The push ends at this vertical speed, which bounds the height of a light robot's hop. */
const HOP_SPEED_MPS = 2.8;

function setLegAngle(state: SimulationState, leg: SpringLeg, angle: number): void {
  leg.angle = clampValue(angle, -MAX_LEG_ANGLE_RAD, MAX_LEG_ANGLE_RAD);
  setHipTarget(state, leg.hipServo, leg.angle);
}

/** A positive `forceN` extends the spring. */
function setSliderForce({ slider }: SpringLeg, forceN: number): void {
  slider.motorSpeed = -Math.sign(forceN) * PUSH_MOTOR_SPEED_MPS;
  slider.maxMotorForce = Math.abs(forceN);
}

/** Aims the foot (v + targetSpeed) T / 4 + gain × (v − targetSpeed) ahead of the hip. */
function aimLeg(state: SimulationState, leg: SpringLeg, targetSpeedMps: number): void {
  const { velocityX } = state.centerOfMass;
  const meanSpeedMps = (velocityX + targetSpeedMps) / 2;
  const reachM =
    (meanSpeedMps * leg.stanceDurationS) / 2 +
    SPEED_CORRECTION_GAIN_S * (velocityX - targetSpeedMps);
  setSliderForce(leg, 0);
  setLegAngle(state, leg, leg.angle + SWING_SMOOTHING * (reachM / leg.lengthM - leg.angle));
}

/** Compresses the spring for a hop that has no landing to load it. */
function* preloadSpring(state: SimulationState, leg: SpringLeg, forceN: number): LegMotion {
  // The robot falls onto the shortened spring, which takes a time proportional to 1 / √g.
  const stepCount =
    PRELOAD_STEP_COUNT * Math.sqrt(EARTH_GRAVITY_MPS2 / state.environment.gravityMps2);
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    setSliderForce(leg, -PRELOAD_FORCE_FACTOR * forceN);
    setLegAngle(state, leg, (1 - SWING_SMOOTHING) * leg.angle);
    yield;
  }
}

/** Sweeps the leg backwards, and pushes while the spring extends. */
function* performStance(
  state: SimulationState,
  leg: SpringLeg,
  forceN: number,
  targetSpeedMps: number,
): LegMotion {
  let stepCount = 0;
  do {
    const isPushing =
      getJointLinearSpeed(leg.slider) < 0 && state.centerOfMass.velocityY < HOP_SPEED_MPS;
    const lengthM = leg.lengthM - getJointTranslation(leg.slider);
    setSliderForce(leg, isPushing ? forceN : 0);
    setLegAngle(state, leg, leg.angle - (targetSpeedMps * TIME_STEP_S) / lengthM);
    stepCount += 1;
    yield;
  } while (isTouchingTerrain(leg.foot) && stepCount < MAX_STANCE_STEP_COUNT);
}

function createSpringLeg(
  state: SimulationState,
  part: SkeletonPart,
  mechanism: MechanismOf<'springHop'>,
): SpringLeg {
  const { robot, environment } = state;
  const leg = getLink(robot, part, mechanism.leg);
  const foot = getLink(robot, part, mechanism.foot);
  const { joint, stiffness } = getSlider(foot);
  return {
    hipServo: createServo(leg),
    slider: joint,
    foot: foot.body,
    lengthM: getLinkOrigin(leg).y - getGroundHeight(environment.terrain, 0),
    stanceDurationS: Math.PI * Math.sqrt(robot.massKg / stiffness),
    angle: 0,
  };
}

export function* performSpringHopping(
  state: SimulationState,
  part: SkeletonPart,
  mechanism: MechanismOf<'springHop'>,
): LegMotion {
  const leg = createSpringLeg(state, part, mechanism);
  const planNextHop = () => {
    const direction = getFacing(part) * state.input.direction;
    return planHop(state, [0], direction, { x: mechanism.speed, y: HOP_SPEED_MPS });
  };

  for (;;) {
    const wasAirborne = state.airborneStepCount > 0;
    while (state.airborneStepCount > 0) {
      aimLeg(state, leg, planNextHop().velocity.x);
      yield;
    }
    const { velocity, isGapJump } = planNextHop();
    // Bracing lasts through the landing of a gap jump.
    state.isJumping ||= isGapJump;
    const forceN = mechanism.pushForce * state.legTorqueFactor;
    if (state.input.direction === 0 && !state.isJumpRequested) {
      setSliderForce(leg, 0);
      setLegAngle(state, leg, (1 - SWING_SMOOTHING) * leg.angle);
      yield;
    } else {
      const isSoftLanding = -state.centerOfMass.velocityY < MAX_SOFT_LANDING_SPEED_MPS;
      if (!wasAirborne || (state.isJumpRequested && isSoftLanding)) {
        yield* preloadSpring(state, leg, forceN);
      }
      yield* performStance(state, leg, forceN, velocity.x);
    }
    state.isJumping = isGapJump;
  }
}
