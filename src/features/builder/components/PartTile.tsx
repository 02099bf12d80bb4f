import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PartTraitBadge } from '@/components/PartTraitBadge';
import {
  AppText,
  AttentionRings,
  CHILD_COLORS,
  RADII,
  SPACING,
  TapTarget,
  useLabelVisibility,
  useWindowLayout,
} from '@/design-system';
import type { PartDef } from '@/domain/partDef';
import { listPartTraits } from '@/domain/partTraits';
import { usePartText } from '@/hooks/usePartText';
import { PartThumbnail } from '@/rendering/robot/RobotThumbnail';

import type { DragController } from '../hooks/useDragController';
import { useTileGesture } from '../hooks/useTileGesture';
import type { TrayLayout } from '../trayLayout';

const DRAGGED_OPACITY = 0.25;

function getCellStyle({ isVertical, tilesPerLine, tileLength, gap }: TrayLayout): ViewStyle {
  return isVertical
    ? { width: `${100 / tilesPerLine}%`, paddingRight: gap, marginBottom: gap }
    : { width: tileLength, marginRight: gap };
}

type Props = {
  part: PartDef;
  colorScheme: number;
  isInUse: boolean;
  isHinted: boolean;
  tray: TrayLayout;
  dragController: DragController;
  onPress: (partId: string) => void;
};

export function PartTile({
  part,
  colorScheme,
  isInUse,
  isHinted,
  tray,
  dragController,
  onPress,
}: Props) {
  const { t } = useTranslation('builder');
  const { sizes } = useWindowLayout();
  const hasLabels = useLabelVisibility();
  const partId = part.id;
  const { name, description } = usePartText()(partId);
  const traits = listPartTraits(part);
  const { isVertical, tileLength, tileHeight } = tray;
  const label = [name, ...traits.map((trait) => t(`traits.${trait}`))].join(', ');

  const { drags } = dragController;
  const gesture = useTileGesture(dragController, { partId, colorScheme, isVertical });
  const thumbnailStyle = useAnimatedStyle(() => {
    const isDragged = drags.get().some((drag) => drag.id === partId && drag.phase !== 'pressed');
    return { opacity: isDragged ? DRAGGED_OPACITY : 1 };
  });

  return (
    <GestureDetector gesture={gesture} touchAction={isVertical ? 'pan-y' : 'pan-x'}>
      <View collapsable={false} style={getCellStyle(tray)}>
        <TapTarget
          accessibilityLabel={isHinted ? t('hintedPart.label', { label }) : label}
          accessibilityHint={description}
          isSelected={isInUse}
          isSilent
          onPress={() => onPress(partId)}
          style={[
            styles.tile,
            { height: tileHeight },
            isInUse && styles.inUseTile,
            isHinted && styles.hintedTile,
          ]}
        >
          {isHinted && (
            <View style={[styles.rings, { width: tileLength / 2, height: tileLength / 2 }]}>
              <AttentionRings color={CHILD_COLORS.info} />
            </View>
          )}
          <Animated.View style={thumbnailStyle}>
            <PartThumbnail part={part} colorScheme={colorScheme} size={tray.thumbnailSize} />
          </Animated.View>
          {hasLabels && (
            <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
              {name}
            </AppText>
          )}
          {(isInUse || isHinted) && (
            <View style={[styles.outline, isHinted && styles.hintedOutline]} />
          )}
          <View style={styles.traits}>
            {traits.map((trait) => (
              <PartTraitBadge key={trait} trait={trait} size={sizes.icon - SPACING.xxs} />
            ))}
          </View>
        </TapTarget>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.tile,
    backgroundColor: CHILD_COLORS.background,
  },
  inUseTile: { backgroundColor: CHILD_COLORS.backgroundStrong },
  hintedTile: { backgroundColor: CHILD_COLORS.infoSoft },
  // The rings stay inside the tile, because the list clips its content.
  rings: { position: 'absolute' },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderRadius: RADII.tile,
    borderColor: CHILD_COLORS.text,
  },
  hintedOutline: { borderColor: CHILD_COLORS.info },
  traits: { position: 'absolute', top: SPACING.xxs, left: SPACING.xxs, gap: 2 },
});
