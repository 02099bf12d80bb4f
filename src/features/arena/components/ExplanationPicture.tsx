import { StyleSheet, View } from 'react-native';

import { IconBadge, SPACING, useLabelVisibility, useWindowLayout } from '@/design-system';

import type { Explanation } from '../explanation';
import { EXPLANATION_ICONS } from './explanationIcons';
import { PartPicture } from './PartPicture';

type Props = { explanation: Explanation; colorScheme: number };

/** The responsible part with the glyph of the cause, which is larger when no sentence follows. */
export function ExplanationPicture({ explanation, colorScheme }: Props) {
  const { sizes } = useWindowLayout();
  const hasLabels = useLabelVisibility();
  const { id, part, isFlipped, isMissing } = explanation;

  return (
    <View style={styles.row}>
      <PartPicture
        part={part}
        colorScheme={colorScheme}
        size={sizes.mainAction}
        isFlipped={isFlipped}
        isMissing={isMissing}
      />
      <View style={hasLabels && styles.cornerGlyph}>
        <IconBadge
          icon={EXPLANATION_ICONS[id]}
          tone="selected"
          diameter={hasLabels ? sizes.largeControl / 2 : sizes.largeControl}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  cornerGlyph: { position: 'absolute', right: -SPACING.xs, bottom: -SPACING.xs },
});
