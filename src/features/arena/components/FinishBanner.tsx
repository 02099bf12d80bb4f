import Flag from 'lucide-react-native/icons/flag';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScaleInView } from '@/components/ScaleInView';
import {
  AppText,
  CHILD_COLORS,
  Icon,
  RADII,
  SHADOWS,
  SPACING,
  useLabelVisibility,
  useWindowLayout,
} from '@/design-system';

const MAX_ASPECT_RATIO = 3.6;

export function FinishBanner() {
  const { t } = useTranslation('arena');
  const { sizes } = useWindowLayout();
  const hasLabels = useLabelVisibility();

  return (
    <ScaleInView
      accessible
      role="heading"
      accessibilityLabel={t('summary.finish')}
      style={[styles.banner, { height: sizes.control, maxWidth: MAX_ASPECT_RATIO * sizes.control }]}
    >
      <Icon icon={Flag} />
      {hasLabels ? (
        <AppText variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
          {t('finishBanner')}
        </AppText>
      ) : (
        <Icon icon={PartyPopper} />
      )}
    </ScaleInView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: CHILD_COLORS.surface,
    backgroundColor: CHILD_COLORS.selected,
    boxShadow: SHADOWS.control,
  },
  label: { flexShrink: 1 },
});
