import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TileGrid } from '@/components/TileGrid';
import { CHILD_COLORS } from '@/design-system';
import { STICKER_POSES, type Robot, type StickerPose } from '@/domain/records';

import { StickerThumbnail } from './StickerThumbnail';
import { StickerTile } from './StickerTile';

type Props = {
  robot: Robot;
  /** Null while a stock sticker is selected. */
  selectedPose: StickerPose | null;
  onSelect: (pose: StickerPose) => void;
};

export function PosePicker({ robot, selectedPose, onSelect }: Props) {
  const { t } = useTranslation('stickers');

  return (
    <View role="radiogroup" accessibilityLabel={t('posePicker')}>
      <TileGrid columnCount={STICKER_POSES.length}>
        {STICKER_POSES.map((pose) => (
          <StickerTile
            key={pose}
            accessibilityLabel={t(`poses.${pose}`)}
            backgroundColor={CHILD_COLORS.backgroundStrong}
            isChecked={pose === selectedPose}
            onPress={() => onSelect(pose)}
          >
            <StickerThumbnail subject={{ type: 'robot', robot, pose }} />
          </StickerTile>
        ))}
      </TileGrid>
    </View>
  );
}
