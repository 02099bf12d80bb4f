import Svg, { G, Path, Rect } from 'react-native-svg';

type Props = { size: number; color: string; strokeWidth: number };

/** A tilted robot head under two stars, drawn on lucide's 24-unit grid. */
export function TippedRobotIcon({ size, color, strokeWidth }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <G
        transform="rotate(-52 13.5 14)"
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      >
        <Rect x={6} y={8} width={15} height={12} rx={3.5} />
        <Path d="M13.5 8V3.5M10.7 11.6v1.2M16.3 11.6v1.2M12.2 16.4h2.6" />
        <Path d="M13.5 2.6v.1" strokeWidth={strokeWidth * 1.7} />
      </G>
      <Path d="M7.5 0l1 2.5 2.5 1-2.5 1-1 2.5-1-2.5-2.5-1 2.5-1z" fill={color} />
      <Path d="M20.5 1l.7 1.8 1.8.7-1.8.7-.7 1.8-.7-1.8-1.8-.7 1.8-.7z" fill={color} />
    </Svg>
  );
}
