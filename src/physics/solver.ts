import { prepareAngularMotors, solveAngularMotors, warmStartAngularMotors } from './angularMotor';
import { clearForces, integratePositions, integrateVelocities } from './body';
import {
  accumulateContactImpulses,
  prepareContacts,
  solveContacts,
  warmStartContacts,
} from './contactSolver';
import { updateContacts } from './contactUpdate';
import {
  linearizePrismaticJoints,
  preparePrismaticJoints,
  solvePrismaticJoints,
  warmStartPrismaticJoints,
} from './prismaticJoint';
import { applyRestitution } from './restitution';
import {
  linearizeRevoluteJoints,
  prepareRevoluteJoints,
  solveRevoluteJoints,
  warmStartRevoluteJoints,
} from './revoluteJoint';
import { CONTACT_SOFTNESS, JOINT_SOFTNESS, RELAX_SOFTNESS, type Softness } from './softness';
import { selectSubStepCount } from './subStepCount';
import { TIME_STEP_S } from './timeStep';
import type { World } from './world';

/** Reads the motor commands, and rescales stored impulses so that they mean the same forces. */
function prepareConstraints(world: World, subStepCount: number): void {
  const subStepS = TIME_STEP_S / subStepCount;
  const subStepRatio = world.subStepCount / subStepCount;
  world.subStepCount = subStepCount;
  prepareAngularMotors(world.angularMotors, subStepRatio);
  prepareRevoluteJoints(world.revoluteJoints, subStepS, subStepRatio);
  preparePrismaticJoints(world.prismaticJoints, subStepS, subStepRatio);
  prepareContacts(world.bodies, subStepRatio);
}

/** Applies the previous sub-step's impulses as the initial estimate. */
function warmStartConstraints(world: World): void {
  if (world.angularMotors.length > 0) warmStartAngularMotors(world.angularMotors);
  warmStartRevoluteJoints(world.revoluteJoints);
  if (world.prismaticJoints.length > 0) warmStartPrismaticJoints(world.prismaticJoints);
  warmStartContacts(world.activeContacts);
}

function solveJoints(world: World, subStepS: number, softness: Softness): void {
  if (world.angularMotors.length > 0) solveAngularMotors(world.angularMotors, subStepS);
  solveRevoluteJoints(world.revoluteJoints, subStepS, softness);
  if (world.prismaticJoints.length > 0) {
    solvePrismaticJoints(world.prismaticJoints, subStepS, softness);
  }
}

/** Caches every constraint's Jacobian and position error at the current pose. */
function linearizeConstraints(world: World, subStepS: number, lookaheadS: number): void {
  linearizeRevoluteJoints(world.revoluteJoints);
  if (world.prismaticJoints.length > 0) linearizePrismaticJoints(world.prismaticJoints);
  updateContacts(world, subStepS, lookaheadS);
}

/** Advances `world` by TIME_STEP_S. */
export function stepWorld(world: World): void {
  const { bodies, islands, activeContacts } = world;
  const subStepCount = selectSubStepCount(world);
  const subStepS = TIME_STEP_S / subStepCount;
  prepareConstraints(world, subStepCount);

  for (let subStepIndex = 0; subStepIndex < subStepCount; subStepIndex++) {
    integrateVelocities(bodies, world.gravity, subStepS);
    warmStartConstraints(world);
    solveJoints(world, subStepS, JOINT_SOFTNESS);
    solveContacts(activeContacts, subStepS, CONTACT_SOFTNESS);

    integratePositions(bodies, subStepS);
    // The last sub-step looks a whole step ahead, for the next call of selectSubStepCount.
    const lookaheadS = subStepIndex === subStepCount - 1 ? TIME_STEP_S : subStepS;
    linearizeConstraints(world, subStepS, lookaheadS);
    applyRestitution(islands, activeContacts, subStepS);

    solveJoints(world, subStepS, RELAX_SOFTNESS);
    solveContacts(activeContacts, subStepS, RELAX_SOFTNESS);
    accumulateContactImpulses(activeContacts);
  }
  clearForces(bodies);
}
