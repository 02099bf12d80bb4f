import { useTranslation } from 'react-i18next';

import { AppText, Icon, RADII, SPACING, useThemeColors, type IconComponent } from '@/design-system';

import { FocusCard } from '../focus/FocusCard';
import type { FocusTargetProps } from '../focus/FocusTarget';
import { createScaledStyles, useTvScale } from '../layout/tvScale';

const ICON_SIZE = 22;

type Props = Omit<FocusTargetProps, 'accessibilityLabel'> & {
  icon: IconComponent;
  label: string;
  /** Replaces `label` while the button's request runs. */
  isPending?: boolean;
};

export function TvButton({ icon, label, isPending, ...targetProps }: Props) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const scale = useTvScale();
  const colors = useThemeColors();
  const text = isPending ? t('pending') : label;

  return (
    <FocusCard
      accessibilityLabel={text}
      focusedColor={colors.selected}
      style={styles.button}
      {...targetProps}
    >
      <Icon icon={icon} size={ICON_SIZE * scale} />
      <AppText variant="bodyStrong" numberOfLines={1}>
        {text}
      </AppText>
    </FocusCard>
  );
}

const useStyles = createScaledStyles({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    height: 48,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
});
