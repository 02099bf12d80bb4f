import { createAngularMotor, type AngularMotor, type AngularMotorDef } from './angularMotor';
import { createBody, type Body, type BodyDef } from './body';
import type { Contact } from './contact';
import { detectContacts } from './contactDetection';
import { updateContacts } from './contactUpdate';
import { createIsland, mergeIslands, type Island } from './island';
import type { Joint } from './joint';
import {
  createPrismaticJoint,
  type PrismaticJoint,
  type PrismaticJointDef,
} from './prismaticJoint';
import { createRevoluteJoint, type RevoluteJoint, type RevoluteJointDef } from './revoluteJoint';
import { DEFAULT_MAX_SUB_STEP_COUNT, DEFAULT_SUB_STEP_COUNT } from './subStepCount';
import { createTerrain, type Terrain, type TerrainPolygonDef } from './terrain';
import { TIME_STEP_S } from './timeStep';

type WorldDef = {
  readonly gravity: number;
  readonly terrain: readonly TerrainPolygonDef[];
};

export type World = {
  /** Acceleration along y, m/s²: −9.8 on Earth. */
  gravity: number;
  readonly terrain: Terrain;
  readonly bodies: Body[];
  readonly revoluteJoints: RevoluteJoint[];
  readonly prismaticJoints: PrismaticJoint[];
  readonly angularMotors: AngularMotor[];
  islands: Island[];
  /** The contacts that carry load or are about to. */
  readonly activeContacts: Contact[];
  /** How many sub-steps the last step took. */
  subStepCount: number;
  /** Raise this while light bodies carry a large force: a joint's gap is proportional to 1/count². */
  minSubStepCount: number;
  /** Bounds the cost of one step. It overrides `minSubStepCount`. */
  maxSubStepCount: number;
};

export function createWorld({ gravity, terrain }: WorldDef): World {
  return {
    gravity,
    terrain: createTerrain(terrain),
    bodies: [],
    revoluteJoints: [],
    prismaticJoints: [],
    angularMotors: [],
    islands: [],
    activeContacts: [],
    subStepCount: DEFAULT_SUB_STEP_COUNT,
    minSubStepCount: DEFAULT_SUB_STEP_COUNT,
    maxSubStepCount: DEFAULT_MAX_SUB_STEP_COUNT,
  };
}

export function addBody(world: World, def: BodyDef): Body {
  const body = createBody(def);
  world.bodies.push(body);
  world.islands.push(createIsland([body]));
  detectContacts(body, world.terrain, 0);
  updateContacts(world, 0, 0);
  return body;
}

export function addRevoluteJoint(world: World, def: RevoluteJointDef): RevoluteJoint {
  const joint = createRevoluteJoint(def);
  world.revoluteJoints.push(joint);
  world.islands = mergeIslands(world.islands, def.bodyA, def.bodyB);
  return joint;
}

export function addPrismaticJoint(world: World, def: PrismaticJointDef): PrismaticJoint {
  const joint = createPrismaticJoint(def);
  world.prismaticJoints.push(joint);
  world.islands = mergeIslands(world.islands, def.bodyA, def.bodyB);
  return joint;
}

export function addAngularMotor(world: World, def: AngularMotorDef): AngularMotor {
  const motor = createAngularMotor(def);
  world.angularMotors.push(motor);
  return motor;
}

/** The motor's torque on bodyB at the end of the last step: N·m, or N for a prismatic joint. */
export function getMotorTorque(world: World, joint: Joint): number {
  return (joint.axis.motorImpulse * world.subStepCount) / TIME_STEP_S;
}
