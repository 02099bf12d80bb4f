import { buildSkeleton } from '@/domain/skeleton';
import type { PartPlacement } from '@/domain/slots';
import {
  clampValue,
  createWorld,
  DEFAULT_SUB_STEP_COUNT,
  isTouchingTerrain,
  measureMaxJointGap,
  stepWorld,
  TIME_STEP_S,
} from '@/physics';

import { assembleRobot } from './assembly/assembleRobot';
import { getTorsoTilt, measureCenterOfMass } from './assembly/measureRobot';
import { computeCapabilities } from './capabilities';
import { createControllers } from './controllers/createControllers';
import type { Environment } from './environment/environment';
import { createTerrainPolygons, getGroundHeight } from './environment/terrainProfile';
import { getWindSpeed } from './environment/wind';
import type { AppliedForces, ControlInput, Controller, SimulationState } from './simulationState';

export type Simulation = { state: SimulationState; controllers: readonly Controller[] };

const THROTTLE_RAMP_DURATION_S = 0.7;
/** The second limit applies once balance is lost, and while an upper body touches terrain. */
const BALANCE_LOSS_TILT_RAD = 0.7;
const BALANCE_RECOVERY_TILT_RAD = 0.3;
/** Bounds stacked gearboxes, turbines and exoskeletons. */
const MIN_LEG_SPEED_FACTOR = 0.5;
const MAX_LEG_SPEED_FACTOR = 2;
const MAX_LEG_TORQUE_FACTOR = 2.2;
const SUB_STEP_RULES = {
  normalLoad: { minCount: DEFAULT_SUB_STEP_COUNT, targetJointGapM: 0.02 },
  highLoad: { minCount: 5, targetJointGapM: 0.012 },
};
const MAX_LOAD_SUB_STEP_COUNT = 24;

function createZeroForces(): AppliedForces {
  return { thrustN: 0, forwardThrustN: 0, airForceX: 0, airForceY: 0 };
}

export function createSimulation(
  parts: readonly PartPlacement[],
  environment: Environment,
): Simulation {
  const { terrain, gravityMps2 } = environment;
  const world = createWorld({ gravity: -gravityMps2, terrain: createTerrainPolygons(terrain) });
  const robot = assembleRobot(world, buildSkeleton(parts), getGroundHeight(terrain, 0));
  const state: SimulationState = {
    world,
    robot,
    environment: { ...environment },
    capabilities: computeCapabilities(robot.skeleton),
    stepIndex: 0,
    // A lift command that is constant from the first step requests no jump.
    input: { direction: 0, isLifting: true },
    throttle: 0,
    thrusterFacing: null,
    legSpeedFactor: 1,
    legTorqueFactor: 1,
    windSpeedMps: 0,
    centerOfMass: measureCenterOfMass(robot),
    airborneStepCount: 0,
    hasLostBalance: false,
    isJumpRequested: false,
    isJumping: false,
    forces: createZeroForces(),
  };
  return { state, controllers: createControllers(state) };
}

function applyControlInput(state: SimulationState, input: ControlInput): void {
  const maxThrottleChange = TIME_STEP_S / THROTTLE_RAMP_DURATION_S;
  state.throttle += clampValue(
    input.direction - state.throttle,
    -maxThrottleChange,
    maxThrottleChange,
  );
  state.isJumpRequested = input.isLifting && !state.input.isLifting;
  state.input = input;
}

function applyEnvironment(state: SimulationState): void {
  const { gearRatio, torqueBoost, turbineGain } = state.capabilities;
  state.world.gravity = -state.environment.gravityMps2;
  state.windSpeedMps = getWindSpeed(state.environment.windSpeedMps, state.stepIndex);
  state.legTorqueFactor = Math.min(MAX_LEG_TORQUE_FACTOR, torqueBoost / gearRatio);
  state.legSpeedFactor = clampValue(
    gearRatio * (1 + turbineGain * Math.abs(state.windSpeedMps)),
    MIN_LEG_SPEED_FACTOR,
    MAX_LEG_SPEED_FACTOR,
  );
}

function updateMeasurements(state: SimulationState): void {
  const { robot } = state;
  state.centerOfMass = measureCenterOfMass(robot);
  state.airborneStepCount = robot.bodies.some(isTouchingTerrain) ? 0 : state.airborneStepCount + 1;
  const hasUpperBodyContact = robot.upperBodies.some(isTouchingTerrain);
  const maxTiltRad =
    state.hasLostBalance || hasUpperBodyContact ? BALANCE_RECOVERY_TILT_RAD : BALANCE_LOSS_TILT_RAD;
  state.hasLostBalance = Math.abs(getTorsoTilt(robot)) > maxTiltRad;
}

/** A joint's gap is proportional to 1 / count², so this returns the widest one to its target. */
function computeMinSubStepCount(state: SimulationState, hasExternalLoad: boolean): number {
  const { world, isJumping, hasLostBalance, airborneStepCount } = state;
  // A jump, or a fall onto an arm, puts several times the robot's weight on its lightest links.
  const hasHighLoad = hasExternalLoad || isJumping || (hasLostBalance && airborneStepCount === 0);
  const { minCount, targetJointGapM } = SUB_STEP_RULES[hasHighLoad ? 'highLoad' : 'normalLoad'];
  const count = world.subStepCount * Math.sqrt(measureMaxJointGap(world) / targetJointGapM);
  return clampValue(Math.ceil(count), minCount, MAX_LOAD_SUB_STEP_COUNT);
}

/** Advances the simulation by 1/60 s. A caller that adds large forces sets `hasExternalLoad`. */
export function stepSimulation(
  { state, controllers }: Simulation,
  input: ControlInput,
  hasExternalLoad = false,
): void {
  applyControlInput(state, input);
  applyEnvironment(state);
  state.forces = createZeroForces();
  for (const runController of controllers) {
    runController();
  }
  state.world.minSubStepCount = computeMinSubStepCount(state, hasExternalLoad);
  stepWorld(state.world);
  state.stepIndex += 1;
  updateMeasurements(state);
}
