import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { COMMON_COLORS } from '@/rendering/landscape/palette';

const { blueShade, coral, ink, mintShade, white, yellow } = COMMON_COLORS;

/** A robot above a trampoline. Fills its parent. */
export function FreePlayPictogram() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 60 60">
      <Rect width={60} height={60} fill={yellow} />
      <Rect y={50} width={60} height={10} fill={mintShade} />
      <Ellipse cx={30} cy={50} rx={19} ry={4.5} fill={ink} stroke={coral} strokeWidth={3.5} />
      <G fill="none" strokeWidth={2.6} strokeLinecap="round">
        <Path d="M13 41l-3-5M47 41l3-5" stroke={white} />
        <G transform="rotate(14 30 22)">
          <Path d="M30 14V9M21 23l-6-6M39 23l6-6M26 30l-3 7M34 30l3 7" stroke={ink} />
          <Circle cx={30} cy={8} r={2.6} fill={coral} />
          <Rect x={20} y={14} width={20} height={17} rx={5.5} fill={blueShade} />
          <Path d="M26 20v1.5M34 20v1.5M28 26q2 1.4 4 0" stroke={white} />
        </G>
      </G>
    </Svg>
  );
}
