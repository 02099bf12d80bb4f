import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import { computePose } from '@/domain/poses/computePose';
import type { ArenaId, Robot } from '@/domain/records';
import { buildSkeleton, getSocket, type Socket } from '@/domain/skeleton';
import type { PartPlacement } from '@/domain/slots';
import type { Graphics } from '@/rendering/graphics';
import { computeFraming, type Framing } from '@/rendering/landscape/camera';
import { recordEffectArt, type EffectArt } from '@/rendering/landscape/effects/effectArt';
import { recordFlag, type Flag } from '@/rendering/landscape/flag';
import {
  recordLandscape,
  removeParallax,
  type Landscape,
} from '@/rendering/landscape/recordLandscape';
import { CLOUD } from '@/rendering/landscape/shapes/backdropShapes';
import { createHoop } from '@/rendering/landscape/shapes/balloonShapes';
import { createDistanceMarks } from '@/rendering/landscape/shapes/markerShapes';
import { placeShapes } from '@/rendering/landscape/shapes/primitives';
import { recordSprite, type Sprite } from '@/rendering/landscape/sprites';
import { ARENA_THEMES } from '@/rendering/landscape/themes/arenaThemes';
import { recordRobotArt, type RobotArt } from '@/rendering/robot/robotArt';
import { computeArtBounds } from '@/rendering/robot/robotBounds';
import { ARENAS, type Arena } from '@/simulation/environment/arenas';
import { getGroundHeight } from '@/simulation/environment/terrainProfile';

import { createForceOverlayArt, type ForceOverlayArt } from './forceOverlay';
import { createPreviousRunOverlay, type PreviousRunOverlay } from './previousRunOverlay';

export type TestDesign = Pick<Robot, 'parts' | 'colorScheme'> & {
  /** The parts before a swap. */
  previousParts?: readonly PartPlacement[];
};

/** The art of an arena that does not depend on the robot. */
type CourseArt = {
  landscape: Landscape;
  effects: EffectArt;
  forceOverlay: ForceOverlayArt;
  markers: Sprite[];
};

/** Holds only plain data and Skia objects, so a worklet can capture it. */
export type ArenaScene = CourseArt & {
  robot: RobotArt;
  previousRunOverlay: PreviousRunOverlay | null;
  /** The top of the head, or the neck of a headless robot. */
  headTop: Socket;
  flag: Flag;
  hoopFarHalves: Sprite[];
  hoopNearHalves: Sprite[];
  framing: Framing;
  meanWindSpeedMps: number;
  isMotionReduced: boolean;
};

const MIN_FLAG_HEIGHT_CM = 150;
/** The cloth flies above the robot, so that it is not a busy background to its face. */
const FLAG_CLEARANCE_CM = 46;
const SKY_FLAG_CLOUD_SCALE = 1.15;
/** Puts the top of the cloud just above the foot of the pole. */
const SKY_FLAG_CLOUD_OFFSET_CM = 30;

/** Fractions of the distance to the flag. */
const HOOP_POSITIONS = [0.24, 0.48, 0.73];
const HOOP_CLEARANCE_CM = 26;

const courseCache = new Map<ArenaId, CourseArt>();

/** A flag that only flight can reach stands at the cruise height. */
function getFlagBase({ environment, finishX, isFlightRequired }: Arena) {
  const altitudeM = isFlightRequired ? environment.cruiseHeightM : 0;
  const heightM = getGroundHeight(environment.terrain, finishX) + altitudeM;
  return { x: finishX * CENTIMETERS_PER_METER, baseY: -heightM * CENTIMETERS_PER_METER };
}

function recordCourse(graphics: Graphics, arenaId: ArenaId): CourseArt {
  const arena = ARENAS[arenaId];
  const landscape = recordLandscape(graphics, ARENA_THEMES[arenaId], arena.environment.terrain);
  const markerShapes = createDistanceMarks(landscape.spans);
  if (arena.isFlightRequired) {
    const { x, baseY } = getFlagBase(arena);
    markerShapes.push(
      placeShapes(CLOUD, x, baseY + SKY_FLAG_CLOUD_OFFSET_CM, SKY_FLAG_CLOUD_SCALE),
    );
  }
  return {
    landscape,
    effects: recordEffectArt(graphics, landscape.palette),
    forceOverlay: createForceOverlayArt(graphics),
    markers: markerShapes.map((shape) => recordSprite(graphics, shape, landscape.palette)),
  };
}

/** Hoops are scenery: each is sized so that the robot passes through it at the cruise height. */
function createHoops({ environment, finishX, isFlightRequired }: Arena, robotHeightCm: number) {
  const centerY = -environment.cruiseHeightM * CENTIMETERS_PER_METER - robotHeightCm / 2;
  return (isFlightRequired ? HOOP_POSITIONS : []).map((fraction) =>
    createHoop(
      fraction * finishX * CENTIMETERS_PER_METER,
      centerY,
      robotHeightCm / 2 + HOOP_CLEARANCE_CM,
    ),
  );
}

export function recordArenaScene(
  graphics: Graphics,
  { parts, colorScheme, previousParts }: TestDesign,
  arenaId: ArenaId,
  isMotionReduced = false,
): ArenaScene {
  const course = courseCache.get(arenaId) ?? recordCourse(graphics, arenaId);
  courseCache.set(arenaId, course);

  const skeleton = buildSkeleton(parts);
  const robot = recordRobotArt(graphics, skeleton, colorScheme);
  const restBounds = computeArtBounds(robot.bodies, computePose(robot.rig, {}));
  const previousRobot = previousParts
    ? recordRobotArt(graphics, buildSkeleton(previousParts), colorScheme)
    : null;
  const previousRunOverlay =
    previousRobot && createPreviousRunOverlay(graphics, previousRobot, restBounds);
  const left = previousRunOverlay?.idleLeftCm ?? restBounds.left;
  const framing = computeFraming({ ...restBounds, left });
  const hoops = createHoops(ARENAS[arenaId], framing.robotHeightCm);
  const flagHeightCm = Math.max(MIN_FLAG_HEIGHT_CM, framing.robotHeightCm + FLAG_CLEARANCE_CM);
  const { palette } = course.landscape;
  return {
    ...course,
    landscape: isMotionReduced ? removeParallax(course.landscape) : course.landscape,
    robot,
    previousRunOverlay,
    headTop: getSocket(skeleton, 'extra1'),
    flag: recordFlag(graphics, palette, {
      ...getFlagBase(ARENAS[arenaId]),
      heightCm: flagHeightCm,
    }),
    hoopFarHalves: hoops.map(({ farHalf }) => recordSprite(graphics, farHalf, palette)),
    hoopNearHalves: hoops.map(({ nearHalf }) => recordSprite(graphics, nearHalf, palette)),
    framing,
    meanWindSpeedMps: ARENAS[arenaId].environment.windSpeedMps,
    isMotionReduced,
  };
}
