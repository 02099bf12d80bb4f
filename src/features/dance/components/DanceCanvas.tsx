import type { SkCanvas } from '@shopify/react-native-skia';
import { useCallback, useMemo } from 'react';
import { useReducedMotion, type SharedValue } from 'react-native-reanimated';

import { useWindowLayout } from '@/design-system';
import type { Robot } from '@/domain/records';
import type { Bounds } from '@/rendering/bounds';
import type { DanceTimeline } from '@/rendering/dance/danceTimeline';
import { SceneCanvas } from '@/rendering/SceneCanvas';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

import { computeDanceLayout } from '../scene/danceLayout';
import { drawDanceScene, recordDanceScene } from '../scene/danceScene';

type Props = {
  robot: Robot;
  stageBounds: Bounds;
  timeline: SharedValue<DanceTimeline>;
  timeS: SharedValue<number>;
};

export function DanceCanvas({
  robot: { parts, colorScheme },
  stageBounds,
  timeline,
  timeS,
}: Props) {
  const { width, height } = useWindowLayout();
  const isMotionReduced = useReducedMotion();
  const scene = useMemo(() => {
    const layout = computeDanceLayout({ width, height }, stageBounds);
    return recordDanceScene(SKIA_GRAPHICS, { parts, colorScheme }, layout);
  }, [colorScheme, height, parts, stageBounds, width]);

  const drawScene = useCallback(
    (canvas: SkCanvas) => {
      'worklet';
      drawDanceScene(canvas, scene, {
        timeline: timeline.get(),
        timeS: timeS.get(),
        isMotionReduced,
      });
    },
    [isMotionReduced, scene, timeline, timeS],
  );

  return <SceneCanvas drawScene={drawScene} inputs={[timeline, timeS]} />;
}
