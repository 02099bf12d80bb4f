import type { World } from '@/physics';

import type { RobotAssembly } from './assembly/assembleRobot';
import type { CenterOfMass } from './assembly/measureRobot';
import type { Capabilities } from './capabilities';
import type { Environment } from './environment/environment';

export type ControlInput = {
  /** 1 drives forwards, -1 backwards, and 0 stands still. */
  direction: -1 | 0 | 1;
  /** Turns thrust on. A change from false to true also makes the legs jump. */
  isLifting: boolean;
};

/** What the controllers applied in the last step, in newtons. */
export type AppliedForces = {
  thrustN: number;
  forwardThrustN: number;
  airForceX: number;
  airForceY: number;
};

/** What controllers read. `stepSimulation` updates it before they run. */
export type SimulationState = {
  readonly world: World;
  readonly robot: RobotAssembly;
  readonly environment: Environment;
  readonly capabilities: Capabilities;
  stepIndex: number;
  input: ControlInput;
  /** Follows `input.direction` at a limited rate. */
  throttle: number;
  /** Replaces the facing of every forward thruster. With null, each follows its own part. */
  thrusterFacing: number | null;
  /** Multipliers of the legs' speed and torque. */
  legSpeedFactor: number;
  legTorqueFactor: number;
  windSpeedMps: number;
  centerOfMass: CenterOfMass;
  /** Consecutive steps in which no body was within 5 mm of terrain. */
  airborneStepCount: number;
  /** True when the torso leans too far to recover. */
  hasLostBalance: boolean;
  isJumpRequested: boolean;
  /** Written by the legs' controller. */
  isJumping: boolean;
  forces: AppliedForces;
};

/** Sets motor commands or applies forces for the next step. */
export type Controller = () => void;
