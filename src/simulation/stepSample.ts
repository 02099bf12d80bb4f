import { getItem } from '@/domain/arrays';
import type { PlacementSlot } from '@/domain/slots';
import { getContactForce, type ContactForce } from '@/physics';

import { getLinkOrigin } from './assembly/link';
import { getTorsoTilt, isTippedOver, type CenterOfMass } from './assembly/measureRobot';
import type { AppliedForces, SimulationState } from './simulationState';

export type ContactSample = ContactForce & {
  /** The first skeleton body of the rigid body that touches the terrain. */
  bodyIndex: number;
  slot: PlacementSlot;
};

/** The measurements after one step, from which outcomes and effects are derived. */
export type StepSample = {
  torsoX: number;
  torsoTilt: number;
  isTippedOver: boolean;
  isAirborne: boolean;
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
      contacts.push({ ...force, bodyIndex, slot: getItem(robot.links, bodyIndex).slot });
    }
  }
  return contacts;
}

export function readStepSample(state: SimulationState): StepSample {
  const { robot, centerOfMass, windSpeedMps, forces } = state;
  return {
    torsoX: getLinkOrigin(getItem(robot.links, 0)).x,
    torsoTilt: getTorsoTilt(robot),
    isTippedOver: isTippedOver(robot),
    isAirborne: state.airborneStepCount > 0,
    centerOfMass,
    windSpeedMps,
    forces,
    contacts: readContacts(state),
  };
}
