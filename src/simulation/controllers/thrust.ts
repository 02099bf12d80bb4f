import { getItem } from '@/domain/arrays';
import type { MechanismOf } from '@/domain/mechanisms';
import type { SkeletonPart } from '@/domain/skeleton';
import { isThrustAboveWeight } from '@/domain/thrustToWeight';
import { addAngularMotor, applyForceAtPoint, clampValue, STEPS_PER_SECOND } from '@/physics';

import { getLinkOrigin } from '../assembly/link';
import { getTorsoTilt, isTippedOver } from '../assembly/measureRobot';
import { getFacing } from '../capabilities';
import { getGroundHeight } from '../environment/terrainProfile';
import type { Controller, SimulationState } from '../simulationState';
import { applyDistributedForce } from './aerodynamics';

/** Motor speed per radian of tilt, 1/s. */
const ATTITUDE_GAIN = 10;
const MAX_ATTITUDE_SPEED_RAD_PER_S = 4;
/** The attitude motor's torque limit is this length times the thrust. */
const ATTITUDE_LEVER_ARM_M = 0.25;

/** Drag per newton of thrust: s²/m² vertically and s/m horizontally. */
const VERTICAL_DRAG = 0.3;
const HORIZONTAL_DRAG = 0.04;

/** During take-off, thrust stays above weight even at the cruise height. */
const TAKEOFF_STEP_COUNT = 3 * STEPS_PER_SECOND;
const MIN_TAKEOFF_THRUST_TO_WEIGHT = 1.01;

/** Altitude hold, in multiples of the weight per m and per m/s. */
const ALTITUDE_GAIN = 0.8;
const CLIMB_RATE_GAIN = 0.35;

/** Applies the summed `PartDef.thrust` straight up through the center of mass. */
export function createLiftController(state: SimulationState): Controller {
  const { robot, world, environment } = state;
  const maxThrustN = state.capabilities.thrustN;
  const attitudeMotor = addAngularMotor(world, { body: robot.torso });
  const standingHeightM = state.centerOfMass.y - getGroundHeight(environment.terrain, 0);
  let liftStepCount = 0;

  const computeFlightThrust = (weightN: number) => {
    const { x, y, velocityY } = state.centerOfMass;
    const clearanceM = y - standingHeightM - Math.max(0, getGroundHeight(environment.terrain, x));
    const heightErrorM = environment.cruiseHeightM - clearanceM;
    const holdRatio = 1 + ALTITUDE_GAIN * heightErrorM - CLIMB_RATE_GAIN * velocityY;
    const minRatio = liftStepCount <= TAKEOFF_STEP_COUNT ? MIN_TAKEOFF_THRUST_TO_WEIGHT : 0;
    return Math.min(maxThrustN, weightN * Math.max(minRatio, holdRatio));
  };

  return () => {
    const isActive = state.input.isLifting && maxThrustN > 0 && !isTippedOver(robot);
    const weightN = robot.massKg * environment.gravityMps2;
    const isFlying = isActive && isThrustAboveWeight(maxThrustN, weightN);
    liftStepCount = isActive ? liftStepCount + 1 : 0;

    const maxSpeed = MAX_ATTITUDE_SPEED_RAD_PER_S;
    attitudeMotor.motorSpeed = clampValue(
      -ATTITUDE_GAIN * getTorsoTilt(robot),
      -maxSpeed,
      maxSpeed,
    );
    attitudeMotor.maxMotorTorque = isFlying ? ATTITUDE_LEVER_ARM_M * maxThrustN : 0;
    if (!isActive) {
      return;
    }

    state.forces.thrustN = isFlying ? computeFlightThrust(weightN) : maxThrustN;
    applyForceAtPoint(robot.torso, { x: 0, y: state.forces.thrustN }, state.centerOfMass);

    // Drag fades out for a robot that is far too heavy to fly, so a small balloon still helps a hop.
    const liftFraction = Math.min(1, maxThrustN / weightN);
    const dragScale = maxThrustN * liftFraction * liftFraction * liftFraction;
    const { velocityX, velocityY } = state.centerOfMass;
    applyDistributedForce(
      robot,
      -HORIZONTAL_DRAG * dragScale * velocityX,
      -VERTICAL_DRAG * dragScale * velocityY * Math.abs(velocityY),
    );
  };
}

export function createForwardThrustController(
  state: SimulationState,
  part: SkeletonPart,
  { force }: MechanismOf<'forwardThrust'>,
): Controller {
  const { robot } = state;
  const mount = getItem(robot.links, part.firstBodyIndex);

  return () => {
    const facing = state.thrusterFacing ?? getFacing(part);
    const forceX = isTippedOver(robot) ? 0 : force * facing * state.throttle;
    applyForceAtPoint(robot.torso, { x: forceX, y: 0 }, getLinkOrigin(mount));
    state.forces.forwardThrustN += forceX;
  };
}
