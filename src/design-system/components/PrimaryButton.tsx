import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { AppText } from '../primitives/AppText';
import { Icon, type IconComponent } from '../primitives/Icon';
import { TapTarget } from '../primitives/TapTarget';
import { useLabelVisibility } from '../theme/LabelVisibilityContext';
import { useThemeId } from '../theme/ThemeScope';
import { useToneColors, type Tone } from '../theme/useToneColors';
import { RADII, SPACING } from '../tokens/dimensions';
import { SHADOWS } from '../tokens/shadows';
import { AttentionRings } from './AttentionRings';

const PARENT_BUTTON_HEIGHT = 52;
const ICON_TO_HEIGHT_RATIO = { withLabel: 0.42, withoutLabel: 0.52 };
const PRESSED_SCALE = 0.96;

type Props = Pick<ViewProps, 'style'> & {
  icon: IconComponent;
  /** The accessibility label, also displayed while labels are visible. */
  label: string;
  onPress: () => void;
  /** Displayed in place of `label` while labels are hidden. */
  pictogram?: ReactNode;
  tone?: Tone;
  isDisabled?: boolean;
  isSilent?: boolean;
  /** Surrounds the button with `AttentionRings`. */
  isHighlighted?: boolean;
};

/** The pill-shaped main action. The parent theme renders it smaller and flat. */
export function PrimaryButton({
  icon,
  label,
  pictogram,
  tone = 'primary',
  isHighlighted,
  style,
  ...tapProps
}: Props) {
  const { sizes } = useWindowLayout();
  const { fillColor, contentColor } = useToneColors(tone);
  const hasLabels = useLabelVisibility();
  const isParentTheme = useThemeId() === 'parent';
  const minHeight = isParentTheme ? PARENT_BUTTON_HEIGHT : sizes.mainAction;
  const iconSize = minHeight * ICON_TO_HEIGHT_RATIO[hasLabels ? 'withLabel' : 'withoutLabel'];

  return (
    <View style={style}>
      {isHighlighted && <AttentionRings color={fillColor} />}
      <TapTarget
        accessibilityLabel={label}
        pressedScale={PRESSED_SCALE}
        style={[
          styles.button,
          isParentTheme ? styles.parentShape : styles.childShape,
          { minHeight, backgroundColor: fillColor },
        ]}
        {...tapProps}
      >
        <Icon icon={icon} size={iconSize} color={contentColor} />
        {hasLabels ? (
          <AppText
            variant={isParentTheme ? 'bodyStrong' : 'heading'}
            isCentered
            // A single word shrinks, because a second line would break it between two letters.
            numberOfLines={label.includes(' ') ? 2 : 1}
            adjustsFontSizeToFit
            style={[styles.label, { color: contentColor }]}
          >
            {label}
          </AppText>
        ) : (
          pictogram
        )}
      </TapTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  childShape: { borderRadius: RADII.pill, boxShadow: SHADOWS.control },
  parentShape: { borderRadius: RADII.group },
  label: { flexShrink: 1 },
});
