import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CHILD_COLORS, RADII, TapTarget } from '@/design-system';

type Props = {
  accessibilityLabel: string;
  backgroundColor: string;
  /** Makes the tile a radio button. */
  isChecked?: boolean;
  /** Marks a sticker that has not been made yet. */
  isDashed?: boolean;
  onPress: () => void;
  children: ReactNode;
};

export function StickerTile({ backgroundColor, isDashed, ...tapProps }: Props) {
  return (
    <TapTarget
      role={tapProps.isChecked === undefined ? 'button' : 'radio'}
      style={[
        styles.tile,
        { backgroundColor, borderColor: backgroundColor },
        isDashed && styles.dashed,
        tapProps.isChecked && styles.checked,
      ]}
      {...tapProps}
    />
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, borderWidth: 4, borderRadius: RADII.tile },
  dashed: { borderStyle: 'dashed', borderColor: CHILD_COLORS.border },
  checked: { borderColor: CHILD_COLORS.text },
});
