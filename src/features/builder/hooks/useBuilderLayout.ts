import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLabelVisibility, useWindowLayout } from '@/design-system';
import { useStageBounds } from '@/hooks/useStageBounds';

import { computeWorkshopLayout } from '../scene/workshopLayout';
import { computeTrayLayout } from '../trayLayout';

/** Until `isMeasured`, the stage is the whole safe area. */
export function useBuilderLayout() {
  const { width, height, sizes, isTablet, isLandscape } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const hasLabels = useLabelVisibility();
  const { stageBounds, onStageLayout } = useStageBounds();

  const layouts = useMemo(() => {
    const safeArea = { ...insets, right: width - insets.right, bottom: height - insets.bottom };
    const stage = stageBounds ?? safeArea;
    return {
      workshop: computeWorkshopLayout({ width, height, sizes }, stage),
      tray: computeTrayLayout({ safeArea, stage, sizes, isTablet, isLandscape, hasLabels }),
    };
  }, [hasLabels, height, insets, isLandscape, isTablet, sizes, stageBounds, width]);

  return { ...layouts, isMeasured: stageBounds !== null, onStageLayout };
}
