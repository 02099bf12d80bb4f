import { useWindowDimensions } from 'react-native';

import { PHONE_SIZES, TABLET_SIZES } from '../tokens/dimensions';

/** Android's smallest-width threshold for tablets, in points. */
const TABLET_MIN_SIDE = 600;

export function isTabletSize({ width, height }: { width: number; height: number }): boolean {
  return Math.min(width, height) >= TABLET_MIN_SIDE;
}

/** Describes the window, not the device: a tablet in a narrow split view gets the phone layout. */
export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  const isTablet = isTabletSize({ width, height });
  return {
    width,
    height,
    isTablet,
    isLandscape: width > height,
    sizes: isTablet ? TABLET_SIZES : PHONE_SIZES,
  };
}
