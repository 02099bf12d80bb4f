import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import type { ArenaId } from '@/domain/records';
import { COMMON_COLORS } from '@/rendering/landscape/palette';
import { ARENA_THEMES } from '@/rendering/landscape/themes/arenaThemes';

const { blue, coral, ink, pink, white, wood, woodShade, yellow, yellowShade } = COMMON_COLORS;
const meadow = ARENA_THEMES.flat.colors;
const park = ARENA_THEMES.stairs.colors;
const canyon = ARENA_THEMES.gap.colors;
const snow = ARENA_THEMES.ramp.colors;
const sunset = ARENA_THEMES.sky.colors;

const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** In a view box of 60 units. Each obstacle is exaggerated, so that it is legible in a tile. */
const SHAPES: Record<ArenaId, ReactNode> = {
  flat: (
    <>
      <Rect width={60} height={60} fill={meadow.skyMiddle} />
      <Circle cx={16} cy={16} r={7} fill={meadow.sun} />
      <Path d="M39 14h13l-3.5 5 3.5 5H39z" fill={coral} />
      <Path d="M39 41V14" stroke={ink} strokeWidth={2.5} {...LINE_PROPS} />
      <Rect y={40} width={60} height={20} fill={meadow.soil} />
      <Path
        d="M0 40h60v7a6 4 0 0 1-12 0a6 4 0 0 1-12 0a6 4 0 0 1-12 0a6 4 0 0 1-12 0a6 4 0 0 1-12 0z"
        fill={meadow.surfaceShade}
      />
    </>
  ),
  stairs: (
    <>
      <Rect width={60} height={60} fill={park.skyMiddle} />
      <Rect x={38} y={18} width={26} height={14} rx={2.5} fill={COMMON_COLORS.blueShade} />
      <Rect x={23} y={29} width={42} height={14} rx={2.5} fill={coral} />
      <Rect x={8} y={40} width={56} height={14} rx={2.5} fill={yellow} />
      <Rect y={51} width={60} height={9} fill={park.surfaceShade} />
    </>
  ),
  gap: (
    <>
      <Rect width={60} height={60} fill={canyon.skyMiddle} />
      <Path
        d="M11 26Q30 0 49 26"
        stroke={ink}
        strokeWidth={2.5}
        strokeDasharray="0.1 5.4"
        {...LINE_PROPS}
      />
      <Rect x={18} y={52} width={12} height={10} rx={4} fill={blue} />
      <Rect x={30} y={52} width={12} height={10} rx={4} fill={pink} />
      <Path d="M0 32h19v28H0zM41 32h19v28H41z" fill={canyon.soil} />
      <Path
        d="M0 32h19v6H0zM41 32h19v6H41zM0 46h19v4H0zM41 46h19v4H41z"
        fill={canyon.surfaceShade}
      />
    </>
  ),
  ramp: (
    <>
      <Rect width={60} height={60} fill={snow.skyMiddle} />
      <Path d="M15 10v12M10 13l10 6M10 19l10-6" stroke={white} strokeWidth={2.2} {...LINE_PROPS} />
      <Path d="M33 35l17 15M33 50l17-26" stroke={woodShade} strokeWidth={2} {...LINE_PROPS} />
      <Path d="M33 34v17M50 23v28" stroke={wood} strokeWidth={4} {...LINE_PROPS} />
      <Path d="M6 51L50 22h12" stroke={coral} strokeWidth={6} {...LINE_PROPS} />
      <Rect y={49} width={60} height={11} fill={snow.surfaceShade} />
      <Rect y={49} width={60} height={4} fill={snow.surface} />
    </>
  ),
  sky: (
    <>
      <Rect width={60} height={60} fill={sunset.skyTop} />
      <Circle cx={30} cy={84} r={42} fill={sunset.skyMiddle} />
      <Ellipse cx={38} cy={25} rx={8} ry={15} stroke={yellowShade} strokeWidth={4} fill="none" />
      <Ellipse cx={39.5} cy={25} rx={8} ry={15} stroke={yellow} strokeWidth={4} fill="none" />
      <Path d="M12 50a5.5 5.5 0 0 1 0-11a9 9 0 0 1 17-1a6 6 0 0 1 2 12z" fill={white} />
    </>
  ),
};

type Props = { arenaId: ArenaId };

/** Fills its parent. */
export function ArenaPictogram({ arenaId }: Props) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 60 60" preserveAspectRatio="xMidYMax slice">
      {SHAPES[arenaId]}
    </Svg>
  );
}
