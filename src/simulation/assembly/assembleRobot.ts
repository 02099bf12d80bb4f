import { getItem, sumBy } from '@/domain/arrays';
import { getBodyIndex, type Skeleton, type SkeletonPart } from '@/domain/skeleton';
import { addBody, getLocalPoint, type Body, type World } from '@/physics';

import { addLinkJoint } from './addLinkJoint';
import type { Link } from './link';
import { combineMassProperties, getSquaredDistance } from './massProperties';
import { computeRestPose, transformCollider, type RestingBody } from './restPose';

export type RobotAssembly = {
  skeleton: Skeleton;
  /** One link for each entry of `skeleton.bodies`. */
  links: Link[];
  bodies: readonly Body[];
  /** The bodies of the head, arms, back and extras that move relative to the torso. */
  upperBodies: readonly Body[];
  torso: Body;
  massKg: number;
};

/** Small links overshoot their joint limits with less inertia than this. */
const MIN_INERTIA_KG_M2 = 0.03;

/** Returns the body at `rootIndex` and the descendants that are reached through `isIncluded`. */
function listSubtree(
  restPose: readonly RestingBody[],
  rootIndex: number,
  isIncluded: (body: RestingBody) => boolean,
): RestingBody[] {
  const indices = new Set([rootIndex]);
  restPose.forEach((body, index) => {
    if (indices.has(body.skeletonBody.parentIndex) && isIncluded(body)) {
      indices.add(index);
    }
  });
  return restPose.filter((_, index) => indices.has(index));
}

function hasFixedJoint(body: RestingBody): boolean {
  return body.skeletonBody.definition.joint.type === 'fixed';
}

function addRigidBody(world: World, pieces: readonly RestingBody[]): Body {
  const { x, y, mass, inertia } = combineMassProperties(
    pieces.map((piece) => piece.massProperties),
  );
  const colliders = pieces.flatMap(({ colliders: worldColliders, skeletonBody }) =>
    worldColliders.map((collider) => ({
      ...transformCollider(collider, { x: -x, y: -y }, 0),
      friction: skeletonBody.definition.friction,
      restitution: skeletonBody.definition.restitution,
    })),
  );
  const boundedInertia = Math.max(inertia, MIN_INERTIA_KG_M2);
  return addBody(world, { x, y, angle: 0, mass, inertia: boundedInertia, colliders });
}

function computePivotInertia(restPose: readonly RestingBody[], index: number): number {
  const subtree = combineMassProperties(
    listSubtree(restPose, index, () => true).map((body) => body.massProperties),
  );
  const squaredArm = getSquaredDistance(subtree, getItem(restPose, index).origin);
  return Math.max(subtree.inertia, MIN_INERTIA_KG_M2) + subtree.mass * squaredArm;
}

/** Adds a robot to an empty `world`, at rest on the height `groundY`. */
export function assembleRobot(world: World, skeleton: Skeleton, groundY: number): RobotAssembly {
  const restPose = computeRestPose(skeleton, groundY);
  const links: Link[] = [];
  restPose.forEach((restingBody, index) => {
    const { skeletonBody, origin, angle } = restingBody;
    const parent = links[skeletonBody.parentIndex];
    const body =
      parent && hasFixedJoint(restingBody)
        ? parent.body
        : addRigidBody(world, listSubtree(restPose, index, hasFixedJoint));
    const { slot } = getItem(skeleton.parts, skeletonBody.partIndex);
    const localOrigin = getLocalPoint(body, origin);
    const link = { skeletonBody, slot, body, localOrigin, restAngleRad: angle };
    const actuator =
      parent && addLinkJoint(world, parent, link, computePivotInertia(restPose, index));
    links.push({ ...link, ...actuator });
  });
  const torso = getItem(links, 0).body;
  const legBodies = links.filter((link) => link.slot === 'legs').map((link) => link.body);
  return {
    skeleton,
    links,
    bodies: world.bodies,
    upperBodies: world.bodies.filter((body) => body !== torso && !legBodies.includes(body)),
    torso,
    massKg: sumBy(skeleton.parts, (part) => part.definition.mass),
  };
}

export function getLink(robot: RobotAssembly, part: SkeletonPart, bodyName: string): Link {
  return getItem(robot.links, getBodyIndex(part, bodyName));
}
