import Weight from 'lucide-react-native/icons/weight';
import { View } from 'react-native';

import { IconBadge } from '@/design-system';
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

type Props = { trait: PartTrait; size: number };

/** Decorative: the caller names the trait for screen readers. */
export function PartTraitBadge({ trait, size }: Props) {
  return (
    <View aria-hidden testID={`trait-${trait}`}>
      {trait === 'heavy' ? (
        <IconBadge icon={Weight} tone="surface" diameter={size} />
      ) : (
        <Badge badgeId={BADGE_IDS_BY_TRAIT[trait]} size={size} isLit shape="disc" />
      )}
    </View>
  );
}
