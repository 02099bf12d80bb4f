import Weight from 'lucide-react-native/icons/weight';
import { StyleSheet, View } from 'react-native';

import { CHILD_COLORS, Icon, RADII } from '@/design-system';
import type { BadgeId } from '@/domain/badges';
import type { PartTrait } from '@/domain/partTraits';

import { Badge } from './Badge';

/** A trait looks like the arena badge that it helps to earn. */
const BADGE_IDS_BY_TRAIT: Record<Exclude<PartTrait, 'heavy'>, BadgeId> = {
  walks: 'walked',
  runs: 'ran',
  hops: 'hopped',
  lifts: 'flew',
};

const ICON_SCALE = 0.58;

type Props = { trait: PartTrait; size: number };

/** Decorative: the caller names the trait for screen readers. */
export function PartTraitBadge({ trait, size }: Props) {
  return (
    <View aria-hidden>
      {trait === 'heavy' ? (
        <View style={[styles.heavyDisc, { width: size, height: size }]}>
          <Icon icon={Weight} size={size * ICON_SCALE} color={CHILD_COLORS.surface} />
        </View>
      ) : (
        <Badge badgeId={BADGE_IDS_BY_TRAIT[trait]} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heavyDisc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.textSubtle,
  },
});
