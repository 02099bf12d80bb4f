import { useMemo } from 'react';

import { useStageBounds } from '@/hooks/useStageBounds';
import { fitBounds } from '@/rendering/bounds';

import { STAGE_BOUNDS } from '../scene/stageLayout';

/** Fits the stage into the direct child of `ScreenLayout` that calls `handleLayout`. */
export function useStageView() {
  const { stageBounds: frame, onStageLayout } = useStageBounds();

  const views = useMemo(() => {
    if (!frame) {
      return { localView: null, windowView: null };
    }
    const windowView = fitBounds(STAGE_BOUNDS, frame);
    const { x, y, scale } = windowView;
    return { windowView, localView: { x: x - frame.left, y: y - frame.top, scale } };
  }, [frame]);

  return { ...views, handleLayout: onStageLayout };
}
