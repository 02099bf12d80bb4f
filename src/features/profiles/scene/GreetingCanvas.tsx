import type { SkCanvas } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import type { LayoutRectangle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { SceneCanvas } from '@/rendering/SceneCanvas';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

import { createGreetingScene, drawGreetingScene } from './greetingScene';

type Props = {
  /** The area of the canvas in which the robots stand. */
  frame: LayoutRectangle;
  timeS: SharedValue<number>;
};

export function GreetingCanvas({ frame, timeS }: Props) {
  const drawScene = useMemo(() => {
    const scene = createGreetingScene(SKIA_GRAPHICS, frame);
    return (canvas: SkCanvas) => {
      'worklet';
      drawGreetingScene(canvas, scene, timeS.get());
    };
  }, [frame, timeS]);

  return <SceneCanvas drawScene={drawScene} inputs={[timeS]} />;
}
