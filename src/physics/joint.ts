import { getWorldPoint, type Body } from './body';
import type { JointAxis, JointAxisDef } from './jointAxis';
import type { Vector } from './math';

export type JointDef = JointAxisDef & {
  readonly bodyA: Body;
  readonly bodyB: Body;
  /** World coordinates at creation, m. */
  readonly anchor: Vector;
};

/** What revolute and prismatic joints share: two locked coordinates and one free axis. */
export type Joint = {
  readonly bodyA: Body;
  readonly bodyB: Body;
  readonly axis: JointAxis;
  /** Target speed of bodyB relative to bodyA, rad/s or m/s. */
  motorSpeed: number;
  readonly localAnchorAX: number;
  readonly localAnchorAY: number;
  readonly localAnchorBX: number;
  readonly localAnchorBY: number;
  /** K⁻¹, the symmetric 2×2 effective mass of the locked coordinates. */
  mass11: number;
  mass12: number;
  mass22: number;
};

/** Returns the vector from bodyA's anchor to bodyB's anchor, m. */
export function getAnchorOffset(joint: Joint): Vector {
  const anchorA = getWorldPoint(joint.bodyA, { x: joint.localAnchorAX, y: joint.localAnchorAY });
  const anchorB = getWorldPoint(joint.bodyB, { x: joint.localAnchorBX, y: joint.localAnchorBY });
  return { x: anchorB.x - anchorA.x, y: anchorB.y - anchorA.y };
}
