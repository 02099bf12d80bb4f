import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArenaPictogram } from '@/components/ArenaPictogram';
import { Badge } from '@/components/Badge';
import {
  AppText,
  CHILD_COLORS,
  RADII,
  SPACING,
  useLabelVisibility,
  useWindowLayout,
} from '@/design-system';
import { listEarnedBadges } from '@/domain/badges';
import type { TestResult } from '@/domain/records';
import { truncateDistanceM } from '@/domain/truncateDistanceM';

// In units of the control size. More than three badges shrink, so that the card keeps one row.
const MAX_BADGE_SIZE = 0.8;
const MAX_BADGE_ROW_WIDTH = 2.4;

type Props = { result: TestResult };

export function LastTestSummary({ result }: Props) {
  const { t } = useTranslation(['arena', 'robotDetail']);
  const { sizes } = useWindowLayout();
  const hasLabels = useLabelVisibility();
  const pictogramSize = sizes.icon + SPACING.sm;
  const badgeIds = listEarnedBadges(result);
  const badgeSize = sizes.control * Math.min(MAX_BADGE_SIZE, MAX_BADGE_ROW_WIDTH / badgeIds.length);
  const arenaName = t(`arenas.${result.arenaId}`);
  const distanceM = truncateDistanceM(result.distanceM);
  const details = [
    arenaName,
    t('spokenDistance', { distanceM }),
    ...badgeIds.map((badgeId) => t(`badges.${badgeId}`)),
  ].join(', ');

  return (
    <View
      accessible
      role="summary"
      accessibilityLabel={t('robotDetail:lastTest', { details })}
      style={styles.card}
    >
      {badgeIds.length > 0 && (
        <View style={styles.badges}>
          {badgeIds.map((badgeId) => (
            <Badge key={badgeId} badgeId={badgeId} shape="rosette" size={badgeSize} />
          ))}
        </View>
      )}
      <View style={styles.run}>
        <View style={[styles.arena, { width: pictogramSize, height: pictogramSize }]}>
          <ArenaPictogram arenaId={result.arenaId} />
        </View>
        <View>
          <AppText variant="bodyStrong">{t('distance', { distanceM })}</AppText>
          {hasLabels && (
            <AppText variant="label" color="textSubtle">
              {arenaName}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    columnGap: SPACING.md,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.tile,
    // Translucent and without a shadow, so that it does not look like a button.
    backgroundColor: `${CHILD_COLORS.surface}B8`,
  },
  badges: { flexDirection: 'row' },
  arena: { overflow: 'hidden', borderRadius: SPACING.sm },
  run: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
