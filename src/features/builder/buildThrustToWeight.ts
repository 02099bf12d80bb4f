import { findPlacedPart } from '@/domain/skeleton';
import type { PartPlacement } from '@/domain/slots';
import { computeThrustToWeight, type ThrustToWeight } from '@/domain/thrustToWeight';

/** Skips unknown parts, as the simulation does. */
export function computeBuildThrustToWeight(parts: readonly PartPlacement[]): ThrustToWeight {
  return computeThrustToWeight(
    parts.flatMap(({ slot }) => findPlacedPart(parts, slot)?.definition ?? []),
  );
}
