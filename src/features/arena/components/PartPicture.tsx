import { StyleSheet, View } from 'react-native';

import { CHILD_COLORS, IconBadge, RADII, SPACING, type IconComponent } from '@/design-system';
import type { PartDef } from '@/domain/partDef';
import { PartThumbnail } from '@/rendering/robot/RobotThumbnail';

const THUMBNAIL_TO_TILE_RATIO = 0.84;
const GLYPH_TO_TILE_RATIO = 0.46;

type Props = {
  /** Absent for an empty socket. */
  part?: PartDef;
  colorScheme: number;
  size: number;
  isFlipped?: boolean;
  /** Dashes the outline, like that of an empty socket in the Builder. */
  isMissing?: boolean;
  cornerIcon?: IconComponent;
};

export function PartPicture({ part, colorScheme, size, isFlipped, isMissing, cornerIcon }: Props) {
  const thumbnailSize = Math.round(size * THUMBNAIL_TO_TILE_RATIO);

  return (
    <View style={[styles.tile, { width: size, height: size }, isMissing && styles.missingTile]}>
      {part && (
        <View style={isFlipped && styles.flipped}>
          <PartThumbnail part={part} colorScheme={colorScheme} size={thumbnailSize} />
        </View>
      )}
      {cornerIcon && (
        <View style={styles.corner}>
          <IconBadge icon={cornerIcon} tone="selected" diameter={size * GLYPH_TO_TILE_RATIO} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.group,
    backgroundColor: CHILD_COLORS.surface,
  },
  missingTile: { borderWidth: 2, borderStyle: 'dashed', borderColor: CHILD_COLORS.outline },
  corner: { position: 'absolute', right: -SPACING.xs, bottom: -SPACING.xxs },
  flipped: { transform: [{ scaleX: -1 }] },
});
