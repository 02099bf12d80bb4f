import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { OverlayHeader } from '@/components/OverlayHeader';
import { getAvatarBackgroundColor } from '@/components/ProfileAvatar';
import {
  AppText,
  CHILD_COLORS,
  MAX_CONTENT_WIDTH,
  ModalOverlay,
  RADII,
  SHADOWS,
  SPACING,
  TapTarget,
  useWindowLayout,
} from '@/design-system';
import type { Robot } from '@/domain/records';
import { RobotThumbnail } from '@/rendering/robot/RobotThumbnail';

const MAX_ROW_COUNT = 3;
const WHOLE_COLUMN_COUNTS = { phone: 3, tablet: 4 };
/** The visible fraction of the next column, which shows that the grid scrolls. */
const PARTIAL_COLUMN_FRACTION = 0.45;

type Props = {
  robots: readonly Robot[];
  onSelectSlot: (slot: number) => void;
  onClose: () => void;
};

function splitIntoColumns(robots: readonly Robot[], wholeColumnCount: number): Robot[][] {
  const rowCount = Math.min(MAX_ROW_COUNT, Math.ceil(robots.length / wholeColumnCount));
  return robots.flatMap((_, index) =>
    index % rowCount === 0 ? [robots.slice(index, index + rowCount)] : [],
  );
}

/** A grid of every robot, which jumps to the pedestal of the selected one. */
export function RobotOverviewSheet({ robots, onSelectSlot, onClose }: Props) {
  const { t } = useTranslation('showroom');
  const { width, sizes, isTablet } = useWindowLayout();
  const wholeColumnCount = WHOLE_COLUMN_COUNTS[isTablet ? 'tablet' : 'phone'];
  const gridWidth = Math.min(width, MAX_CONTENT_WIDTH) - sizes.gutter;
  const columnWidth = Math.floor(gridWidth / (wholeColumnCount + PARTIAL_COLUMN_FRACTION));

  return (
    <ModalOverlay variant="sheet" onClose={onClose}>
      <OverlayHeader title={t('allRobots')} icon={LayoutGrid} onClose={onClose} />
      <FlatList
        horizontal
        data={splitIntoColumns(robots, wholeColumnCount)}
        // Each thumbnail is rasterized when it mounts.
        initialNumToRender={wholeColumnCount + 1}
        maxToRenderPerBatch={2}
        windowSize={3}
        contentContainerStyle={[styles.grid, { padding: sizes.gutter }]}
        renderItem={({ item: column }) => (
          <View style={styles.column}>
            {column.map((robot) => (
              <RobotTile
                key={robot.id}
                robot={robot}
                width={columnWidth - SPACING.xs}
                onPress={() => onSelectSlot(robot.showroomSlot)}
              />
            ))}
          </View>
        )}
      />
    </ModalOverlay>
  );
}

type TileProps = { robot: Robot; width: number; onPress: () => void };

function RobotTile({ robot, width, onPress }: TileProps) {
  const { t } = useTranslation('showroom');
  const { name, parts, colorScheme } = robot;
  const number = robot.showroomSlot + 1;

  return (
    <TapTarget
      accessibilityLabel={t('robotOnPedestal', { name, number })}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      <View style={[styles.picture, { backgroundColor: getAvatarBackgroundColor(colorScheme) }]}>
        <RobotThumbnail parts={parts} colorScheme={colorScheme} size={width - SPACING.md} />
      </View>
      <View style={styles.number}>
        <AppText variant="label" color="textSubtle">
          {number}
        </AppText>
      </View>
      <AppText variant="label" isCentered numberOfLines={1}>
        {name}
      </AppText>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, justifyContent: 'center' },
  column: { gap: SPACING.xs, paddingHorizontal: SPACING.xs / 2 },
  tile: {
    gap: SPACING.xxs,
    padding: SPACING.xxs,
    borderRadius: RADII.chip,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
  picture: { alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: RADII.group },
  number: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingVertical: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    borderTopLeftRadius: RADII.chip,
    borderBottomRightRadius: RADII.group,
    backgroundColor: CHILD_COLORS.surface,
  },
});
