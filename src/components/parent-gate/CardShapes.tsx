import Svg, { Path } from 'react-native-svg';

import type { GateCard } from '@/domain/gateChallenge';
import type { Point } from '@/domain/shapes';

const SHAPE_PATHS: Record<GateCard['shape'], string> = {
  dot: 'M-12 0a12 12 0 1 0 24 0a12 12 0 1 0 -24 0Z',
  square: 'M-11 -11H11V11H-11Z',
  triangle: 'M0 -11.5L12.5 10.5H-12.5Z',
};

/** Each `stroke` has a contrast ratio of at least 3 on a white card. */
const PAINTS: Record<GateCard['color'], { fill: string; stroke: string }> = {
  red: { fill: '#E5484D', stroke: '#C4343A' },
  yellow: { fill: '#FFD02E', stroke: '#B88A00' },
  green: { fill: '#36B873', stroke: '#23935A' },
  blue: { fill: '#3577E3', stroke: '#245DBD' },
};

const SHAPE_CENTERS: Record<GateCard['shapeCount'], readonly Point[]> = {
  1: [[0, 0]],
  2: [
    [-17, 0],
    [17, 0],
  ],
  3: [
    [0, -16],
    [-17, 16],
    [17, 16],
  ],
  4: [
    [-17, -17],
    [17, -17],
    [-17, 17],
    [17, 17],
  ],
};

type Props = { card: GateCard };

export function CardShapes({ card }: Props) {
  return (
    <Svg width="100%" height="100%" viewBox="-46 -46 92 92" aria-hidden>
      {SHAPE_CENTERS[card.shapeCount].map(([x, y]) => (
        <Path
          key={`${x},${y}`}
          d={SHAPE_PATHS[card.shape]}
          transform={`translate(${x} ${y})`}
          strokeWidth={1.5}
          strokeLinejoin="round"
          {...PAINTS[card.color]}
        />
      ))}
    </Svg>
  );
}
