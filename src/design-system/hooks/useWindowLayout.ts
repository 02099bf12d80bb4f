import { useWindowDimensions } from 'react-native';

import { PHONE_SIZES, TABLET_SIZES } from '../tokens/dimensions';

/** Android's smallest-width threshold for tablets, in points. */
const TABLET_MIN_SIDE = 600;

/** Describes the window, not the device: a tablet in a narrow split view gets the phone layout. */
export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  return {
    width,
    height,
    isTablet,
    isLandscape: width > height,
    sizes: isTablet ? TABLET_SIZES : PHONE_SIZES,
  };
}
