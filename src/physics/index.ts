export type { AngularMotor } from './angularMotor';
export { applyForceAtPoint, getLocalPoint, getWorldPoint, type Body, type BodyDef } from './body';
export type { ColliderDef, Material } from './collider';
export {
  measureBodyPenetration,
  measureMaxJointGap,
  measureMaxPenetration,
} from './constraintError';
export { getContactForce, isTouchingTerrain, type ContactForce } from './contact';
export { updateIslandMotion } from './island';
export { clampValue, type Vector } from './math';
export { createBoxVertices } from './polygon';
export {
  getJointLinearSpeed,
  getJointTranslation,
  getPrismaticJointGap,
  type PrismaticJoint,
} from './prismaticJoint';
export { createRandomGenerator, generateRandomInteger } from './random';
export { getJointAngle, getJointAngularSpeed, type RevoluteJoint } from './revoluteJoint';
export { stepWorld } from './solver';
export { DEFAULT_SUB_STEP_COUNT } from './subStepCount';
export type { TerrainPolygonDef } from './terrain';
export { STEPS_PER_SECOND, TIME_STEP_S } from './timeStep';
export { acos, atan2, cos, sin } from './trigonometry';
export {
  addAngularMotor,
  addBody,
  addPrismaticJoint,
  addRevoluteJoint,
  createWorld,
  getMotorTorque,
  type World,
} from './world';
