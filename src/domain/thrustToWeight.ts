import { sumBy } from './arrays';
import type { PartDef } from './partDef';

export const EARTH_GRAVITY_MPS2 = 9.8;

const MILLINEWTONS_PER_NEWTON = 1000;

/** Compares in integer millinewtons, so that rounding in a sum of masses cannot decide a tie. */
export function isThrustAboveWeight(thrustN: number, weightN: number): boolean {
  return (
    Math.round(thrustN * MILLINEWTONS_PER_NEWTON) > Math.round(weightN * MILLINEWTONS_PER_NEWTON)
  );
}

export type ThrustToWeight = { thrustN: number; weightN: number; canFly: boolean };

export function computeThrustToWeight(parts: readonly PartDef[]): ThrustToWeight {
  const thrustN = sumBy(parts, (part) => part.thrust);
  const weightN = sumBy(parts, (part) => part.mass) * EARTH_GRAVITY_MPS2;
  return { thrustN, weightN, canFly: isThrustAboveWeight(thrustN, weightN) };
}
