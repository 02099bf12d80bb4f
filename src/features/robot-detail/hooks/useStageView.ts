import { useMemo, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fitBounds } from '@/rendering/bounds';

import { STAGE_BOUNDS } from '../scene/stageLayout';

/** Fits the stage into the direct child of `ScreenLayout` that calls `handleLayout`. */
export function useStageView() {
  const { left, top } = useSafeAreaInsets();
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);

  const views = useMemo(() => {
    if (!frame) {
      return { localView: null, windowView: null };
    }
    const localFrame = { left: 0, top: 0, right: frame.width, bottom: frame.height };
    const localView = fitBounds(STAGE_BOUNDS, localFrame);
    const { x, y, scale } = localView;
    return { localView, windowView: { x: left + frame.x + x, y: top + frame.y + y, scale } };
  }, [frame, left, top]);

  return {
    ...views,
    handleLayout: (event: LayoutChangeEvent) => setFrame(event.nativeEvent.layout),
  };
}
