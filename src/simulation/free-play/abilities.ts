import { sumBy } from '@/domain/arrays';
import type { MechanismType } from '@/domain/mechanisms';
import type { Skeleton, SkeletonPart } from '@/domain/skeleton';
import { isThrustAboveWeight } from '@/domain/thrustToWeight';

import { listMechanisms } from '../capabilities';

/** What the lift command does. */
export type LiftAction = 'fly' | 'jump' | 'wiggle';

/** What moves the robot along the ground. */
type Propulsion = 'powered' | 'sail' | 'none';

const JUMPING_MECHANISMS: MechanismType[] = ['stepping', 'leaping', 'springHop'];
const DRIVING_MECHANISMS: MechanismType[] = [...JUMPING_MECHANISMS, 'rolling', 'pressureWave'];

export function findLegs(skeleton: Skeleton): SkeletonPart | undefined {
  return skeleton.parts.find(({ slot }) => slot === 'legs');
}

export function hasLegMechanism(skeleton: Skeleton, types: readonly MechanismType[]): boolean {
  const mechanisms = findLegs(skeleton)?.definition.mechanisms ?? [];
  return mechanisms.some(({ type }) => types.includes(type));
}

export function getLiftAction(skeleton: Skeleton, gravityMps2: number): LiftAction {
  const thrustN = sumBy(skeleton.parts, ({ definition }) => definition.thrust);
  const massKg = sumBy(skeleton.parts, ({ definition }) => definition.mass);
  if (isThrustAboveWeight(thrustN, massKg * gravityMps2)) {
    return 'fly';
  }
  return hasLegMechanism(skeleton, JUMPING_MECHANISMS) ? 'jump' : 'wiggle';
}

export function getPropulsion(skeleton: Skeleton): Propulsion {
  if (findLegs(skeleton) === undefined) {
    return 'none';
  }
  const hasThruster = listMechanisms(skeleton, 'forwardThrust').length > 0;
  return hasThruster || hasLegMechanism(skeleton, DRIVING_MECHANISMS) ? 'powered' : 'sail';
}
