import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { OverlayHeader } from '@/components/OverlayHeader';
import { getAvatarBackgroundColor } from '@/components/ProfileAvatar';
import {
  AppText,
  CHILD_COLORS,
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
/** The columns that fit on the narrowest phone. Each thumbnail is rasterized when it mounts. */
const VISIBLE_COLUMN_COUNT = 3;

type Props = {
  robots: readonly Robot[];
  onSelectSlot: (slot: number) => void;
  onClose: () => void;
};

function splitIntoColumns(robots: readonly Robot[]): Robot[][] {
  const rowCount = Math.min(MAX_ROW_COUNT, Math.ceil(robots.length / VISIBLE_COLUMN_COUNT));
  return robots.flatMap((_, index) =>
    index % rowCount === 0 ? [robots.slice(index, index + rowCount)] : [],
  );
}

/** A grid of every robot, which jumps to the pedestal of the selected one. */
export function RobotOverviewSheet({ robots, onSelectSlot, onClose }: Props) {
  const { t } = useTranslation('showroom');
  const { sizes } = useWindowLayout();

  return (
    <ModalOverlay variant="sheet" onClose={onClose}>
      <OverlayHeader title={t('allRobots')} icon={LayoutGrid} onClose={onClose} />
      <FlatList
        horizontal
        data={splitIntoColumns(robots)}
        initialNumToRender={VISIBLE_COLUMN_COUNT + 1}
        maxToRenderPerBatch={2}
        windowSize={3}
        contentContainerStyle={{ padding: sizes.gutter }}
        renderItem={({ item: column }) => (
          <View style={styles.column}>
            {column.map((robot) => (
              <RobotTile
                key={robot.id}
                robot={robot}
                onPress={() => onSelectSlot(robot.showroomSlot)}
              />
            ))}
          </View>
        )}
      />
    </ModalOverlay>
  );
}

function RobotTile({ robot, onPress }: { robot: Robot; onPress: () => void }) {
  const { t } = useTranslation('showroom');
  const width = useWindowLayout().sizes.trayTile;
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
  column: { gap: SPACING.xs, paddingRight: SPACING.xs },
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
