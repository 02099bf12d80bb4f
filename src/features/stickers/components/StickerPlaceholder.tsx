import ImageOff from 'lucide-react-native/icons/image-off';
import Scissors from 'lucide-react-native/icons/scissors';
import { StyleSheet, View } from 'react-native';

import { CHILD_COLORS, Icon, RADII } from '@/design-system';

const ICON_TO_DIAMETER_RATIO = 0.42;

type Props = { status: 'drawing' | 'failed'; diameter: number };

/** A cutting line that stands in for a sticker without an image. */
export function StickerPlaceholder({ status, diameter }: Props) {
  return (
    <View style={styles.container}>
      <View style={[styles.outline, { width: diameter, height: diameter }]}>
        <Icon
          icon={status === 'drawing' ? Scissors : ImageOff}
          size={diameter * ICON_TO_DIAMETER_RATIO}
          color={CHILD_COLORS.outline}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: CHILD_COLORS.outline,
    borderRadius: RADII.pill,
    opacity: 0.6,
  },
});
