import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../primitives/AppText';
import { Icon, type IconComponent } from '../primitives/Icon';
import { TapTarget } from '../primitives/TapTarget';
import { PARENT_COLORS } from '../tokens/colors';
import { SPACING } from '../tokens/dimensions';
import { SwitchIndicator } from './SwitchIndicator';

const ROW_MIN_HEIGHT = 54;
const ICON_BOX_SIZE = 32;
const ICON_SIZE = 20;
const ICON_STROKE_WIDTH = 2;
const PRESSED_SCALE = 0.975;

/** Distance from the left edge of a row to its label. */
export const ROW_LABEL_OFFSET = ICON_BOX_SIZE + 2 * SPACING.sm;

type ContentProps = { icon: IconComponent; label: string; value?: string; isDanger?: boolean };

type Props = ContentProps & {
  /** Makes the row a button. */
  onPress?: () => void;
  /** Omits the button's chevron, because it opens no screen. `isDanger` implies it. */
  isCommand?: boolean;
  /** Makes the whole row a switch. Takes precedence over `onPress`. */
  toggle?: { isOn: boolean; onChange: (isOn: boolean) => void };
};

export function SettingsRow({ onPress, isCommand, toggle, ...contentProps }: Props) {
  const { label, value, isDanger } = contentProps;
  const rowProps = {
    accessibilityLabel: value === undefined ? label : `${label}, ${value}`,
    style: styles.row,
  };

  if (toggle) {
    return (
      <TapTarget
        role="switch"
        isChecked={toggle.isOn}
        onPress={() => toggle.onChange(!toggle.isOn)}
        pressedScale={PRESSED_SCALE}
        {...rowProps}
      >
        <RowContent {...contentProps} />
        <SwitchIndicator isOn={toggle.isOn} />
      </TapTarget>
    );
  }
  if (onPress) {
    return (
      <TapTarget onPress={onPress} pressedScale={PRESSED_SCALE} {...rowProps}>
        <RowContent {...contentProps} />
        {!isCommand && !isDanger && (
          <RowIcon icon={ChevronRight} color={PARENT_COLORS.textSubtle} />
        )}
      </TapTarget>
    );
  }
  return (
    <View accessible {...rowProps}>
      <RowContent {...contentProps} />
    </View>
  );
}

function RowContent({ icon, label, value, isDanger }: ContentProps) {
  return (
    <>
      <View style={styles.iconBox}>
        <RowIcon icon={icon} color={isDanger ? PARENT_COLORS.danger : PARENT_COLORS.primary} />
      </View>
      <View style={styles.texts}>
        <AppText color={isDanger ? 'danger' : 'text'}>{label}</AppText>
        {value !== undefined && (
          <AppText variant="caption" color="textSubtle">
            {value}
          </AppText>
        )}
      </View>
    </>
  );
}

function RowIcon({ icon, color }: { icon: IconComponent; color: string }) {
  return <Icon icon={icon} size={ICON_SIZE} strokeWidth={ICON_STROKE_WIDTH} color={color} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: ROW_MIN_HEIGHT,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  iconBox: {
    width: ICON_BOX_SIZE,
    height: ICON_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.xs,
    backgroundColor: PARENT_COLORS.surfaceMuted,
  },
  // With large text the value wraps below the label.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});
