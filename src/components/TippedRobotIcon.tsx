import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { CHILD_COLORS } from '@/design-system';

type Props = { size: number; color: string };

/**
 * A tilted, dizzy robot head on lucide's 24-unit grid. It is filled, because outlines blur its
 * face.
 */
export function TippedRobotIcon({ size, color }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <G transform="translate(12 13.6) rotate(-32)" fill={color}>
        <Circle cy={-12} r={2.1} />
        <Rect x={-0.9} y={-11} width={1.8} height={5} />
        <Rect x={-12} y={-2.8} width={24} height={5.6} rx={1.6} />
        <Rect x={-9.6} y={-7.6} width={19.2} height={15.2} rx={4.8} />
        <Rect x={-7.6} y={-5.6} width={15.2} height={11.2} rx={3} fill={CHILD_COLORS.surface} />
        <Path
          d="M-5-3.2L-2.2-1.5-5 .2M5-3.2L2.2-1.5 5 .2M-2.7 3q.9-1.2 1.8 0t1.8 0 1.8 0"
          fill="none"
          stroke={color}
          strokeWidth={1.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
      <Path d="M20.5 0l.9 2.1 2.1.9-2.1.9-.9 2.1-.9-2.1-2.1-.9 2.1-.9z" fill={color} />
    </Svg>
  );
}
