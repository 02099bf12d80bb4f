import { getItem } from '@/domain/arrays';
import type { PlacementSlot } from '@/domain/slots';
import { getContactForce, getMotorTorque, type ContactForce } from '@/physics';

import { getLinkOrigin } from './assembly/link';
import { getTorsoTilt, isTippedOver, type CenterOfMass } from './assembly/measureRobot';
import type { AppliedForces, SimulationState } from './simulationState';

export type ContactSample = ContactForce & {
  /** The first skeleton body of the rigid body that touches the terrain. */
  bodyIndex: number;
  slot: PlacementSlot;
  /** Horizontal speed of the body's surface over the ground. */
  slipSpeedMps: number;
};

/** The measurements after one step, from which outcomes and effects are derived. */
export type StepSample = {
  torsoX: number;
  torsoTiltRad: number;
  isTippedOver: boolean;
  hasLostBalance: boolean;
  isAirborne: boolean;
  /** The legs' summed motor torque as a fraction of the most that they can give. */
  legMotorLoad: number;
  centerOfMass: CenterOfMass;
  windSpeedMps: number;
  forces: AppliedForces;
  contacts: ContactSample[];
};

function readContacts({ robot }: SimulationState): ContactSample[] {
  const contacts: ContactSample[] = [];
  for (const body of robot.bodies) {
    const force = getContactForce(body);
    if (force) {
      const bodyIndex = robot.links.findIndex((link) => link.body === body);
      const slipSpeedMps = body.velocityX - body.angularVelocity * (force.pointY - body.y);
      contacts.push({
        ...force,
        bodyIndex,
        slot: getItem(robot.links, bodyIndex).slot,
        slipSpeedMps,
      });
    }
  }
  return contacts;
}

function measureLegMotorLoad({ robot, world, legTorqueFactor }: SimulationState): number {
  let torque = 0;
  let maxTorque = 0;
  for (const { slot, motor } of robot.links) {
    if (slot === 'legs' && motor) {
      torque += Math.abs(getMotorTorque(world, motor.joint));
      maxTorque += motor.ratedTorque * legTorqueFactor;
    }
  }
  return maxTorque === 0 ? 0 : torque / maxTorque;
}

export function readStepSample(state: SimulationState): StepSample {
  const { robot, centerOfMass, windSpeedMps, forces } = state;
  return {
    torsoX: getLinkOrigin(getItem(robot.links, 0)).x,
    torsoTiltRad: getTorsoTilt(robot),
    isTippedOver: isTippedOver(robot),
    hasLostBalance: state.hasLostBalance,
    isAirborne: state.airborneStepCount > 0,
    legMotorLoad: measureLegMotorLoad(state),
    centerOfMass,
    windSpeedMps,
    forces,
    contacts: readContacts(state),
  };
}
