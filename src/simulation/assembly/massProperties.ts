import { getItem, sumBy } from '@/domain/arrays';
import type { Position, SkeletonCollider } from '@/domain/colliders';

/** `inertia` is about the center of mass (`x`, `y`). */
export type MassProperties = Position & { mass: number; inertia: number };

/** Combines rigid pieces by the parallel axis theorem. */
export function combineMassProperties(pieces: readonly MassProperties[]): MassProperties {
  const mass = sumBy(pieces, (piece) => piece.mass);
  const x = sumBy(pieces, (piece) => piece.mass * piece.x) / mass;
  const y = sumBy(pieces, (piece) => piece.mass * piece.y) / mass;
  const inertia = sumBy(
    pieces,
    (piece) => piece.inertia + piece.mass * getSquaredDistance(piece, { x, y }),
  );
  return { x, y, mass, inertia };
}

export function getSquaredDistance(a: Position, b: Position): number {
  return (a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y);
}

/** I = m (ab² + bc² + ca²) / 36 */
function measureTriangle(a: Position, b: Position, c: Position): MassProperties {
  const mass = ((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x)) / 2;
  const squaredSides =
    getSquaredDistance(a, b) + getSquaredDistance(b, c) + getSquaredDistance(c, a);
  return {
    x: (a.x + b.x + c.x) / 3,
    y: (a.y + b.y + c.y) / 3,
    mass,
    inertia: (mass * squaredSides) / 36,
  };
}

/** Splits `collider` into pieces with a density of 1 kg/m². */
function listUnitDensityPieces(collider: SkeletonCollider): MassProperties[] {
  if (collider.type === 'circle') {
    const squaredRadius = collider.radius * collider.radius;
    const mass = Math.PI * squaredRadius;
    return [{ ...collider.center, mass, inertia: (mass * squaredRadius) / 2 }];
  }
  const { vertices } = collider;
  return vertices
    .slice(2)
    .map((vertex, index) =>
      measureTriangle(getItem(vertices, 0), getItem(vertices, index + 1), vertex),
    );
}

/** Distributes `mass` uniformly over the area of `colliders`. */
export function computeMassProperties(
  colliders: readonly SkeletonCollider[],
  mass: number,
): MassProperties {
  const unitDensity = combineMassProperties(colliders.flatMap(listUnitDensityPieces));
  return { ...unitDensity, mass, inertia: (unitDensity.inertia * mass) / unitDensity.mass };
}
