import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { COMMON_COLORS } from '@/rendering/landscape/palette';
import { PLAYGROUND_COLORS } from '@/rendering/landscape/themes/playgroundColors';
import type { GravityId, WindId } from '@/simulation/free-play/conditions';

const { blue, blueShade, coral, ink, mint, white, yellow, yellowShade } = COMMON_COLORS;
const { moon, heavy } = PLAYGROUND_COLORS;

const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** Points to the right from its mount at the origin. */
const WINDSOCK = (
  <>
    <Path
      d="M2-7L25-3.5V3.5L2 7Z"
      fill={coral}
      stroke={coral}
      strokeWidth={2}
      strokeLinejoin="round"
    />
    <Path d="M9.5-6.8L17-5.7V5.7L9.5 6.8Z" fill={yellow} />
  </>
);

const BLOWING_WINDSOCK = (
  <>
    <G transform="translate(11 15)">{WINDSOCK}</G>
    <Path d="M11 7V41" stroke={ink} strokeWidth={3.5} {...LINE_PROPS} />
    <Path d="M19 33H39M34 28l5 5-5 5" stroke={blueShade} strokeWidth={3.5} {...LINE_PROPS} />
  </>
);

/** In a view box of 48 units. */
const SHAPES: Record<GravityId | WindId | 'trampoline', ReactNode> = {
  moon: (
    <>
      <Circle cx={24} cy={24} r={24} fill={moon.skyMiddle} />
      <Path d="M24 9A15 15 0 1 0 38 29A12.5 12.5 0 0 1 24 9Z" fill={moon.surface} />
      <Circle cx={15} cy={23} r={2.6} fill={moon.surfaceShade} />
      <Circle cx={23} cy={33} r={2} fill={moon.surfaceShade} />
      <Path d="M34 11q.8 4.2 5 5q-4.2.8-5 5q-.8-4.2-5-5q4.2-.8 5-5Z" fill={yellow} />
    </>
  ),
  earth: (
    <>
      <Circle cx={24} cy={24} r={24} fill={blueShade} />
      <Path
        d="M11 11L22 7L25 14L18 19L19 27L9 21ZM31 23L41 20V30L33 40L29 32Z"
        fill={mint}
        stroke={mint}
        strokeWidth={5}
        strokeLinejoin="round"
      />
    </>
  ),
  heavy: (
    <>
      <Circle cx={24} cy={24} r={24} fill={heavy.skyMiddle} />
      <Circle cx={24} cy={13.5} r={4} stroke={ink} strokeWidth={3} fill="none" />
      <Path
        d="M17 20H31L35 35H13Z"
        fill={ink}
        stroke={ink}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path d="M24 23v9M20 28.5l4 4 4-4" stroke={white} strokeWidth={2.4} {...LINE_PROPS} />
    </>
  ),
  calm: (
    <>
      <G transform="translate(24 10) rotate(76) scale(1 0.8)">{WINDSOCK}</G>
      <Path d="M14 42V7L23 10" stroke={ink} strokeWidth={3.5} {...LINE_PROPS} />
    </>
  ),
  right: BLOWING_WINDSOCK,
  left: <G transform="translate(48 0) scale(-1 1)">{BLOWING_WINDSOCK}</G>,
  trampoline: (
    <>
      <Path
        d="M10 35l6 3-6 3 6 3M32 35l6 3-6 3 6 3"
        stroke={yellowShade}
        strokeWidth={2.6}
        {...LINE_PROPS}
      />
      <Ellipse cx={24} cy={30} rx={20} ry={5.5} fill={ink} stroke={coral} strokeWidth={4} />
      <Path d="M17 11l7-7 7 7M17 19l7-7 7 7" stroke={blue} strokeWidth={3.5} {...LINE_PROPS} />
    </>
  ),
};

type Props = { pictogramId: keyof typeof SHAPES; size: number };

/** A gravity, a wind or the trampoline of free play. */
export function PlaygroundPictogram({ pictogramId, size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      {SHAPES[pictogramId]}
    </Svg>
  );
}
