import { getItem } from '@/domain/arrays';
import { listSupportPoints } from '@/domain/colliders';
import { getJointAngularSpeed } from '@/physics';

import { getMotor, type Motor } from '../assembly/link';
import { getFacing } from '../capabilities';
import type { Controller, SimulationState } from '../simulationState';
import { getTorqueFactor } from './servo';

/** `ratedSpeedMps` is 0 for a wheel of a part without a `rolling` mechanism. */
type Wheel = Motor & { radiusM: number; ratedSpeedMps: number };

/** Total resistance of wheels that turn faster than they are driven, N per m/s of excess speed. */
const COASTING_DAMPING = 7;
/** Drive torque fades to 0 over this last part of the target speed, as an electric motor's does. */
const TORQUE_FADE_SPEED_MPS = 0.15;

function listWheels({ robot }: SimulationState): Wheel[] {
  return robot.links
    .filter((link) => link.skeletonBody.definition.joint.type === 'wheel')
    .map((link) => {
      const part = getItem(robot.skeleton.parts, link.skeletonBody.partIndex);
      const rolling = part.definition.mechanisms.find((mechanism) => mechanism.type === 'rolling');
      const supportPoints = link.skeletonBody.colliders.flatMap(listSupportPoints);
      return {
        ...getMotor(link),
        radiusM: Math.max(...supportPoints.map((point) => point.radiusM)),
        ratedSpeedMps: getFacing(part) * (rolling?.speed ?? 0),
      };
    });
}

/** A wheel coasts above its target speed, so a sail or a propeller adds to that speed. */
export function createWheelController(state: SimulationState): Controller {
  const wheels = listWheels(state);

  return () => {
    for (const { joint, ratedTorque, radiusM, ratedSpeedMps } of wheels) {
      const targetSpeedMps = ratedSpeedMps * state.throttle * state.legSpeedFactor;
      const speedErrorMps = targetSpeedMps + getJointAngularSpeed(joint) * radiusM;
      const fullTorqueNm = ratedTorque * getTorqueFactor(state, 'legs');
      const isBraking = state.input.direction === 0;
      const isDriving = speedErrorMps * targetSpeedMps > 0;

      joint.motorSpeed = -targetSpeedMps / radiusM;
      if (isBraking) {
        joint.maxMotorTorque = fullTorqueNm;
      } else if (isDriving) {
        const torqueFraction = Math.min(1, Math.abs(speedErrorMps) / TORQUE_FADE_SPEED_MPS);
        joint.maxMotorTorque = torqueFraction * fullTorqueNm;
      } else {
        const coastingForceN = (COASTING_DAMPING * Math.abs(speedErrorMps)) / wheels.length;
        joint.maxMotorTorque = coastingForceN * radiusM;
      }
    }
  };
}
