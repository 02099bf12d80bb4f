import { listSupportPoints } from '@/domain/colliders';
import { getJointAngularSpeed } from '@/physics';

import { getItem } from '@/domain/arrays';
import { getMotor } from '../assembly/link';
import { getFacing } from '../capabilities';
import type { Controller, SimulationState } from '../simulationState';

/** Total resistance of wheels that turn faster than they are driven, N per m/s of excess speed. */
const COASTING_DAMPING = 7;

/**
 * Drives the wheels of a part with a `rolling` mechanism, and lets other wheels coast. A driven
 * wheel coasts above its set speed, so a sail or a propeller adds to that speed.
 */
export function createWheelController(state: SimulationState): Controller {
  const { links, skeleton } = state.robot;
  const wheels = links
    .filter((link) => link.skeletonBody.definition.joint.type === 'wheel')
    .map((link) => {
      const part = getItem(skeleton.parts, link.skeletonBody.partIndex);
      const rolling = part.definition.mechanisms.find((mechanism) => mechanism.type === 'rolling');
      const supportPoints = link.skeletonBody.colliders.flatMap(listSupportPoints);
      return {
        ...getMotor(link),
        radiusM: Math.max(...supportPoints.map((point) => point.radiusM)),
        ratedSpeedMps: getFacing(part) * (rolling?.speed ?? 0),
      };
    });

  return () => {
    for (const { joint, ratedTorque, radiusM, ratedSpeedMps } of wheels) {
      const targetSpeedMps = ratedSpeedMps * state.throttle * state.legSpeedFactor;
      const excessSpeedMps = -getJointAngularSpeed(joint) * radiusM - targetSpeedMps;
      const isBraking = state.input.direction === 0;
      const isCoasting = !isBraking && excessSpeedMps * targetSpeedMps >= 0;
      const coastingForceN = (COASTING_DAMPING * Math.abs(excessSpeedMps)) / wheels.length;
      joint.motorSpeed = -targetSpeedMps / radiusM;
      joint.maxMotorTorque = isCoasting
        ? coastingForceN * radiusM
        : ratedTorque * state.legTorqueFactor * (isBraking ? 1 : getTorqueFraction(excessSpeedMps));
    }
  };
}

/** The drive torque fades to 0 over this last part of the set speed, as an electric motor's does. */
const TORQUE_FADE_SPEED_MPS = 0.15;

function getTorqueFraction(excessSpeedMps: number): number {
  return Math.min(1, Math.abs(excessSpeedMps) / TORQUE_FADE_SPEED_MPS);
}
