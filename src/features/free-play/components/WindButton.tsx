import { useTranslation } from 'react-i18next';

import { PlaygroundPictogram } from '@/components/PlaygroundPictogram';
import { RoundButton, useWindowLayout } from '@/design-system';
import { getItem } from '@/domain/arrays';
import { WIND_IDS, type WindId } from '@/simulation/free-play/conditions';

const PICTOGRAM_TO_DIAMETER_RATIO = 0.76;

type Props = {
  windId: WindId;
  isHighlighted: boolean;
  onSelect: (windId: WindId) => void;
};

/** Shows the wind as a windsock. Each press selects the next wind. */
export function WindButton({ windId, isHighlighted, onSelect }: Props) {
  const { t } = useTranslation('freePlay');
  const size = useWindowLayout().sizes.control;
  const nextWindId = getItem(WIND_IDS, (WIND_IDS.indexOf(windId) + 1) % WIND_IDS.length);

  return (
    <RoundButton
      isHighlighted={isHighlighted}
      accessibilityLabel={t(`winds.${windId}`)}
      accessibilityHint={t('windHint')}
      onPress={() => onSelect(nextWindId)}
    >
      <PlaygroundPictogram pictogramId={windId} size={size * PICTOGRAM_TO_DIAMETER_RATIO} />
    </RoundButton>
  );
}
