import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { computeShowroomLayout, type ShowroomLayout } from '@/rendering/showroom/showroomLayout';

import { useTvScale } from '../layout/tvScale';

const HEADER_HEIGHT = 88;
const FOOTER_HEIGHT = 78;

/** Fits the scene between the header and the caption. */
export function useTvShowroomLayout(): ShowroomLayout {
  const { width, height } = useWindowDimensions();
  const scale = useTvScale();
  const top = HEADER_HEIGHT * scale;
  const bottom = height - FOOTER_HEIGHT * scale;
  return useMemo(() => computeShowroomLayout({ width, top, bottom }), [bottom, top, width]);
}
