import type { TerrainProfile } from './terrainProfile';

/** A robot starts at x = 0. Gravity and wind may change between steps. */
export type Environment = {
  readonly terrain: TerrainProfile;
  /** Positive downwards. */
  gravityMps2: number;
  /** Mean speed, positive to the right. Gusts vary about it. */
  windSpeedMps: number;
  /** The clearance above the ground that a flying robot holds. */
  readonly cruiseHeightM: number;
};
