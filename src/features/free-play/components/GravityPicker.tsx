import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaygroundPictogram } from '@/components/PlaygroundPictogram';
import { CHILD_COLORS, RADII, SHADOWS, SPACING, TapTarget, useWindowLayout } from '@/design-system';
import { GRAVITY_IDS, type GravityId } from '@/simulation/free-play/conditions';

const RING_WIDTH = 3;
const RING_GAP = 2;

type Props = { selectedId: GravityId; onSelect: (gravityId: GravityId) => void };

export function GravityPicker({ selectedId, onSelect }: Props) {
  const { t } = useTranslation('freePlay');
  const size = useWindowLayout().sizes.control;

  return (
    <View role="radiogroup" aria-label={t('gravityPicker')} style={styles.pill}>
      {GRAVITY_IDS.map((gravityId) => (
        <TapTarget
          key={gravityId}
          role="radio"
          accessibilityLabel={t(`gravities.${gravityId}`)}
          isChecked={gravityId === selectedId}
          onPress={() => onSelect(gravityId)}
          style={[
            styles.option,
            { width: size, height: size },
            gravityId === selectedId && styles.selectedOption,
          ]}
        >
          <PlaygroundPictogram pictogramId={gravityId} size={size - 2 * (RING_WIDTH + RING_GAP)} />
        </TapTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    padding: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADII.pill,
  },
  selectedOption: { borderColor: CHILD_COLORS.text },
});
