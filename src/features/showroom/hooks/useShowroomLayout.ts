import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/design-system';
import { computeShowroomLayout, type ShowroomLayout } from '@/rendering/showroom/showroomLayout';

/** Fits the scene between the header and the main action. */
export function useShowroomLayout(): ShowroomLayout {
  const insets = useSafeAreaInsets();
  const { width, height, sizes } = useWindowLayout();
  const top = insets.top + sizes.gutter + sizes.largeControl;
  const bottom = height - insets.bottom - sizes.gutter - sizes.mainAction;
  return useMemo(() => computeShowroomLayout({ width, top, bottom }), [bottom, top, width]);
}
