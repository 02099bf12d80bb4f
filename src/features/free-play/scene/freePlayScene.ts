import { getSocket, type Socket } from '@/domain/skeleton';
import type { Graphics } from '@/rendering/graphics';
import type { Framing } from '@/rendering/landscape/camera';
import { removeParallax, type Landscape } from '@/rendering/landscape/recordLandscape';
import { recordRobotArt, type RobotArt } from '@/rendering/robot/robotArt';
import type { Conditions } from '@/simulation/free-play/conditions';

import type { FreePlaySession } from '../session/session';
import { getPlaygroundArt, type PlaygroundArt } from './playgroundArt';

/** Holds only plain data and Skia objects, so a worklet can capture it. */
export type FreePlayScene = PlaygroundArt & {
  robot: RobotArt;
  /** The top of the head, or the neck of a headless robot. */
  headTop: Socket;
  framing: Framing;
  isMotionReduced: boolean;
};

type Options = { colorScheme: number; conditions: Conditions; isMotionReduced: boolean };

/** Clouds drift less than this. The layers that drift more show the wind itself. */
const MIN_WIND_LAYER_DRIFT = 10;

function removeWindLayers(landscape: Landscape): Landscape {
  const layers = landscape.layers.filter(({ windDrift }) => windDrift < MIN_WIND_LAYER_DRIFT);
  return { ...landscape, layers };
}

export function recordFreePlayScene(
  graphics: Graphics,
  { freePlay, framing }: FreePlaySession,
  { colorScheme, conditions, isMotionReduced }: Options,
): FreePlayScene {
  const { skeleton } = freePlay.state.robot;
  const art = getPlaygroundArt(graphics, conditions.gravityId);
  const landscape = conditions.windId === 'calm' ? removeWindLayers(art.landscape) : art.landscape;
  return {
    ...art,
    landscape: isMotionReduced ? removeParallax(landscape) : landscape,
    robot: recordRobotArt(graphics, skeleton, colorScheme),
    headTop: getSocket(skeleton, 'extra1'),
    framing,
    isMotionReduced,
  };
}
