import type { SkeletonBody } from '@/domain/skeleton';
import type { PlacementSlot } from '@/domain/slots';
import {
  getWorldPoint,
  type Body,
  type PrismaticJoint,
  type RevoluteJoint,
  type Vector,
} from '@/physics';

/** A revolute joint with the torque limit that its part gives it, N·m. */
export type Motor = { joint: RevoluteJoint; ratedTorque: number };

/** A prismatic joint with the stiffness of its spring, N/m. */
type Slider = { joint: PrismaticJoint; stiffness: number };

/** A skeleton body in the physics world. Links joined by fixed joints share one `body`. */
export type Link = {
  skeletonBody: SkeletonBody;
  slot: PlacementSlot;
  body: Body;
  /** The link's pivot in the coordinates of `body`. */
  localOrigin: Vector;
  /** The link's world angle when `body.angle` is 0, as it is in the rest pose. */
  restAngleRad: number;
  /** Present for motor and wheel joints. */
  motor?: Motor;
  slider?: Slider;
};

export function getLinkOrigin(link: Link): Vector {
  return getWorldPoint(link.body, link.localOrigin);
}

export function getMotor({ motor, skeletonBody }: Link): Motor {
  if (motor === undefined) {
    throw new Error(`body "${skeletonBody.definition.name}" has no motor or wheel joint`);
  }
  return motor;
}

export function getSlider({ slider, skeletonBody }: Link): Slider {
  if (slider === undefined) {
    throw new Error(`body "${skeletonBody.definition.name}" has no slider joint`);
  }
  return slider;
}
