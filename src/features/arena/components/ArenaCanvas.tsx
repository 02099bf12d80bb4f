import type { SkCanvas } from '@shopify/react-native-skia';
import { memo, useCallback } from 'react';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';

import { useWindowLayout } from '@/design-system';
import type { Bounds } from '@/rendering/bounds';
import { SceneCanvas } from '@/rendering/SceneCanvas';

import type { Playback } from '../playback/timeline';
import type { ArenaScene } from '../scene/arenaScene';
import { drawArena } from '../scene/drawArena';

type Props = {
  scene: ArenaScene;
  playback: SharedValue<Playback | null>;
  timeS: DerivedValue<number>;
  stage: DerivedValue<Bounds>;
  hasForceOverlay: boolean;
};

/** Memoized, because each React commit of a Skia canvas rebuilds its scene recorder. */
export const ArenaCanvas = memo(function ArenaCanvas({
  scene,
  playback,
  timeS,
  stage,
  hasForceOverlay,
}: Props) {
  const { width, height } = useWindowLayout();
  const drawScene = useCallback(
    (canvas: SkCanvas) => {
      'worklet';
      const viewport = { width, height, stage: stage.get() };
      drawArena(canvas, scene, playback.get(), viewport, timeS.get(), hasForceOverlay);
    },
    [hasForceOverlay, height, playback, scene, stage, timeS, width],
  );

  return <SceneCanvas drawScene={drawScene} inputs={[playback, timeS, stage]} />;
});
