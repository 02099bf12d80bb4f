import { StyleSheet, View } from 'react-native';

import { AppText } from '@/design-system';
import type { BadgeId } from '@/domain/badges';
import { countCodePoints } from '@/domain/typedText';
import {
  PEDESTAL_DEPTH_CM,
  PEDESTAL_RIM_HEIGHT_CM,
  PEDESTAL_SHADE_WIDTH_CM,
} from '@/rendering/showroom/recordPedestal';
import { PEDESTAL_SIZE } from '@/rendering/showroom/showroomLayout';

import { Badge } from './Badge';

const FONT_SIZES_CM = { number: 12.5, shortName: 14.5, longName: 11.5 };
const MAX_SHORT_NAME_LENGTH = 10;
/** The side of a pedestal cannot grow with the system font. Robot Detail shows a name larger. */
const MAX_FONT_SCALE = 1.15;
const NAME_WIDTH_CM = 100;
const MAX_BADGE_SIZE_CM = 23;
const BADGE_GAP_CM = 2;

type Props = {
  number: number;
  name: string | undefined;
  badgeIds: readonly BadgeId[];
  /** Points per centimeter. */
  scale: number;
};

/** The text and badges on the side of a pedestal. The pedestal's control announces them. */
export function PedestalLabel({ number, name = '', badgeIds, scale }: Props) {
  const isShortName = countCodePoints(name) <= MAX_SHORT_NAME_LENGTH;
  const badgeSizeCm = Math.min(MAX_BADGE_SIZE_CM, NAME_WIDTH_CM / badgeIds.length - BADGE_GAP_CM);
  const sideSize = {
    width: 2 * PEDESTAL_SIZE.radiusCm * scale,
    height: (PEDESTAL_SIZE.heightCm - PEDESTAL_RIM_HEIGHT_CM) * scale,
  };
  const numberStyle = {
    width: PEDESTAL_SHADE_WIDTH_CM * scale,
    marginLeft: scale,
    // The side curves upwards at its edges.
    marginBottom: PEDESTAL_DEPTH_CM * scale,
    fontSize: FONT_SIZES_CM.number * scale,
  };

  return (
    <View aria-hidden style={[styles.row, sideSize]}>
      <AppText
        variant="label"
        color="textSubtle"
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={numberStyle}
      >
        {number}
      </AppText>
      <View style={{ width: NAME_WIDTH_CM * scale, gap: BADGE_GAP_CM * scale }}>
        <AppText
          variant="label"
          isCentered
          numberOfLines={isShortName ? 1 : 2}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={isShortName ? MAX_FONT_SCALE : 1}
          style={{ fontSize: FONT_SIZES_CM[isShortName ? 'shortName' : 'longName'] * scale }}
        >
          {name}
        </AppText>
        <View style={[styles.badges, { gap: BADGE_GAP_CM * scale }]}>
          {badgeIds.map((badgeId) => (
            <Badge key={badgeId} badgeId={badgeId} size={badgeSizeCm * scale} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  badges: { flexDirection: 'row', justifyContent: 'center' },
});
