import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { CHILD_COLORS, PARENT_COLORS } from '@/design-system';

const COLORS = {
  skin: '#DFA273',
  dark: '#3A2F58',
  adultShirt: PARENT_COLORS.primary,
  childShirt: CHILD_COLORS.primary,
};

type Props = { size: number };

/** A child holding an adult's hand: the picture for "Ask a grown-up". */
export function AdultIllustration({ size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 72 72" aria-hidden>
      <Circle cx={36} cy={36} r={36} fill={CHILD_COLORS.backgroundStrong} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M23.5 44v17M30.5 44v17" stroke={COLORS.dark} strokeWidth={5.5} />
        <Path d="M21 28l-5 13M33 28l6 11" stroke={COLORS.adultShirt} strokeWidth={5} />
        <Rect x={20} y={24.5} width={14} height={22} rx={4} fill={COLORS.adultShirt} />
        <Circle cx={15.2} cy={43} r={2.6} fill={COLORS.skin} />
        <Circle cx={26.4} cy={14.4} r={7.8} fill={COLORS.dark} />
        <Circle cx={27.6} cy={17} r={6.6} fill={COLORS.skin} />

        <Path d="M48.6 54v7.7M53.4 54v7.7" stroke={COLORS.dark} strokeWidth={4} />
        <Path d="M47 46l-5-3M55 46l5-4" stroke={COLORS.childShirt} strokeWidth={3.8} />
        <Rect x={46} y={43.5} width={10} height={12} rx={3} fill={COLORS.childShirt} />
        <Circle cx={61} cy={41} r={2.2} fill={COLORS.skin} />
        <Circle cx={40.4} cy={41.4} r={2.9} fill={COLORS.skin} />
        <Circle cx={51.5} cy={35} r={6.6} fill={COLORS.dark} />
        <Circle cx={50.6} cy={37.2} r={5.7} fill={COLORS.skin} />

        <G stroke={COLORS.dark}>
          <Path d="M26 16v.4M30.8 16v.4M48 36.4v.3M52.2 36.4v.3" strokeWidth={1.6} />
          <Path d="M26.4 19.4q2 1.7 4 0M48.4 39.3q1.7 1.5 3.4 0" strokeWidth={1.1} />
        </G>
      </G>
    </Svg>
  );
}
