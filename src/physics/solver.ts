import { prepareAngularMotors, solveAngularMotors, warmStartAngularMotors } from './angularMotor';
import { clearForces, integratePositions, integrateVelocities } from './body';
import type { Contact } from './contact';
import { detectContacts } from './contactDetection';
import {
  accumulateContactImpulses,
  linearizeContacts,
  prepareContacts,
  solveContacts,
  updateRebounds,
  warmStartContacts,
} from './contactSolver';
import {
  linearizePrismaticJoints,
  preparePrismaticJoints,
  solvePrismaticJoints,
  warmStartPrismaticJoints,
} from './prismaticJoint';
import {
  linearizeRevoluteJoints,
  prepareRevoluteJoints,
  solveRevoluteJoints,
  warmStartRevoluteJoints,
} from './revoluteJoint';
import { CONTACT_SOFTNESS, JOINT_SOFTNESS, RELAX_SOFTNESS, type Softness } from './softness';
import { selectSubStepCount, TIME_STEP_S } from './timeStep';
import type { World } from './world';

/** Reads the motor commands, and rescales stored impulses so that they mean the same forces. */
function prepareConstraints(
  world: World,
  contacts: readonly Contact[],
  subStepCount: number,
): void {
  const subStepS = TIME_STEP_S / subStepCount;
  const subStepRatio = world.subStepCount / subStepCount;
  world.subStepCount = subStepCount;
  prepareAngularMotors(world.angularMotors, subStepRatio);
  prepareRevoluteJoints(world.revoluteJoints, subStepS, subStepRatio);
  preparePrismaticJoints(world.prismaticJoints, subStepS, subStepRatio);
  prepareContacts(contacts, subStepRatio);
}

/** Applies the previous sub-step's impulses as the initial estimate. */
function warmStartConstraints(world: World, contacts: readonly Contact[]): void {
  warmStartAngularMotors(world.angularMotors);
  warmStartRevoluteJoints(world.revoluteJoints);
  warmStartPrismaticJoints(world.prismaticJoints);
  warmStartContacts(contacts);
}

function solveJoints(world: World, subStepS: number, softness: Softness): void {
  solveAngularMotors(world.angularMotors, subStepS);
  solveRevoluteJoints(world.revoluteJoints, subStepS, softness);
  solvePrismaticJoints(world.prismaticJoints, subStepS, softness);
}

/** Advances `world` by TIME_STEP_S. */
export function stepWorld(world: World): void {
  const { bodies, gravity } = world;
  const contacts = detectContacts(bodies, world.terrain);
  let activeContacts = linearizeContacts(contacts, TIME_STEP_S / world.subStepCount);
  const subStepCount = selectSubStepCount(bodies, contacts, world.subStepCount);
  const subStepS = TIME_STEP_S / subStepCount;
  prepareConstraints(world, contacts, subStepCount);

  for (let subStepIndex = 0; subStepIndex < subStepCount; subStepIndex++) {
    integrateVelocities(bodies, gravity, subStepS);
    warmStartConstraints(world, activeContacts);
    solveJoints(world, subStepS, JOINT_SOFTNESS);
    solveContacts(activeContacts, subStepS, CONTACT_SOFTNESS);

    integratePositions(bodies, subStepS);
    linearizeRevoluteJoints(world.revoluteJoints);
    linearizePrismaticJoints(world.prismaticJoints);
    activeContacts = linearizeContacts(contacts, subStepS);
    updateRebounds(activeContacts, gravity, subStepS);

    solveJoints(world, subStepS, RELAX_SOFTNESS);
    solveContacts(activeContacts, subStepS, RELAX_SOFTNESS);
    accumulateContactImpulses(activeContacts);
  }
  clearForces(bodies);
}
