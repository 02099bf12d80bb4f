import { useMemo, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Bounds } from '@/rendering/bounds';

/**
 * Measures a direct child of `ScreenLayout` in window coordinates, for a scene in the `background`
 * slot. `stageBounds` is null until that child has called `onStageLayout` with a nonzero size.
 */
export function useStageBounds() {
  const insets = useSafeAreaInsets();
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);

  const stageBounds = useMemo((): Bounds | null => {
    if (frame === null) {
      return null;
    }
    const left = insets.left + frame.x;
    const top = insets.top + frame.y;
    return { left, top, right: left + frame.width, bottom: top + frame.height };
  }, [frame, insets.left, insets.top]);

  function onStageLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) {
      setFrame(layout);
    }
  }

  return { stageBounds, onStageLayout };
}
