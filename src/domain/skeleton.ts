import { getItem, sumBy } from './arrays';
import { convertCollider, convertPoint, type Position, type SkeletonCollider } from './colliders';
import { RADIANS_PER_DEGREE } from './math';
import { findPart } from './partCatalog';
import type { PartBody, PartDef } from './partDef';
import { PLACEHOLDER_TORSO } from './placeholderTorso';
import { MATCHING_SLOTS, PLACEMENT_SLOTS, type PartPlacement, type PlacementSlot } from './slots';

// A skeleton uses meters, y up and counterclockwise radians.

export type SkeletonBody = {
  definition: PartBody;
  /** Index into `Skeleton.parts`. */
  partIndex: number;
  /** Index of an earlier body, or `NO_PARENT`. */
  parentIndex: number;
  /** The body's origin and pivot, in its parent's coordinates. */
  offset: Position;
  /** Relative to the parent. */
  restAngleRad: number;
  isMirrored: boolean;
  massKg: number;
  colliders: SkeletonCollider[];
};

export type SkeletonPart = {
  definition: PartDef;
  slot: PlacementSlot;
  isFlipped: boolean;
  /** The part's bodies are consecutive in `Skeleton.bodies`, in definition order. */
  firstBodyIndex: number;
};

export type Socket = { bodyIndex: number; offset: Position };

export type Skeleton = {
  parts: SkeletonPart[];
  /** Parents precede their children. In a robot, body 0 is the torso. */
  bodies: SkeletonBody[];
  sockets: Partial<Record<PlacementSlot, Socket>>;
};

export const NO_PARENT = -1;

const ROOT_SOCKET: Socket = { bodyIndex: NO_PARENT, offset: { x: 0, y: 0 } };

/** Keeps each arm on its own side of a mirrored torso. */
const MIRRORED_SLOTS: Partial<Record<PlacementSlot, PlacementSlot>> = {
  armL: 'armR',
  armR: 'armL',
};

/** Converts an angle of a part definition (clockwise degrees) to counterclockwise radians. */
export function convertAngle(angleDeg: number, isMirrored: boolean): number {
  return (isMirrored ? angleDeg : -angleDeg) * RADIANS_PER_DEGREE;
}

/** Returns the limits of a joint about its rest angle, as counterclockwise radians. */
export function convertAngleRange(rangeDeg: readonly [number, number], isMirrored: boolean) {
  const limitsRad = rangeDeg.map((limitDeg) => convertAngle(limitDeg, isMirrored));
  return { lower: Math.min(...limitsRad), upper: Math.max(...limitsRad) };
}

export function getBodyIndex(part: SkeletonPart, bodyName: string): number {
  const index = part.definition.bodies.findIndex((body) => body.name === bodyName);
  if (index === -1) {
    throw new Error(`part "${part.definition.id}" has no body "${bodyName}"`);
  }
  return part.firstBodyIndex + index;
}

export function getSocket(skeleton: Skeleton, slot: PlacementSlot): Socket {
  const socket = skeleton.sockets[slot];
  if (socket === undefined) {
    throw new Error(`skeleton has no socket for slot "${slot}"`);
  }
  return socket;
}

function addSockets(skeleton: Skeleton, bodyIndex: number): void {
  const { definition, isMirrored } = getItem(skeleton.bodies, bodyIndex);
  for (const slot of PLACEMENT_SLOTS) {
    const point = definition.sockets[isMirrored ? (MIRRORED_SLOTS[slot] ?? slot) : slot];
    if (point) {
      skeleton.sockets[slot] = { bodyIndex, offset: convertPoint(point, isMirrored) };
    }
  }
}

function attachPart(
  skeleton: Skeleton,
  placedPart: Omit<SkeletonPart, 'firstBodyIndex'>,
  socket: Socket,
): void {
  const part = { ...placedPart, firstBodyIndex: skeleton.bodies.length };
  const partIndex = skeleton.parts.push(part) - 1;
  const totalMassShare = sumBy(part.definition.bodies, (body) => body.massShare);
  // Arms are drawn for the right-hand socket.
  const socketMount = { ...socket, isMirrored: part.isFlipped !== (part.slot === 'armL') };

  const getBodyMount = (bodyName: string) => {
    const bodyIndex = getBodyIndex(part, bodyName);
    const { isMirrored } = getItem(skeleton.bodies, bodyIndex);
    return { bodyIndex, offset: { x: 0, y: 0 }, isMirrored };
  };

  for (const definition of part.definition.bodies) {
    const mount = definition.parent === undefined ? socketMount : getBodyMount(definition.parent);
    const isMirrored = mount.isMirrored !== definition.mirrored;
    const position = convertPoint(definition.position, isMirrored);
    skeleton.bodies.push({
      definition,
      partIndex,
      parentIndex: mount.bodyIndex,
      offset: { x: mount.offset.x + position.x, y: mount.offset.y + position.y },
      restAngleRad: convertAngle(definition.angle, isMirrored),
      isMirrored,
      massKg: (part.definition.mass * definition.massShare) / totalMassShare,
      colliders: definition.colliders.map((collider) => convertCollider(collider, isMirrored)),
    });
    addSockets(skeleton, skeleton.bodies.length - 1);
  }
}

/** Returns undefined for an empty slot, an unknown `partId` or a part that does not fit `slot`. */
export function findPlacedPart(placements: readonly PartPlacement[], slot: PlacementSlot) {
  const placement = placements.find((candidate) => candidate.slot === slot);
  const definition = placement && findPart(placement.partId);
  return definition && MATCHING_SLOTS[definition.slot].includes(slot)
    ? { definition, slot, isFlipped: placement.flipped }
    : undefined;
}

/** The result has a socket for every slot and does not depend on the order of `placements`. */
export function buildSkeleton(placements: readonly PartPlacement[]): Skeleton {
  const skeleton: Skeleton = {
    parts: [],
    bodies: [],
    sockets: { torso: { bodyIndex: 0, offset: { x: 0, y: 0 } } },
  };
  const placeholder = { definition: PLACEHOLDER_TORSO, slot: 'torso', isFlipped: false } as const;
  attachPart(skeleton, findPlacedPart(placements, 'torso') ?? placeholder, ROOT_SOCKET);
  // A head replaces this socket with its own.
  skeleton.sockets.extra1 = getSocket(skeleton, 'head');

  for (const slot of PLACEMENT_SLOTS) {
    const placedPart = findPlacedPart(placements, slot);
    if (placedPart && slot !== 'torso') {
      attachPart(skeleton, placedPart, getSocket(skeleton, slot));
    }
  }
  return skeleton;
}

/** Builds the skeleton of one part, with its mount point at the origin. */
export function buildPartSkeleton(
  definition: PartDef,
  slot: PlacementSlot = MATCHING_SLOTS[definition.slot][0],
  isFlipped = false,
): Skeleton {
  const skeleton: Skeleton = { parts: [], bodies: [], sockets: {} };
  attachPart(skeleton, { definition, slot, isFlipped }, ROOT_SOCKET);
  return skeleton;
}
