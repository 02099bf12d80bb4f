import { EARTH_GRAVITY_MPS2 } from '@/domain/thrustToWeight';

export const GRAVITY_IDS = ['moon', 'earth', 'heavy'] as const;
export type GravityId = (typeof GRAVITY_IDS)[number];

/** `right` and `left` are the directions towards which the wind blows. */
export const WIND_IDS = ['calm', 'right', 'left'] as const;
export type WindId = (typeof WIND_IDS)[number];

export type Conditions = { gravityId: GravityId; windId: WindId };

export const DEFAULT_CONDITIONS: Conditions = { gravityId: 'earth', windId: 'calm' };

export const GRAVITIES_MPS2: Record<GravityId, number> = {
  moon: 1.62,
  earth: EARTH_GRAVITY_MPS2,
  heavy: 2 * EARTH_GRAVITY_MPS2,
};

export const WIND_SPEEDS_MPS: Record<WindId, number> = { calm: 0, right: 10, left: -10 };
