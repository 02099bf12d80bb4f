import { StyleSheet } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { AppText } from '../primitives/AppText';
import type { IconComponent } from '../primitives/Icon';
import { TapTarget } from '../primitives/TapTarget';
import { useLabelVisibility } from '../theme/LabelVisibilityContext';
import { useThemeColors } from '../theme/ThemeScope';
import type { Tone } from '../theme/useToneColors';
import { RADII, SPACING } from '../tokens/dimensions';
import { SHADOWS } from '../tokens/shadows';
import { IconBadge } from './IconBadge';

const LABELED_BADGE_SCALE = 0.82;

type Props = {
  icon: IconComponent;
  /** The accessibility label, also displayed while labels are visible. */
  label: string;
  /** Fill of the disc behind the icon. */
  tone: Tone;
  onPress: () => void;
  isDisabled?: boolean;
};

/** A secondary action. Tiles in a row share its width equally. */
export function ActionTile({ icon, label, tone, ...tapProps }: Props) {
  const colors = useThemeColors();
  const { sizes } = useWindowLayout();
  const hasLabels = useLabelVisibility();
  const badgeDiameter = sizes.control * (hasLabels ? LABELED_BADGE_SCALE : 1);

  return (
    <TapTarget
      accessibilityLabel={label}
      style={[
        styles.tile,
        { minHeight: sizes.mainAction + sizes.gutter, backgroundColor: colors.surface },
      ]}
      {...tapProps}
    >
      <IconBadge icon={icon} tone={tone} diameter={badgeDiameter} />
      {hasLabels && (
        <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </AppText>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.tile,
    boxShadow: SHADOWS.control,
  },
});
