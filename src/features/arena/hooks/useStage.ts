import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/design-system';
import type { Bounds } from '@/rendering/bounds';

/** Keeps the camera's scale positive when very large text leaves no room above the panel. */
const MIN_STAGE_HEIGHT = 80;

export const PANEL_TIMING = { duration: 420 };

/**
 * Tracks the window area that no control covers. Pass `handleStageLayout` to the direct child of
 * `ScreenLayout` that fills it.
 */
export function useStage() {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowLayout();
  const fixedEdges = useSharedValue({ left: 0, top: 0, right: width });
  const bottom = useSharedValue(height);
  const measuredWidthRef = useRef<number | null>(null);
  const stage = useDerivedValue((): Bounds => ({ ...fixedEdges.get(), bottom: bottom.get() }));

  const handleStageLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const left = insets.left + layout.x;
    const top = insets.top + layout.y;
    const targetBottom = top + Math.max(MIN_STAGE_HEIGHT, layout.height);
    // The camera eases when the panel resizes, and cuts on the first layout or a rotation.
    const isPanelChange = measuredWidthRef.current === layout.width;
    measuredWidthRef.current = layout.width;
    fixedEdges.set({ left, top, right: left + layout.width });
    bottom.set(isPanelChange ? withTiming(targetBottom, PANEL_TIMING) : targetBottom);
  };

  return { stage, handleStageLayout };
}
