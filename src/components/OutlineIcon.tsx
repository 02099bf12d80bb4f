import type { ComponentProps, ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';

import type { IconComponent } from '@/design-system';

type Props = ComponentProps<IconComponent> & { children: ReactNode };

/** Strokes `children` on lucide's 24-unit grid. */
export function OutlineIcon({ size, color, strokeWidth, children }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <G
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
      </G>
    </Svg>
  );
}
