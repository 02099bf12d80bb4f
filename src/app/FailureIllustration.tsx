import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { CHILD_COLORS } from '@/design-system';

const COLORS = {
  shell: '#FF6B5B',
  shellShade: '#DE4A48',
  rivet: '#FFD9A3',
  accent: '#1FB5B0',
  glow: '#8CFFF0',
  metal: '#C9CCE0',
  metalShade: '#9A9CBD',
  dark: '#3A2F58',
};

const STAR_PATH = 'M0 -6Q1 -1 6 0Q1 1 0 6Q-1 1 -6 0Q-1 -1 0 -6Z';
const NUT_PATH = 'M-7 0L-3.5 -6H3.5L7 0L3.5 6H-3.5Z';
const SPIRAL_PATH = 'M0 0a1.2 1.2 0 0 1 2.4 0a2.6 2.6 0 0 1 -5.2 0a4 4 0 0 1 8 0';

type Props = { size: number };

/** A dizzy robot head. Drawn as SVG, because the Skia renderer may be the cause of the failure. */
export function FailureIllustration({ size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="-60 -60 120 120" aria-hidden>
      <Circle r={60} fill={CHILD_COLORS.backgroundStrong} opacity={0.5} />
      <Circle r={49} fill={CHILD_COLORS.backgroundStrong} />
      <Ellipse cy={40} rx={34} ry={4} fill={CHILD_COLORS.border} opacity={0.6} />
      <G transform="translate(3 35) rotate(-12)" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M0 -42l-4 -4l9 -3l-6 -5l10 -1l-1 -6"
          fill="none"
          stroke={COLORS.dark}
          strokeWidth={2.2}
        />
        <Circle cx={15} cy={-62} r={5} fill={COLORS.accent} />
        <Circle cx={16.4} cy={-63.4} r={2} fill={COLORS.glow} />
        <Rect x={-6} y={-8} width={12} height={12} rx={2} fill={COLORS.dark} />
        <Rect x={-8} y={-4} width={16} height={2.6} rx={1.3} fill={COLORS.metalShade} />
        <Rect x={-30} y={-31} width={60} height={15} rx={3} fill={COLORS.accent} />
        <Rect x={-25} y={-43} width={50} height={37} rx={12} fill={COLORS.shellShade} />
        <Rect x={-21} y={-43} width={46} height={34} rx={12} fill={COLORS.shell} />
        <Rect x={-16} y={-37} width={37} height={25} rx={8} fill={COLORS.dark} />
        <G fill="none" stroke={COLORS.glow} strokeWidth={1.6}>
          <Path d={SPIRAL_PATH} transform="translate(-6.5 -27)" />
          <Path d={SPIRAL_PATH} transform="translate(11.5 -28) rotate(180)" />
          <Path d="M-3.5 -17.5q1.5 -2 3 0t3 0t3 0t3 0" />
        </G>
        <Path d="M4 -40.3h10" stroke={CHILD_COLORS.surface} strokeWidth={1.6} opacity={0.55} />
        {[-29, -24, -19].map((y) => (
          <Circle key={y} cx={-20.5} cy={y} r={1.15} fill={COLORS.rivet} />
        ))}
      </G>
      <G transform="translate(30 34)">
        <Path d={NUT_PATH} fill={COLORS.metalShade} transform="translate(-1.5 0.5)" />
        <Path d={NUT_PATH} fill={COLORS.metal} />
        <Circle r={2.8} fill={COLORS.dark} />
      </G>
      <G fill={CHILD_COLORS.selected}>
        <Path d={STAR_PATH} transform="translate(-28 -19) scale(1.3)" />
        <Path d={STAR_PATH} transform="translate(28 -21)" />
        <Path d={STAR_PATH} transform="translate(-13 -34) scale(0.75)" />
      </G>
    </Svg>
  );
}
