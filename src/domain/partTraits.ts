import type { PartDef } from './partDef';
import type { PartSlot } from './slots';
import { computeThrustToWeight } from './thrustToWeight';

export type PartTrait = 'walks' | 'runs' | 'hops' | 'lifts' | 'heavy';

const TRAITS_BY_GAIT: Record<PartDef['gait'], PartTrait[]> = {
  none: [],
  walk: ['walks'],
  run: ['runs'],
  hop: ['hops'],
  fly: [],
};

/** Roughly the heaviest quarter of each slot. */
const MIN_HEAVY_MASS_KG: Record<PartSlot, number> = {
  head: 3.5,
  torso: 7,
  arm: 1.8,
  legs: 6.2,
  back: 3,
  extra: 1.2,
};

/** A part lifts when its thrust exceeds its own weight; such a part never counts as heavy. */
export function listPartTraits(part: PartDef): PartTrait[] {
  const gaitTraits = TRAITS_BY_GAIT[part.gait];
  if (computeThrustToWeight([part]).canFly) {
    return [...gaitTraits, 'lifts'];
  }
  return part.mass >= MIN_HEAVY_MASS_KG[part.slot] ? [...gaitTraits, 'heavy'] : gaitTraits;
}
