import type { Drawing } from '@/rendering/drawing/drawing';
import type { LandscapeShape } from '@/rendering/landscape/palette';
import { createCircle } from '@/rendering/landscape/shapes/primitives';

import type { LayerMotion } from './motions';
import { DEFAULT_EMITTER, type Emitter } from './particles';
import { CLOUD_HEIGHT_CM, type SceneryKind } from './sceneryItems';
import * as shapes from './sceneryShapes';

/** A drawing that moves about the point `y` below the item's origin. */
type Layer = { drawing: Drawing; motion: LayerMotion; y: number };

type ParticleArt = { drawing: Drawing; emitter: Emitter };

/** Holds only plain data and Skia objects, so a worklet can capture it. */
export type SceneryArt = {
  kinds: Record<SceneryKind, { layers: Layer[]; particles: ParticleArt }>;
  sparkle: ParticleArt;
};

export function recordSceneryArt(recordShapes: (shapes: LandscapeShape[]) => Drawing): SceneryArt {
  const recordLayer = (layerShapes: LandscapeShape[], motion: LayerMotion, y = 0): Layer => ({
    drawing: recordShapes(layerShapes),
    motion,
    y,
  });
  const recordEffect = (particle: LandscapeShape, emitter: Partial<Emitter>): ParticleArt => ({
    drawing: recordShapes([particle]),
    emitter: { ...DEFAULT_EMITTER, ...emitter },
  });

  return {
    sparkle: recordEffect(shapes.SPARKLE, { burst: 38, maxTurnCount: 0.3 }),
    kinds: {
      tree: {
        layers: [
          recordLayer(shapes.TREE_TRUNK, 'still'),
          recordLayer(shapes.TREE_CROWN, 'shake', -140),
        ],
        particles: recordEffect(shapes.LEAF, {
          count: 18,
          startY: -160,
          spread: 72,
          burst: 14,
          fall: 156,
          stagger: 0.35,
        }),
      },
      cloud: {
        layers: [
          recordLayer(shapes.RAINBOW, 'appear', -12),
          recordLayer(shapes.RAIN_CLOUD, 'squash'),
        ],
        particles: recordEffect(shapes.RAINDROP, {
          count: 70,
          spread: 44,
          fall: CLOUD_HEIGHT_CM,
          stagger: 0.75,
          maxTurnCount: 0,
        }),
      },
      snowman: {
        layers: [
          recordLayer(shapes.SNOWMAN, 'squash'),
          recordLayer(shapes.SNOWMAN_HAT, 'toss', -78),
        ],
        particles: recordEffect(createCircle(0, 0, 4, 'white'), {
          startY: -55,
          burst: 60,
          fall: 30,
        }),
      },
      mole: {
        layers: [recordLayer(shapes.MOLE, 'emerge'), recordLayer(shapes.MOLEHILL, 'still')],
        particles: recordEffect(createCircle(0, 0, 3, 'soil'), {
          startY: -24,
          burst: 40,
          fall: 20,
          stagger: 0.5,
        }),
      },
      mushroom: {
        layers: [recordLayer(shapes.MUSHROOM, 'squash')],
        particles: recordEffect(createCircle(0, 0, 3, 'violet'), {
          count: 10,
          startY: -30,
          burst: 34,
          fall: -45,
        }),
      },
      flower: {
        layers: [
          recordLayer(shapes.FLOWER_STEM, 'still'),
          recordLayer(shapes.FLOWER_HEAD, 'pop', -38),
        ],
        particles: recordEffect(shapes.PETAL, { count: 10, startY: -44, burst: 52, fall: 16 }),
      },
      bird: {
        layers: [recordLayer(shapes.BIRD, 'fly')],
        particles: recordEffect(shapes.FEATHER, { count: 3, startY: -16, burst: 22, fall: 16 }),
      },
    },
  };
}
