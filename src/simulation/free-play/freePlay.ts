import type { PartPlacement } from '@/domain/slots';
import { EARTH_GRAVITY_MPS2 } from '@/domain/thrustToWeight';
import { clampValue, STEPS_PER_SECOND } from '@/physics';

import { createSimulation, stepSimulation, type Simulation } from '../simulation';
import type { ControlInput } from '../simulationState';
import { findLegs, getLiftAction } from './abilities';
import { DEFAULT_CONDITIONS, GRAVITIES_MPS2, WIND_SPEEDS_MPS, type Conditions } from './conditions';
import { applyGrab, type Grab } from './grab';
import { PLAYGROUND_TERRAIN } from './playground';
import { computeMaxFallSpeed, limitMotion, MIN_THROW_SPEED_MPS } from './rigidMotion';
import {
  applyStabilizer,
  createStabilizer,
  engageStabilizer,
  startWiggle,
  type Stabilizer,
} from './stabilizer';
import { applySteeringAssist } from './steeringAssist';
import { applyBounce, isBounceDue, type Bounce } from './trampoline';
import { applyUpdraft } from './updraft';

/** A robot in the playground. */
export type FreePlay = Simulation & {
  readonly hasFlippedLegs: boolean;
  /** Jet legs move only while they hover, so steering also turns their thrust on. */
  readonly hasJetLegs: boolean;
  /** Height of the center of mass above the ground in the rest pose. */
  readonly standingHeightM: number;
  readonly maxFallSpeedMps: number;
  readonly stabilizer: Stabilizer;
  conditions: Conditions;
  grab: Grab | null;
  standUpMotion: Generator<void, void> | null;
  lastBounce: Bounce | null;
  isJumpPending: boolean;
  /** Steps on the ground since the robot lost its balance. */
  fallenStepCount: number;
};

const CRUISE_HEIGHT_M = 2.5;
/** A shorter loss of balance is a stumble. */
const MIN_FALLEN_STEP_COUNT = 10;
/** Lets even a top-heavy robot walk some way between two falls. */
const STAND_UP_SUPPORT_STEP_COUNT = 4 * STEPS_PER_SECOND;
/** Bounds the load on the joint of a sail that is thrown into the wind. */
const MAX_RELATIVE_WIND_MPS = 10;
/** Bound on bodies × sub-steps. A lower one shortens an impact's step and widens its joint gaps. */
const MAX_BODY_SUB_STEP_COUNT = 560;
const OPPOSITE_DIRECTIONS = { [-1]: 1, 0: 0, 1: -1 } as const;

export function createFreePlay(parts: readonly PartPlacement[]): FreePlay {
  const { state, controllers } = createSimulation(parts, {
    terrain: PLAYGROUND_TERRAIN,
    gravityMps2: EARTH_GRAVITY_MPS2,
    windSpeedMps: 0,
    cruiseHeightM: CRUISE_HEIGHT_M,
  });
  state.world.maxSubStepCount = Math.floor(MAX_BODY_SUB_STEP_COUNT / state.world.bodies.length);
  const legs = findLegs(state.robot.skeleton);
  const hasFlippedLegs = legs?.isFlipped ?? false;
  // Thrusters push with the legs, so that no mix of flipped parts can reverse the steering.
  state.thrusterFacing = hasFlippedLegs ? -1 : 1;
  return {
    state,
    controllers,
    hasFlippedLegs,
    hasJetLegs: legs?.definition.gait === 'fly',
    standingHeightM: state.centerOfMass.y,
    maxFallSpeedMps: computeMaxFallSpeed(state.robot.skeleton),
    stabilizer: createStabilizer(state),
    conditions: DEFAULT_CONDITIONS,
    grab: null,
    standUpMotion: null,
    lastBounce: null,
    isJumpPending: false,
    fallenStepCount: 0,
  };
}

export function hasFallen({ fallenStepCount }: FreePlay): boolean {
  return fallenStepCount >= MIN_FALLEN_STEP_COUNT;
}

export function isCarried({ grab, standUpMotion }: FreePlay): boolean {
  return grab !== null || standUpMotion !== null;
}

function applyConditions({ state, conditions }: FreePlay): void {
  const { velocityX } = state.centerOfMass;
  state.environment.gravityMps2 = GRAVITIES_MPS2[conditions.gravityId];
  state.environment.windSpeedMps = clampValue(
    WIND_SPEEDS_MPS[conditions.windId],
    velocityX - MAX_RELATIVE_WIND_MPS,
    velocityX + MAX_RELATIVE_WIND_MPS,
  );
}

function applyLiftCommand({ state, stabilizer }: FreePlay): void {
  // The legs jump on a rising edge. Clearing the last command makes a held button jump repeatedly.
  state.input = { ...state.input, isLifting: false };
  if (getLiftAction(state.robot.skeleton, state.environment.gravityMps2) === 'wiggle') {
    startWiggle(stabilizer);
  } else {
    engageStabilizer(stabilizer);
  }
}

function applyExternalForces(freePlay: FreePlay, { direction, isLifting }: ControlInput): void {
  const { state, grab, standUpMotion } = freePlay;
  if (grab) {
    applyGrab(state, grab);
    return;
  }
  if (standUpMotion) {
    engageStabilizer(freePlay.stabilizer, STAND_UP_SUPPORT_STEP_COUNT);
    freePlay.standUpMotion = standUpMotion.next().done ? null : standUpMotion;
    return;
  }
  if (isLifting && !state.hasLostBalance) {
    applyLiftCommand(freePlay);
  }
  applySteeringAssist(state, direction);
  const isInUpdraft = applyUpdraft(state, freePlay.standingHeightM, direction !== 0);
  if (isInUpdraft && Math.abs(state.centerOfMass.velocityX) < MIN_THROW_SPEED_MPS) {
    engageStabilizer(freePlay.stabilizer);
  }
}

/** A grab or the stabilizer can wedge a limb against the terrain, and wind pulls hard on a kite. */
function hasExternalLoad(freePlay: FreePlay): boolean {
  const { stabilizer, conditions } = freePlay;
  return isCarried(freePlay) || stabilizer.remainingStepCount > 0 || conditions.windId !== 'calm';
}

/** Repeats at the landing a command that began in the air, where legs cannot obey it. */
function bufferLiftCommand(freePlay: FreePlay, isLifting: boolean): boolean {
  const { isJumpPending, state } = freePlay;
  const isAirborne = state.airborneStepCount > 0;
  const isRisingEdge = isLifting && !state.input.isLifting;
  freePlay.isJumpPending = isAirborne && (isJumpPending || isRisingEdge);
  return isLifting || (isJumpPending && !isAirborne);
}

function updateFallenStepCount(freePlay: FreePlay): void {
  const { hasLostBalance, airborneStepCount } = freePlay.state;
  if (!hasLostBalance || isCarried(freePlay)) {
    freePlay.fallenStepCount = 0;
  } else if (airborneStepCount === 0) {
    freePlay.fallenStepCount += 1;
  }
}

/** Advances by 1/60 s. `direction` is 1 for right and -1 for left, whichever way parts face. */
export function stepFreePlay(freePlay: FreePlay, { direction, isLifting }: ControlInput): void {
  const { state, stabilizer, hasFlippedLegs, hasJetLegs } = freePlay;
  const input = { direction, isLifting: bufferLiftCommand(freePlay, isLifting) };
  const fallSpeedMps = Math.max(0, -state.centerOfMass.velocityY);
  applyConditions(freePlay);
  applyExternalForces(freePlay, input);
  applyStabilizer(state, stabilizer);

  const robotInput: ControlInput = {
    direction: hasFlippedLegs ? OPPOSITE_DIRECTIONS[direction] : direction,
    isLifting: input.isLifting || (hasJetLegs && direction !== 0),
  };
  stepSimulation(freePlay, robotInput, hasExternalLoad(freePlay));

  if (!isCarried(freePlay) && isBounceDue(state, freePlay.lastBounce)) {
    freePlay.lastBounce = applyBounce(state, input, fallSpeedMps);
    engageStabilizer(stabilizer);
  }
  limitMotion(state, freePlay.maxFallSpeedMps);
  updateFallenStepCount(freePlay);
}
