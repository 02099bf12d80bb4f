import { StyleSheet, Text, View } from 'react-native';

import { CHILD_COLORS, FONT_FAMILIES, RADII } from '@/design-system';
import { countCodePoints } from '@/domain/typedText';

// Lengths are fractions of the sticker's side.
const PLATE_HEIGHT = 0.125;
const EDGE_WIDTH = 0.022;
const BOTTOM_MARGIN = 0.02;
const PLATE_PADDING = 0.03;
const BOLT_DIAMETER = 0.022;
const MAX_TEXT_WIDTH = 0.74;
const MAX_FONT_SIZE = 0.082;

/** The mean advance of a Nunito ExtraBold letter. `adjustsFontSizeToFit` handles wider scripts. */
const CHARACTER_WIDTH_EM = 0.6;

type Props = { name: string; stickerSize: number };

/** A name plate with its own white edge, at the bottom of a sticker of `stickerSize` points. */
export function NameBanner({ name, stickerSize }: Props) {
  const fittingFontSize = MAX_TEXT_WIDTH / (CHARACTER_WIDTH_EM * countCodePoints(name));
  const textStyle = {
    maxWidth: stickerSize * MAX_TEXT_WIDTH,
    fontSize: stickerSize * Math.min(MAX_FONT_SIZE, fittingFontSize),
  };
  const edgeStyle = { bottom: stickerSize * BOTTOM_MARGIN, padding: stickerSize * EDGE_WIDTH };
  const plateStyle = {
    height: stickerSize * PLATE_HEIGHT,
    gap: stickerSize * PLATE_PADDING,
    paddingHorizontal: stickerSize * PLATE_PADDING,
  };
  const bolt = <View style={[styles.bolt, { width: stickerSize * BOLT_DIAMETER }]} />;

  return (
    <View style={[styles.edge, edgeStyle]}>
      <View style={[styles.plate, plateStyle]}>
        {bolt}
        <Text
          allowFontScaling={false}
          adjustsFontSizeToFit
          numberOfLines={1}
          style={[styles.name, textStyle]}
        >
          {name}
        </Text>
        {bolt}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', borderRadius: RADII.pill, backgroundColor: CHILD_COLORS.surface },
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.selected,
  },
  bolt: { aspectRatio: 1, borderRadius: RADII.pill, backgroundColor: CHILD_COLORS.primary },
  name: { fontFamily: FONT_FAMILIES.extraBold, color: CHILD_COLORS.text },
});
