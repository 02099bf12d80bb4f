import type { ArenaId } from '@/domain/records';
import { EARTH_GRAVITY_MPS2 } from '@/domain/thrustToWeight';

import type { Environment } from './environment';
import { buildTerrainProfile, type TerrainSection } from './terrainProfile';

export type Arena = {
  environment: Environment;
  /** Position of the flag in meters. */
  finishX: number;
  /** True when only a robot that flew can reach the flag. */
  isFlightRequired: boolean;
};

const COURSE_START_X = -8;
const RUN_OUT_LENGTH_M = 24;

function createEnvironment(
  obstacleStartX: number,
  sections: readonly TerrainSection[],
): Environment {
  const approach = { lengthM: obstacleStartX - COURSE_START_X };
  return {
    terrain: buildTerrainProfile(COURSE_START_X, [approach, ...sections]),
    gravityMps2: EARTH_GRAVITY_MPS2,
    windSpeedMps: 3,
    cruiseHeightM: 1,
  };
}

const STAIR: TerrainSection = { lengthM: 0.4375, stepM: 0.08 };
const GAP_DEPTH_M = 0.6;

export const ARENAS: Record<ArenaId, Arena> = {
  flat: {
    environment: createEnvironment(RUN_OUT_LENGTH_M, []),
    finishX: 5,
    isFlightRequired: false,
  },
  stairs: {
    environment: createEnvironment(0.875, [
      STAIR,
      STAIR,
      STAIR,
      { ...STAIR, lengthM: RUN_OUT_LENGTH_M },
    ]),
    finishX: 2.75,
    isFlightRequired: false,
  },
  gap: {
    environment: createEnvironment(1.25, [
      { lengthM: 0.625, stepM: -GAP_DEPTH_M, isGap: true },
      { lengthM: RUN_OUT_LENGTH_M, stepM: GAP_DEPTH_M },
    ]),
    finishX: 2.75,
    isFlightRequired: false,
  },
  ramp: {
    environment: createEnvironment(0.75, [
      { lengthM: 1.75, riseM: 0.5 },
      { lengthM: RUN_OUT_LENGTH_M },
    ]),
    finishX: 2.75,
    isFlightRequired: false,
  },
  sky: {
    environment: { ...createEnvironment(RUN_OUT_LENGTH_M, []), windSpeedMps: 4, cruiseHeightM: 2 },
    finishX: 6,
    isFlightRequired: true,
  },
};
