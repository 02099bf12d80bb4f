import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText, CHILD_COLORS, RADII, TapTarget } from '@/design-system';

const OUTLINE_WIDTH = 3;
const OUTLINE_GAP = 2;

type Props = Pick<ViewProps, 'style'> & {
  label: string;
  isLabelVisible: boolean;
  /** Absent for a tile that opens a screen instead of selecting a scene. */
  isSelected?: boolean;
  onPress: () => void;
  children: ReactNode;
};

export function ArenaPickerTile({
  label,
  isLabelVisible,
  isSelected,
  children,
  ...tapProps
}: Props) {
  return (
    <TapTarget
      role={isSelected === undefined ? 'button' : 'radio'}
      accessibilityLabel={label}
      isChecked={isSelected}
      {...tapProps}
    >
      <View style={styles.square}>
        <View style={styles.picture}>{children}</View>
        {isSelected && (
          <View style={styles.outline}>
            <View style={styles.outlineGap} />
          </View>
        )}
      </View>
      {isLabelVisible && (
        <AppText
          variant={isSelected ? 'label' : 'caption'}
          color={isSelected ? 'text' : 'textSubtle'}
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </AppText>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  square: { aspectRatio: 1 },
  picture: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: RADII.chip },
  outline: {
    position: 'absolute',
    inset: -1,
    borderWidth: OUTLINE_WIDTH,
    borderColor: CHILD_COLORS.text,
    borderRadius: RADII.chip,
  },
  outlineGap: {
    flex: 1,
    borderWidth: OUTLINE_GAP,
    borderColor: CHILD_COLORS.surface,
    borderRadius: RADII.chip - OUTLINE_WIDTH,
  },
});
