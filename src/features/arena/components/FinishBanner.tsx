import Flag from 'lucide-react-native/icons/flag';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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

import { ScaleInView } from './ScaleInView';

export function FinishBanner() {
  const { t } = useTranslation('arena');
  const { sizes } = useWindowLayout();
  const hasLabels = useLabelVisibility();

  return (
    <ScaleInView
      accessible
      role="heading"
      accessibilityLabel={t('summary.finish')}
      style={[styles.banner, { height: sizes.control, paddingHorizontal: sizes.gutter }]}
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
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: CHILD_COLORS.surface,
    backgroundColor: CHILD_COLORS.selected,
    boxShadow: SHADOWS.control,
  },
  label: { flexShrink: 1 },
});
