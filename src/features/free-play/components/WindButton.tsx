import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CHILD_COLORS, RADII, SHADOWS, TapTarget, useWindowLayout } from '@/design-system';
import { getItem } from '@/domain/arrays';
import { WIND_IDS, type WindId } from '@/simulation/free-play/conditions';

import { Pictogram } from './Pictogram';

const PICTOGRAM_TO_DIAMETER_RATIO = 0.76;

type Props = { windId: WindId; onSelect: (windId: WindId) => void };

/** Shows the wind as a windsock. Each press selects the next wind. */
export function WindButton({ windId, onSelect }: Props) {
  const { t } = useTranslation('freePlay');
  const size = useWindowLayout().sizes.control;
  const nextWindId = getItem(WIND_IDS, (WIND_IDS.indexOf(windId) + 1) % WIND_IDS.length);

  return (
    <TapTarget
      accessibilityLabel={t(`winds.${windId}`)}
      accessibilityHint={t('windHint')}
      onPress={() => onSelect(nextWindId)}
      style={[styles.button, { width: size, height: size }]}
    >
      <Pictogram pictogramId={windId} size={size * PICTOGRAM_TO_DIAMETER_RATIO} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
});
