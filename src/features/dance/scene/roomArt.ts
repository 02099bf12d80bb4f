import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { drawNotes, recordParticleArt, type ParticleArt } from '@/rendering/dance/particles';
import { STATIC_ART_STATE } from '@/rendering/drawing/artState';
import type { Drawing } from '@/rendering/drawing/drawing';
import { recordDrawing } from '@/rendering/drawing/recordDrawing';
import { renderDrawing } from '@/rendering/drawing/renderDrawing';
import type { Graphics } from '@/rendering/graphics';

import { HORIZON_Y, type DanceLayout } from './danceLayout';
import { FIXED_COLORS, LIGHT_ROLES, type DanceShape, type DanceTheme } from './danceTheme';
import {
  createBeams,
  createMirrorBall,
  createMirrorBallGlints,
  createSpeakers,
  createWallSparkles,
  listMirrorBallFacets,
  SPEAKER_INSET_CM,
} from './equipmentShapes';
import { listFloorTiles } from './floorTiles';
import { drawLightGroups, formatLightOutlines, groupLights, type LightGroup } from './lightGroups';

/** Everything behind the robot in one theme, in draw order. */
export type RoomArt = {
  wallPaint: SkPaint;
  belowLights: Drawing;
  lightGroups: LightGroup[];
  aboveLights: Drawing;
  particles: ParticleArt;
};

function createWallPaint(
  { Skia, TileMode }: Graphics,
  { visibleBounds }: DanceLayout,
  { colors }: DanceTheme,
): SkPaint {
  const paint = Skia.Paint();
  paint.setShader(
    Skia.Shader.MakeLinearGradient(
      { x: 0, y: visibleBounds.top },
      { x: 0, y: HORIZON_Y },
      [Skia.Color(colors.wallTop), Skia.Color(colors.wallBottom)],
      [0, 1],
      TileMode.Clamp,
    ),
  );
  return paint;
}

export function recordRoomArt(graphics: Graphics, layout: DanceLayout, theme: DanceTheme): RoomArt {
  const { left, right, bottom } = layout.visibleBounds;
  const palette = { ...FIXED_COLORS, ...theme.colors };
  const lightColors = LIGHT_ROLES.map((role) => palette[role]);
  const tiles = listFloorTiles(layout, theme);
  const facets = listMirrorBallFacets(layout, palette);
  const shapesBelowLights: DanceShape[] = [
    ...createBeams(layout),
    ...createWallSparkles(layout),
    ...theme.createBackdropShapes(layout),
    { type: 'rect', box: [left, HORIZON_Y, right - left, bottom - HORIZON_Y], fill: 'tile' },
    createMirrorBall(layout),
  ];
  const shapesAboveLights: DanceShape[] = [
    { type: 'path', d: formatLightOutlines(tiles), stroke: 'dark', strokeWidth: 1.6 },
    { type: 'ellipse', center: [0, 2], radii: [76, 17], fill: 'white', opacity: 0.2 },
    { type: 'path', d: formatLightOutlines(facets), stroke: 'metalShade', strokeWidth: 0.7 },
    ...createMirrorBallGlints(layout),
    ...createSpeakers(layout),
  ];
  return {
    wallPaint: createWallPaint(graphics, layout, theme),
    belowLights: recordDrawing(graphics, shapesBelowLights, palette),
    lightGroups: [...groupLights(graphics, tiles), ...groupLights(graphics, facets)],
    aboveLights: recordDrawing(graphics, shapesAboveLights, palette),
    particles: recordParticleArt(graphics, lightColors, palette.dark),
  };
}

export function drawRoom(canvas: SkCanvas, art: RoomArt, layout: DanceLayout, beat: number): void {
  'worklet';
  const artState = { ...STATIC_ART_STATE, time: beat };
  canvas.drawPaint(art.wallPaint);
  renderDrawing(canvas, art.belowLights, artState);
  drawLightGroups(canvas, art.lightGroups, beat);
  renderDrawing(canvas, art.aboveLights, artState);
  drawNotes(canvas, art.particles, layout.space.radiusCm - SPEAKER_INSET_CM, beat);
}
