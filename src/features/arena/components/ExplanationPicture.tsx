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
  const icon = EXPLANATION_ICONS[id];

  return (
    <View style={styles.row}>
      <PartPicture
        part={part}
        colorScheme={colorScheme}
        size={sizes.mainAction}
        isFlipped={isFlipped}
        isMissing={isMissing}
        cornerIcon={hasLabels ? icon : undefined}
      />
      {!hasLabels && <IconBadge icon={icon} tone="selected" diameter={sizes.largeControl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
