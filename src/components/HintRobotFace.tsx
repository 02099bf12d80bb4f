import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { COMMON_COLORS } from '@/rendering/landscape/palette';

const { coral, ink, mint, white, whiteShade, yellow } = COMMON_COLORS;

/** A robot head with a light bulb for an antenna. It is not a part, so no hint can depict it. */
export function HintRobotFace({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Path
        d="M21.5 9l-3-1.4M21.5 15l-3 1.2M42.5 9l3-1.4M42.5 15l3 1.2"
        stroke={white}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Rect x={29} y={16} width={6} height={9} rx={1.5} fill={ink} />
      <Circle cx={32} cy={12} r={7} fill={yellow} />
      <Circle cx={34.2} cy={9.8} r={2} fill={white} />
      <Rect x={8.5} y={32} width={47} height={12} rx={4} fill={coral} />
      <Rect x={13} y={23} width={38} height={30} rx={11} fill={whiteShade} />
      <Rect x={15} y={23} width={36} height={28} rx={11} fill={white} />
      <Rect x={18.5} y={27.5} width={28} height={20} rx={7.5} fill={ink} />
      <Path
        d="M26.5 33.5v2.5M38.5 33.5v2.5"
        stroke={mint}
        strokeWidth={4.4}
        strokeLinecap="round"
      />
      <Path
        d="M29 41.4q3.5 3 7 0"
        fill="none"
        stroke={mint}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
