import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CHILD_COLORS, useWindowLayout } from '@/design-system';

const DOT_RADIUS = 6;
const COLUMN_SPACING = 70;
const ROW_SPACING = 60;
const DOT_OPACITY = 0.42;

/** Odd rows are offset by half a column. */
function formatDotsPath(width: number, height: number): string {
  const arc = `a${DOT_RADIUS} ${DOT_RADIUS} 0 0 0`;
  const circle = `${arc} ${2 * DOT_RADIUS} 0${arc} ${-2 * DOT_RADIUS} 0`;
  let pathData = '';
  for (let rowIndex = 0; rowIndex * ROW_SPACING < height; rowIndex++) {
    const firstX = 2 * DOT_RADIUS + ((rowIndex % 2) * COLUMN_SPACING) / 2;
    for (let x = firstX; x < width; x += COLUMN_SPACING) {
      pathData += `M${x} ${(rowIndex + 0.5) * ROW_SPACING}${circle}`;
    }
  }
  return pathData;
}

type Props = { color: string };

/** A `ScreenLayout` background with pale dots. */
export function DottedBackground({ color }: Props) {
  const { width, height } = useWindowLayout();

  return (
    <View aria-hidden style={[styles.fill, { backgroundColor: color }]}>
      <Svg width={width} height={height}>
        <Path
          d={formatDotsPath(width, height)}
          fill={CHILD_COLORS.surface}
          fillOpacity={DOT_OPACITY}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
