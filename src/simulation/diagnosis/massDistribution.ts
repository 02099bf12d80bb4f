import { sumBy } from '@/domain/arrays';
import type { Skeleton } from '@/domain/skeleton';
import type { PlacementSlot } from '@/domain/slots';

import { combineMassProperties, type MassProperties } from '../assembly/massProperties';
import { computeRestPose } from '../assembly/restPose';

/** x is measured from the torso's center and y from the ground, in the rest pose. */
export type PartMass = MassProperties & { slot: PlacementSlot };

/** Returns the mass and center of mass of each part that the legs carry. */
export function listCarriedMasses(skeleton: Skeleton): PartMass[] {
  const restPose = computeRestPose(skeleton, 0);
  return skeleton.parts
    .map(({ slot }, partIndex) => {
      const bodies = restPose.filter((body) => body.skeletonBody.partIndex === partIndex);
      return { ...combineMassProperties(bodies.map((body) => body.massProperties)), slot };
    })
    .filter(({ slot }) => slot !== 'legs');
}

export function computeMassOffsetX(masses: readonly PartMass[]): number {
  return sumBy(masses, ({ mass, x }) => mass * x) / sumBy(masses, ({ mass }) => mass);
}
