import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';

import {
  AppText,
  CHILD_COLORS,
  Icon,
  RADII,
  SHADOWS,
  SPACING,
  TapTarget,
  useWindowLayout,
} from '@/design-system';
import { countCodePoints } from '@/domain/typedText';

/** A longer name needs two lines between the corner buttons of a phone. */
const MAX_SINGLE_LINE_LENGTH = 10;
const ICON_SCALE = 0.8;

type Props = Pick<ViewProps, 'style'> & { name: string; onPress: () => void };

export function NameButton({ name, onPress, style }: Props) {
  const { t } = useTranslation('robotDetail');
  const { sizes, isTablet } = useWindowLayout();
  const isSingleLine = isTablet || countCodePoints(name) <= MAX_SINGLE_LINE_LENGTH;

  return (
    <TapTarget
      accessibilityLabel={t('rename.open', { name })}
      onPress={onPress}
      style={[
        styles.pill,
        !isSingleLine && styles.twoLinePill,
        { minHeight: sizes.control },
        style,
      ]}
    >
      <AppText
        variant={isSingleLine ? 'heading' : 'bodyStrong'}
        isCentered
        numberOfLines={isSingleLine ? 1 : 2}
        adjustsFontSizeToFit
        style={styles.name}
      >
        {name}
      </AppText>
      <Icon icon={Pencil} size={sizes.icon * ICON_SCALE} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
  twoLinePill: { paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  name: { flexShrink: 1 },
});
