import type { SkPaint } from '@shopify/react-native-skia';

import type { TerrainProfile } from '@/simulation/environment/terrainProfile';

import type { Graphics } from '../graphics';
import { convertTerrain, type GroundSpan } from './groundSpans';
import type { LandscapeTheme } from './landscapeTheme';
import {
  COMMON_COLORS,
  type LandscapePalette,
  type LandscapeShape,
  type ThemeColors,
} from './palette';
import { recordGround } from './recordGround';
import { CLOUD_SHAPES, createWindParticles, createWindStreaks } from './shapes/backdropShapes';
import { createCushions } from './shapes/obstacleShapes';
import { recordSprite, type Sprite } from './sprites';

/** Sprites that repeat every `BACKDROP_PERIOD_CM`. */
export type BackdropLayer = {
  sprites: Sprite[];
  /** 0 stays fixed in the view and 1 moves with the ground. */
  parallax: number;
  /** Centimeters that the layer moves for each meter of air that passes. */
  windDrift: number;
};

/** Holds only plain data and Skia objects, so a worklet can capture it. */
export type Landscape = {
  palette: LandscapePalette;
  spans: GroundSpan[];
  /** A gradient from the top of the view at y = 0 to the horizon at y = 1. */
  skyPaint: SkPaint;
  /** Farthest first. */
  layers: BackdropLayer[];
  ground: Sprite[];
  /** Drawn over the robot. */
  foreground: Sprite[];
};

function createSkyPaint({ Skia, TileMode }: Graphics, colors: ThemeColors): SkPaint {
  const stops = [colors.skyTop, colors.skyMiddle, colors.skyHorizon].map((color) =>
    Skia.Color(color),
  );
  const paint = Skia.Paint();
  paint.setShader(
    Skia.Shader.MakeLinearGradient(
      { x: 0, y: 0 },
      { x: 0, y: 1 },
      stops,
      [0, 0.45, 0.85],
      TileMode.Clamp,
    ),
  );
  return paint;
}

export function recordLandscape(
  graphics: Graphics,
  theme: LandscapeTheme,
  terrain: TerrainProfile,
): Landscape {
  const palette = { ...COMMON_COLORS, ...theme.colors };
  const spans = convertTerrain(terrain);
  const recordSprites = (shapes: readonly LandscapeShape[]) =>
    shapes.map((shape) => recordSprite(graphics, shape, palette));

  return {
    palette,
    spans,
    skyPaint: createSkyPaint(graphics, theme.colors),
    layers: [
      { sprites: recordSprites([theme.sun]), parallax: 0, windDrift: 0 },
      { sprites: recordSprites(CLOUD_SHAPES), parallax: 0.1, windDrift: 1.5 },
      { sprites: recordSprites(theme.farShapes), parallax: 0.16, windDrift: 0 },
      { sprites: recordSprites(theme.nearShapes), parallax: 0.42, windDrift: 0 },
      { sprites: recordSprites(createWindStreaks()), parallax: 0.7, windDrift: 55 },
      {
        sprites: recordSprites(createWindParticles(theme.windParticle)),
        parallax: 0.7,
        windDrift: 38,
      },
    ],
    ground: recordGround(theme, spans, recordSprites),
    foreground: recordSprites(spans.filter((span) => span.isGap).flatMap(createCushions)),
  };
}

/** Fixes the backdrop in the view, for Reduce Motion. */
export function removeParallax(landscape: Landscape): Landscape {
  return { ...landscape, layers: landscape.layers.map((layer) => ({ ...layer, parallax: 0 })) };
}
