import ArrowBigLeft from 'lucide-react-native/icons/arrow-big-left';
import ArrowBigRight from 'lucide-react-native/icons/arrow-big-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import FlipHorizontal from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  CHILD_COLORS,
  Icon,
  IconBadge,
  RADII,
  SPACING,
  useLabelVisibility,
  useWindowLayout,
} from '@/design-system';
import { getPart } from '@/domain/partCatalog';
import { findPlacedPart } from '@/domain/skeleton';
import { truncateDistanceM } from '@/domain/truncateDistanceM';
import type { Hint } from '@/simulation/diagnosis/searchHint';

import { getChangeType } from '../explanation';
import type { TestDesign } from '../scene/arenaScene';
import { PartPicture } from './PartPicture';

/** Tells the two sides of a flip apart even when the part is symmetric. */
function getFacingIcon(isFlipped: boolean) {
  return isFlipped ? ArrowBigLeft : ArrowBigRight;
}

type Props = { design: TestDesign; hint: Hint };

/** The old part, an arrow or the Builder's flip symbol, the new part, and the predicted result. */
export function HintedChange({ design: { parts, colorScheme }, hint }: Props) {
  const { t } = useTranslation('arena');
  const { sizes } = useWindowLayout();
  const hasLabels = useLabelVisibility();
  const { change, outcome, hasReachedFinish } = hint;
  const oldPart = findPlacedPart(parts, change.slot);
  const changeType = getChangeType(parts, change);
  const isFlip = changeType === 'flip';
  const size = hasLabels ? sizes.control : sizes.largeControl;

  return (
    <View style={styles.row}>
      <View style={styles.change}>
        <View style={styles.pictures}>
          <PartPicture
            part={oldPart?.definition}
            colorScheme={colorScheme}
            size={size}
            isFlipped={oldPart?.isFlipped}
            isMissing={changeType === 'add'}
            cornerIcon={isFlip ? getFacingIcon(!change.flipped) : undefined}
          />
          {isFlip ? (
            <IconBadge icon={FlipHorizontal} tone="info" diameter={sizes.icon} />
          ) : (
            <Icon icon={ArrowRight} />
          )}
          <PartPicture
            part={getPart(change.partId)}
            colorScheme={colorScheme}
            size={size}
            isFlipped={change.flipped}
            cornerIcon={isFlip ? getFacingIcon(change.flipped) : undefined}
          />
        </View>
        {hasLabels && (
          <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
            {t(`hint.changes.${changeType}`)}
          </AppText>
        )}
      </View>
      <View style={[styles.result, { width: sizes.largeControl }]}>
        <Icon icon={hasReachedFinish ? Flag : Footprints} />
        <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
          {t('distance', { distanceM: truncateDistanceM(outcome.distanceM) })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xxs },
  change: { flex: 1, alignItems: 'center', gap: 2 },
  pictures: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  result: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.group,
    backgroundColor: CHILD_COLORS.success,
  },
});
