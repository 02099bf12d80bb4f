import { useMemo, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLabelVisibility, useWindowLayout } from '@/design-system';

import { computeWorkshopLayout } from '../scene/workshopLayout';
import { computeTrayLayout } from '../trayLayout';

/** `measureStage` is the `onLayout` handler of the stage, a direct child of the safe area. */
export function useBuilderLayout() {
  const { width, height, sizes, isTablet, isLandscape } = useWindowLayout();
  const { left, top, right, bottom } = useSafeAreaInsets();
  const hasLabels = useLabelVisibility();
  const [stageFrame, setStageFrame] = useState<LayoutRectangle | null>(null);

  const layouts = useMemo(() => {
    const safeArea = { left, top, right: width - right, bottom: height - bottom };
    const stage = stageFrame
      ? {
          left,
          top: top + stageFrame.y,
          right: left + stageFrame.width,
          bottom: top + stageFrame.y + stageFrame.height,
        }
      : safeArea;
    return {
      workshop: computeWorkshopLayout({ width, height, sizes }, stage),
      tray: computeTrayLayout({ safeArea, stage, sizes, isTablet, isLandscape, hasLabels }),
    };
  }, [
    bottom,
    hasLabels,
    height,
    isLandscape,
    isTablet,
    left,
    right,
    sizes,
    stageFrame,
    top,
    width,
  ]);

  function measureStage({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another one covers can report an empty frame.
    if (layout.width > 0 && layout.height > 0) {
      setStageFrame(layout);
    }
  }

  return { ...layouts, isMeasured: stageFrame !== null, measureStage };
}
