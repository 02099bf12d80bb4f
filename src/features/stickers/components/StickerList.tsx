import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getAvatarBackgroundColor } from '@/components/ProfileAvatar';
import { TileGrid } from '@/components/TileGrid';
import { AppText, CHILD_COLORS, SPACING, useLabelVisibility } from '@/design-system';
import { COLOR_SCHEMES } from '@/domain/colorSchemes';
import { STICKER_POSES, type Robot, type StickerPose } from '@/domain/records';
import { STOCK_STICKER_IDS, type StockStickerId } from '@/domain/stockStickers';
import { useStickers } from '@/state/hooks';

import type { StickerSelection } from '../hooks/useStickerMaker';
import { StickerThumbnail } from './StickerThumbnail';
import { StickerTile } from './StickerTile';
import { StoredSticker } from './StoredSticker';

const COLUMN_COUNT = 3;

type Props = {
  robot: Robot;
  selectedStockId: StockStickerId | null;
  onSelect: (changes: Partial<StickerSelection>) => void;
};

/** The robot's own stickers, once it has any, above the stock pack. */
export function StickerList({ robot, selectedStockId, onSelect }: Props) {
  const { t } = useTranslation('stickers');
  const hasLabels = useLabelVisibility();
  const hasOwnStickers = useStickers(robot.id).length > 0;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {hasOwnStickers && (
        <View style={styles.section}>
          <AppText variant="bodyStrong" color="textSubtle" role="heading" style={styles.heading}>
            {hasLabels ? t('pack.ownTitle', { name: robot.name }) : robot.name}
          </AppText>
          <TileGrid columnCount={COLUMN_COUNT}>
            {STICKER_POSES.map((pose) => (
              <RobotStickerTile key={pose} robot={robot} pose={pose} onSelect={onSelect} />
            ))}
          </TileGrid>
        </View>
      )}
      <View role="radiogroup" accessibilityLabel={t('pack.stockTitle')} style={styles.section}>
        {hasLabels && hasOwnStickers && (
          <AppText variant="bodyStrong" color="textSubtle" role="heading" style={styles.heading}>
            {t('pack.stockTitle')}
          </AppText>
        )}
        <TileGrid columnCount={COLUMN_COUNT}>
          {STOCK_STICKER_IDS.map((stockId, index) => (
            <StickerTile
              key={stockId}
              accessibilityLabel={t(`stock.${stockId}`)}
              backgroundColor={getAvatarBackgroundColor(index % COLOR_SCHEMES.length)}
              isChecked={stockId === selectedStockId}
              onPress={() => onSelect({ stockId })}
            >
              <StickerThumbnail subject={{ type: 'stock', stockId }} />
            </StickerTile>
          ))}
        </TileGrid>
      </View>
    </ScrollView>
  );
}

type TileProps = Pick<Props, 'robot' | 'onSelect'> & { pose: StickerPose };

function RobotStickerTile({ robot, pose, onSelect }: TileProps) {
  const { t } = useTranslation('stickers');
  const sticker = useStickers(robot.id).find((candidate) => candidate.pose === pose);
  const labelValues = { name: robot.name, pose: t(`poses.${pose}`) };
  const hasNameBanner = sticker?.hasNameBanner ?? false;

  return (
    <StickerTile
      accessibilityLabel={t(sticker ? 'robotSticker' : 'pack.unmadeSticker', labelValues)}
      backgroundColor={sticker ? CHILD_COLORS.infoSoft : CHILD_COLORS.background}
      isDashed={!sticker}
      onPress={() => onSelect({ stockId: null, pose, hasNameBanner })}
    >
      {sticker ? (
        <StoredSticker robot={robot} sticker={sticker} />
      ) : (
        <StickerThumbnail subject={{ type: 'robot', robot, pose }} isFaded />
      )}
    </StickerTile>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.md, paddingTop: SPACING.xs },
  section: { gap: SPACING.xs },
  heading: { paddingLeft: SPACING.xs },
});
