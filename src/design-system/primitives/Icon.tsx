import type { ComponentType } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { useThemeColors } from '../theme/ThemeScope';

/** A lucide icon, or a drawing of our own that takes the same props. */
export type IconComponent = ComponentType<{ size: number; color: string; strokeWidth: number }>;

/** In units of lucide's 24-unit view box; matches the stem weight of Nunito 800. */
const DEFAULT_STROKE_WIDTH = 2.5;

type Props = { icon: IconComponent; size?: number; color?: string; strokeWidth?: number };

export function Icon({ icon: Glyph, size, color, strokeWidth = DEFAULT_STROKE_WIDTH }: Props) {
  const colors = useThemeColors();
  const { sizes } = useWindowLayout();

  return (
    <View aria-hidden>
      <Glyph size={size ?? sizes.icon} color={color ?? colors.text} strokeWidth={strokeWidth} />
    </View>
  );
}
