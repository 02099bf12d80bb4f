import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSharedValue, withTiming, type DerivedValue } from 'react-native-reanimated';

import type { Lighting } from '../drawing/drawing';
import { SceneCanvas } from '../SceneCanvas';
import { SKIA_GRAPHICS } from '../skiaGraphics';
import {
  drawShowroom,
  type ShowroomArt,
  type ShowroomForeground,
  type SlotPosture,
} from './drawShowroom';
import { recordBackdrop } from './recordBackdrop';
import { recordExhibits, type ShowroomRobot } from './recordExhibits';
import type { ShowroomLayout } from './showroomLayout';

const CROSSFADE_DURATION_MS = 400;

type Props = {
  /** A memoized result of `computeShowroomLayout`. */
  layout: ShowroomLayout;
  robots: readonly ShowroomRobot[];
  pedestalCount: number;
  /** The empty slot that shows the outline of a robot. */
  placeholderSlot: number | null;
  /** The slot nearest to `scrollPosition`. Only the robots around it are recorded. */
  centerSlot: number;
  lighting: Lighting;
  scrollPosition: DerivedValue<number>;
  /** The fractional slot at which the spotlight points. */
  spotlightPosition: DerivedValue<number>;
  slotPosture: DerivedValue<SlotPosture | null>;
  timeS: DerivedValue<number>;
  /** Memoized. `inputs` lists every shared value that its worklets read. */
  foreground?: ShowroomForeground & { inputs: readonly { get: () => unknown }[] };
};

/** Returns null until the scene has had `lighting` once, because most visits see only one. */
function useShowroomArt(props: Props, lighting: Lighting): ShowroomArt | null {
  const { layout, robots, centerSlot } = props;
  const [isNeeded, setIsNeeded] = useState(props.lighting === lighting);
  if (!isNeeded && props.lighting === lighting) {
    setIsNeeded(true);
  }
  const backdrop = useMemo(
    () => (isNeeded ? recordBackdrop(SKIA_GRAPHICS, layout, lighting) : null),
    [isNeeded, layout, lighting],
  );
  return useMemo(() => {
    const options = { layout, centerSlot, lighting };
    return backdrop && { backdrop, exhibits: recordExhibits(SKIA_GRAPHICS, robots, options) };
  }, [backdrop, centerSlot, layout, lighting, robots]);
}

/** Fills its parent with the row of pedestals and their robots. It draws no text. */
export function ShowroomScene(props: Props) {
  const { layout, pedestalCount, placeholderSlot, lighting } = props;
  const { scrollPosition, spotlightPosition, slotPosture, timeS, foreground } = props;
  const dayArt = useShowroomArt(props, 'day');
  const nightArt = useShowroomArt(props, 'night');
  const [crossfadePaint] = useState(() => Skia.Paint());
  const targetNightOpacity = lighting === 'night' ? 1 : 0;
  const nightOpacity = useSharedValue(targetNightOpacity);

  useEffect(() => {
    nightOpacity.set(withTiming(targetNightOpacity, { duration: CROSSFADE_DURATION_MS }));
  }, [nightOpacity, targetNightOpacity]);

  const drawArt = useCallback(
    (canvas: SkCanvas, art: ShowroomArt) => {
      'worklet';
      drawShowroom(canvas, art, {
        layout,
        pedestalCount,
        placeholderSlot,
        scrollPosition: scrollPosition.get(),
        spotlightPosition: spotlightPosition.get(),
        slotPosture: slotPosture.get(),
        timeS: timeS.get(),
        foreground,
      });
    },
    [
      foreground,
      layout,
      pedestalCount,
      placeholderSlot,
      scrollPosition,
      slotPosture,
      spotlightPosition,
      timeS,
    ],
  );

  const drawScene = useCallback(
    (canvas: SkCanvas) => {
      'worklet';
      const opacity = nightOpacity.get();
      const baseArt = opacity < 1 ? (dayArt ?? nightArt) : (nightArt ?? dayArt);
      if (baseArt) {
        drawArt(canvas, baseArt);
      }
      if (nightArt && opacity > 0 && opacity < 1) {
        crossfadePaint.setAlphaf(opacity);
        canvas.saveLayer(crossfadePaint);
        drawArt(canvas, nightArt);
        canvas.restore();
      }
    },
    [crossfadePaint, dayArt, drawArt, nightArt, nightOpacity],
  );

  return (
    <SceneCanvas
      drawScene={drawScene}
      inputs={[
        scrollPosition,
        spotlightPosition,
        slotPosture,
        timeS,
        nightOpacity,
        ...(foreground?.inputs ?? []),
      ]}
    />
  );
}
