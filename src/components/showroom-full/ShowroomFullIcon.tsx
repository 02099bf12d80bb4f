import Svg, { G, Path, Rect } from 'react-native-svg';

const HEAD_TRANSFORMS = ['translate(6.2 18)', 'translate(17.8 18)', 'translate(12 9.2) rotate(-9)'];
/** Three heads share the grid of one icon, so their lines are thinner. */
const STROKE_SCALE = 0.76;

type Props = { size: number; color: string; strokeWidth: number };

/** A pile of three robot heads, drawn on lucide's 24-unit grid. */
export function ShowroomFullIcon({ size, color, strokeWidth }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <G fill="none" stroke={color} strokeWidth={strokeWidth * STROKE_SCALE} strokeLinecap="round">
        {HEAD_TRANSFORMS.map((transform) => (
          <G key={transform} transform={transform}>
            <Rect x={-4.9} y={-4} width={9.8} height={8} rx={2.6} />
            <Path d="M-1.7 -0.4v0.6M1.7 -0.4v0.6" />
          </G>
        ))}
        <Path d="M11.4 5.2L10.9 2" />
      </G>
    </Svg>
  );
}
