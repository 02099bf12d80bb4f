import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { ScaleInView } from '@/components/ScaleInView';
import { AppText, useLabelVisibility, useWindowLayout } from '@/design-system';
import { BADGE_IDS, type BadgeId } from '@/domain/badges';

/** Five of these fit the narrowest phone. */
const PHONE_BADGE_SIZE = 60;
/** Five labels fit the narrowest phone up to this font scale. */
const MAX_FONT_SCALE = 1.3;
const STAGGER_DELAY_MS = 90;

type Props = { litBadgeIds: readonly BadgeId[] };

export function BadgeRow({ litBadgeIds }: Props) {
  const { t } = useTranslation('arena');
  const { sizes, isTablet, isLandscape } = useWindowLayout();
  const hasLabels = useLabelVisibility();
  const tabletSize = isLandscape ? sizes.control : sizes.mainAction;
  const size = isTablet ? tabletSize : PHONE_BADGE_SIZE;

  return (
    <View style={styles.row}>
      {BADGE_IDS.map((badgeId, index) => {
        const isLit = litBadgeIds.includes(badgeId);
        const badge = <Badge badgeId={badgeId} size={size} isLit={isLit} shape="rosette" />;
        return (
          <View key={badgeId} style={styles.cell}>
            {isLit ? (
              <ScaleInView delayMs={(index + 1) * STAGGER_DELAY_MS}>{badge}</ScaleInView>
            ) : (
              badge
            )}
            {hasLabels && (
              <AppText
                aria-hidden
                variant={isLit ? 'label' : 'caption'}
                color={isLit ? 'text' : 'textSubtle'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`badges.${badgeId}`)}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // A cell with a long label takes the spare width of those with short ones.
  cell: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2 },
});
