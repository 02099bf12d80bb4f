import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { convertAngleRange } from '@/domain/skeleton';
import { addPrismaticJoint, addRevoluteJoint, cos, sin, type World } from '@/physics';

import { getLinkOrigin, type Link } from './link';

/**
 * Joins `link` to `parent` and returns the joint's actuator, if it has one. `pivotInertia` (kg·m²)
 * is the inertia of `link` and its descendants about the joint.
 */
export function addLinkJoint(
  world: World,
  parent: Link,
  link: Link,
  pivotInertia: number,
): Pick<Link, 'motor' | 'slider'> {
  const { definition, isMirrored } = link.skeletonBody;
  const jointDef = definition.joint;
  const connection = { bodyA: parent.body, bodyB: link.body, anchor: getLinkOrigin(link) };

  switch (jointDef.type) {
    case 'fixed':
      return {};
    case 'wheel': {
      const joint = addRevoluteJoint(world, connection);
      return { motor: { joint, ratedTorque: jointDef.maxTorque } };
    }
    case 'motor': {
      const joint = addRevoluteJoint(world, {
        ...connection,
        limits: convertAngleRange(jointDef.range, isMirrored),
        maxMotorTorque: jointDef.maxTorque,
      });
      return { motor: { joint, ratedTorque: jointDef.maxTorque } };
    }
    case 'spring': {
      // k = I ω², c = 2 ζ I ω
      const angularFrequency = 2 * Math.PI * jointDef.frequency;
      addRevoluteJoint(world, {
        ...connection,
        limits: convertAngleRange(jointDef.range, isMirrored),
        spring: {
          stiffness: pivotInertia * angularFrequency * angularFrequency,
          damping: 2 * jointDef.dampingRatio * pivotInertia * angularFrequency,
        },
      });
      return {};
    }
    case 'slider': {
      const joint = addPrismaticJoint(world, {
        ...connection,
        axis: { x: -sin(parent.restAngleRad), y: cos(parent.restAngleRad) },
        limits: { lower: 0, upper: jointDef.travel / CENTIMETERS_PER_METER },
        spring: { stiffness: jointDef.stiffness, damping: jointDef.damping },
      });
      return { slider: { joint, stiffness: jointDef.stiffness } };
    }
  }
}
