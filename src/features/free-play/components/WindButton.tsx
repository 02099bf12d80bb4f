import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaygroundPictogram } from '@/components/PlaygroundPictogram';
import {
  AttentionRings,
  CHILD_COLORS,
  RADII,
  SHADOWS,
  TapTarget,
  useWindowLayout,
} from '@/design-system';
import { getItem } from '@/domain/arrays';
import { WIND_IDS, type WindId } from '@/simulation/free-play/conditions';

const PICTOGRAM_TO_DIAMETER_RATIO = 0.76;

type Props = {
  windId: WindId;
  /** Surrounds the button with `AttentionRings`. */
  isHighlighted: boolean;
  onSelect: (windId: WindId) => void;
};

/** Shows the wind as a windsock. Each press selects the next wind. */
export function WindButton({ windId, isHighlighted, onSelect }: Props) {
  const { t } = useTranslation('freePlay');
  const size = useWindowLayout().sizes.control;
  const nextWindId = getItem(WIND_IDS, (WIND_IDS.indexOf(windId) + 1) % WIND_IDS.length);

  return (
    <View style={{ width: size, height: size }}>
      {isHighlighted && <AttentionRings />}
      <TapTarget
        accessibilityLabel={t(`winds.${windId}`)}
        accessibilityHint={t('windHint')}
        onPress={() => onSelect(nextWindId)}
        style={styles.button}
      >
        <PlaygroundPictogram pictogramId={windId} size={size * PICTOGRAM_TO_DIAMETER_RATIO} />
      </TapTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
});
