import type { Drawing } from '@/rendering/drawing/drawing';
import { recordDrawing } from '@/rendering/drawing/recordDrawing';
import type { Graphics } from '@/rendering/graphics';
import { recordEffectArt, type EffectArt } from '@/rendering/landscape/effects/effectArt';
import { convertTerrain } from '@/rendering/landscape/groundSpans';
import type { LandscapeShape } from '@/rendering/landscape/palette';
import { recordLandscape, type Landscape } from '@/rendering/landscape/recordLandscape';
import { createBlockStairs } from '@/rendering/landscape/shapes/obstacleShapes';
import { recordSprite } from '@/rendering/landscape/sprites';
import type { GravityId } from '@/simulation/free-play/conditions';
import { getCenterX, getZoneIdAt, PLAYGROUND_TERRAIN } from '@/simulation/free-play/playground';

import { recordSceneryArt, type SceneryArt } from '../scenery/sceneryArt';
import { FIXED_EQUIPMENT_SHAPES, TRAMPOLINE_SHAPES } from './equipment';
import { AIR_CHEVRON } from './equipmentShapes';
import { createTheme, getSpanZoneId } from './themes';

/** The art that does not depend on the robot. */
export type PlaygroundArt = {
  landscape: Landscape;
  effects: EffectArt;
  scenery: SceneryArt;
  trampoline: Drawing;
  airChevron: Drawing;
};

/** The steps are toy blocks, so the soil under them is level. */
const SOIL_TERRAIN = PLAYGROUND_TERRAIN.map((segment) =>
  getZoneIdAt(getCenterX(segment)) === 'steps' ? { ...segment, startY: 0, endY: 0 } : segment,
);

const artCache = new Map<GravityId, PlaygroundArt>();

function recordPlaygroundArt(graphics: Graphics, gravityId: GravityId): PlaygroundArt {
  const landscape = recordLandscape(graphics, createTheme(gravityId), SOIL_TERRAIN);
  const { palette } = landscape;
  const recordShapes = (shapes: LandscapeShape[]) => recordDrawing(graphics, shapes, palette);
  const spans = convertTerrain(PLAYGROUND_TERRAIN);
  const stepShapes = createBlockStairs(spans.filter((span) => getSpanZoneId(span) === 'steps'));
  const equipment = [...stepShapes, ...FIXED_EQUIPMENT_SHAPES].map((shape) =>
    recordSprite(graphics, shape, palette),
  );
  return {
    landscape: { ...landscape, spans, ground: [...landscape.ground, ...equipment] },
    effects: recordEffectArt(graphics, palette),
    scenery: recordSceneryArt(recordShapes),
    trampoline: recordShapes(TRAMPOLINE_SHAPES),
    airChevron: recordShapes([AIR_CHEVRON]),
  };
}

export function getPlaygroundArt(graphics: Graphics, gravityId: GravityId): PlaygroundArt {
  const art = artCache.get(gravityId) ?? recordPlaygroundArt(graphics, gravityId);
  artCache.set(gravityId, art);
  return art;
}
