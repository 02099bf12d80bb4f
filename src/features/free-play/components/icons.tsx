import type { ComponentProps } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { OutlineIcon } from '@/components/OutlineIcon';
import type { IconComponent } from '@/design-system';

type Props = ComponentProps<IconComponent>;

/** A robot head that rocks between two motion lines. */
export function WiggleIcon(props: Props) {
  return (
    <OutlineIcon {...props}>
      <G transform="rotate(10 12 14)">
        <Rect x={6.5} y={8} width={11} height={11} rx={3} />
        <Path d="M12 8V4M10.2 13v.6M13.8 13v.6" />
      </G>
      <Path d="M2.4 9Q.4 13 2.4 17M21.6 10q2 4 0 8" />
    </OutlineIcon>
  );
}

/** An upright robot beside an arrow that curves upwards. */
export function StandUpIcon(props: Props) {
  return (
    <OutlineIcon {...props}>
      <Rect x={11.5} y={6} width={11} height={11} rx={3} />
      <Path d="M17 6V2M15.2 11v.6M18.8 11v.6M14.5 17v5M19.5 17v5M8 21Q3 18 4.5 8M1.5 10.5l3-3.5l3 3.5" />
    </OutlineIcon>
  );
}
