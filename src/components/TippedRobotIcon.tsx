import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

type Props = { size: number; color: string; strokeWidth: number };

/** The head is filled, with holes for its eyes. */
const HEAD_PATH =
  'M-3-8.6h6a2.6 2.6 0 0 1 2.6 2.6v2.4a2.6 2.6 0 0 1-2.6 2.6h-6a2.6 2.6 0 0 1-2.6-2.6v-2.4a2.6 2.6 0 0 1 2.6-2.6zM-3.8-4.8a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0zM.8-4.8a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0z';

/** A robot that topples backwards above a ground line, drawn on lucide's 24-unit grid. */
export function TippedRobotIcon({ size, color, strokeWidth }: Props) {
  const lineProps = {
    fill: 'none',
    stroke: color,
    strokeWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <G transform="translate(11.4 10.8) rotate(-55)" fill={color}>
        <Circle cy={-11.4} r={1.5} />
        <Rect x={-0.6} y={-11} width={1.2} height={3} />
        <Path d={HEAD_PATH} fillRule="evenodd" />
        <Rect x={-3.6} y={0} width={7.2} height={6.4} rx={1.8} />
        <Path d="M3 2l5-1.5M-3 2l-4.5 0M-2 6v4.4M2 6l2.4 4" {...lineProps} />
      </G>
      <Path d="M2 22.5h20" {...lineProps} />
    </Svg>
  );
}
