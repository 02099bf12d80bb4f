import type { Body } from './body';
import type { Collider, ColliderVertex } from './collider';
import type { Vector } from './math';
import type { TerrainEdge } from './terrainEdge';
import { TIME_STEP_S } from './timeStep';

/** A body this close to terrain counts as touching it. */
export const TOUCH_DISTANCE_M = 0.005;

/** A body feature and a terrain feature that touch or may soon touch. */
export type Contact = {
  readonly body: Body;
  readonly collider: Collider;
  readonly edge: TerrainEdge;
  /** The vertex that meets `edge`; undefined when the collider meets the edge's start corner. */
  readonly vertex: ColliderVertex | undefined;
  readonly friction: number;
  readonly restitution: number;
  /** m; negative when penetrating, and Infinity while the features do not face each other. */
  separation: number;
  /** Unit normal out of the terrain. The tangent is this turned 90° counter-clockwise. */
  directionX: number;
  directionY: number;
  /** Moment arms about the centre of mass: r × normal and r × tangent, m. */
  normalArm: number;
  tangentArm: number;
  /** Impulses of the current sub-step, N·s. */
  normalImpulse: number;
  tangentImpulse: number;
  /** Impulses summed over the step, N·s. */
  totalNormalImpulse: number;
  totalTangentImpulse: number;
  /** Closing speed while the contact carries no load, m/s; 0 once it does. */
  approachSpeed: number;
};

/** Mean force of the terrain on a body over the last step (N), and its centre of pressure (m). */
export type ContactForce = {
  readonly forceX: number;
  readonly forceY: number;
  readonly pointX: number;
  readonly pointY: number;
};

export function createContact(
  body: Body,
  collider: Collider,
  edge: TerrainEdge,
  vertex: ColliderVertex | undefined,
): Contact {
  return {
    body,
    normalImpulse: 0,
    tangentImpulse: 0,
    separation: Infinity,
    directionX: edge.normalX,
    directionY: edge.normalY,
    normalArm: 0,
    tangentArm: 0,
    collider,
    edge,
    vertex,
    // The geometric mean is exactly 0 when either surface is frictionless.
    friction: Math.sqrt(collider.friction * edge.friction),
    restitution: Math.max(collider.restitution, edge.restitution),
    totalNormalImpulse: 0,
    totalTangentImpulse: 0,
    approachSpeed: 0,
  };
}

export function getContactPoint(contact: Contact): Vector {
  const { body, directionX, directionY, normalArm, tangentArm } = contact;
  // r = tangentArm × normal − normalArm × tangent
  return {
    x: body.x + tangentArm * directionX + normalArm * directionY,
    y: body.y + tangentArm * directionY - normalArm * directionX,
  };
}

/** Whether `body` is within TOUCH_DISTANCE_M of terrain. */
export function isTouchingTerrain(body: Body): boolean {
  for (const contact of body.contacts) {
    if (contact.separation <= TOUCH_DISTANCE_M) return true;
  }
  return false;
}

/** Returns undefined when the terrain did not push on `body` during the last step. */
export function getContactForce(body: Body): ContactForce | undefined {
  let impulseX = 0;
  let impulseY = 0;
  let weightedX = 0;
  let weightedY = 0;
  let weight = 0;
  for (const contact of body.contacts) {
    const { directionX, directionY, totalNormalImpulse, totalTangentImpulse } = contact;
    if (totalNormalImpulse <= 0) continue;
    const point = getContactPoint(contact);
    impulseX += totalNormalImpulse * directionX - totalTangentImpulse * directionY;
    impulseY += totalNormalImpulse * directionY + totalTangentImpulse * directionX;
    weightedX += totalNormalImpulse * point.x;
    weightedY += totalNormalImpulse * point.y;
    weight += totalNormalImpulse;
  }
  if (weight === 0) return undefined;
  return {
    forceX: impulseX / TIME_STEP_S,
    forceY: impulseY / TIME_STEP_S,
    pointX: weightedX / weight,
    pointY: weightedY / weight,
  };
}
