import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScaleInView } from '@/components/ScaleInView';
import { AppText, CHILD_COLORS, Icon, RADII, SPACING } from '@/design-system';
import { truncateDistanceM } from '@/domain/truncateDistanceM';

import type { ArenaState } from '../arenaState';

type Props = { state: ArenaState };

/** The distance of a result, after that of the previous robot if there is one. */
export function DistancePill({ state: { outcome, recording, hasReachedFinish } }: Props) {
  const { t } = useTranslation('arena');
  if (outcome === null || recording === null) {
    return null;
  }
  const { previousDistanceM } = recording;
  const values = { distanceM: truncateDistanceM(outcome.distanceM) };
  const previousValues = previousDistanceM !== null && {
    distanceM: truncateDistanceM(previousDistanceM),
  };

  return (
    <ScaleInView style={styles.pill}>
      {previousValues && (
        <>
          <AppText
            variant="label"
            color="surfaceMuted"
            accessibilityLabel={t('spokenPreviousDistance', previousValues)}
          >
            {t('distance', previousValues)}
          </AppText>
          <Icon icon={ArrowRight} size={SPACING.md} color={CHILD_COLORS.surfaceMuted} />
        </>
      )}
      {hasReachedFinish && <Icon icon={Trophy} color={CHILD_COLORS.selected} />}
      <AppText variant="heading" color="surface" accessibilityLabel={t('spokenDistance', values)}>
        {t('distance', values)}
      </AppText>
    </ScaleInView>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.text,
  },
});
