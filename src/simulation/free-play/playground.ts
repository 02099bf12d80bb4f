import { getItem, sumBy } from '@/domain/arrays';

import { buildTerrainProfile, type TerrainSection } from '../environment/terrainProfile';

export type ZoneId = 'lawn' | 'hill' | 'ice' | 'fan' | 'trampoline' | 'steps';

/** A stretch of the playground, in meters. */
type Zone = { id: ZoneId; startX: number; endX: number };

type ZoneDef = { id: ZoneId; sections: TerrainSection[] };

export const TRAMPOLINE_RESTITUTION = 0.6;
/** Contact friction is the geometric mean of both surfaces: about 0.05 under a rubber sole. */
const ICE_FRICTION = 0.003;
const STEP_HEIGHT_M = 0.06;
const STEP_LENGTH_M = 0.45;
const HILL_SECTION_LENGTH_M = 0.25;
const HILL_ASCENT_SLOPES = [0.07, 0.16, 0.23, 0.26, 0.26, 0.23, 0.15, 0.05];

const HILL: ZoneDef = {
  id: 'hill',
  sections: [...HILL_ASCENT_SLOPES, ...HILL_ASCENT_SLOPES.map((slope) => -slope).reverse()].map(
    (slope) => ({ lengthM: HILL_SECTION_LENGTH_M, riseM: slope * HILL_SECTION_LENGTH_M }),
  ),
};

const STEP_UP: TerrainSection = { lengthM: STEP_LENGTH_M, stepM: STEP_HEIGHT_M };
const STEP_DOWN: TerrainSection = { lengthM: STEP_LENGTH_M, stepM: -STEP_HEIGHT_M };

function createLawn(lengthM: number, stepM = 0): ZoneDef {
  return { id: 'lawn', sections: [{ lengthM, stepM }] };
}

const ZONES_BEFORE_START: ZoneDef[] = [
  createLawn(1.25),
  HILL,
  createLawn(0.4),
  { id: 'ice', sections: [{ lengthM: 1.8, friction: ICE_FRICTION }] },
  createLawn(0.8),
  { id: 'fan', sections: [{ lengthM: 1 }] },
  createLawn(0.8),
];

const ZONES_AFTER_START: ZoneDef[] = [
  createLawn(0.75),
  { id: 'trampoline', sections: [{ lengthM: 1.35, restitution: TRAMPOLINE_RESTITUTION }] },
  createLawn(1.1),
  {
    id: 'steps',
    sections: [STEP_UP, STEP_UP, { ...STEP_UP, lengthM: 2 * STEP_LENGTH_M }, STEP_DOWN, STEP_DOWN],
  },
  createLawn(0.7, -STEP_HEIGHT_M),
  HILL,
  createLawn(1.25),
];

const ZONE_DEFS = [...ZONES_BEFORE_START, ...ZONES_AFTER_START];

function sumLengthsM(zoneDefs: readonly ZoneDef[]): number {
  return sumBy(zoneDefs, ({ sections }) => sumBy(sections, ({ lengthM }) => lengthM));
}

/** The limits of the robot's center of mass, in meters. */
export const WORLD_BOUNDS = {
  minX: -sumLengthsM(ZONES_BEFORE_START),
  maxX: sumLengthsM(ZONES_AFTER_START),
  maxY: 7,
};

export const PLAYGROUND_TERRAIN = buildTerrainProfile(
  WORLD_BOUNDS.minX,
  ZONE_DEFS.flatMap(({ sections }) => sections),
);

const ZONES = ZONE_DEFS.map(({ id }, index): Zone => ({
  id,
  startX: WORLD_BOUNDS.minX + sumLengthsM(ZONE_DEFS.slice(0, index)),
  endX: WORLD_BOUNDS.minX + sumLengthsM(ZONE_DEFS.slice(0, index + 1)),
}));

/** Returns the leftmost zone with `zoneId`. */
export function getZone(zoneId: ZoneId): Zone {
  const zoneIndex = ZONES.findIndex(({ id }) => id === zoneId);
  return getItem(ZONES, zoneIndex);
}

export function getZoneIdAt(x: number): ZoneId {
  return ZONES.find(({ endX }) => x < endX)?.id ?? 'lawn';
}

export function getCenterX({ startX, endX }: Pick<Zone, 'startX' | 'endX'>): number {
  return (startX + endX) / 2;
}
