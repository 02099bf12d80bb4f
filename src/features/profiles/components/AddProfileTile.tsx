import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { CHILD_COLORS, IconBadge, RADII, SHADOWS, TapTarget } from '@/design-system';

import type { TileSize } from '../tileGrid';

const BADGE_TO_TILE_WIDTH_RATIO = 0.5;
const OUTLINE_WIDTH = 3;
const OUTLINE_DASHES = [10, 10];

type Props = { size: TileSize; onPress: () => void };

export function AddProfileTile({ size, onPress }: Props) {
  const { t } = useTranslation('profiles');

  return (
    <TapTarget
      accessibilityLabel={t('picker.addProfile')}
      onPress={onPress}
      style={[styles.tile, size]}
    >
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Rect
          x={OUTLINE_WIDTH / 2}
          y={OUTLINE_WIDTH / 2}
          width={size.width - OUTLINE_WIDTH}
          height={size.height - OUTLINE_WIDTH}
          rx={RADII.card}
          fill={CHILD_COLORS.surface}
          fillOpacity={0.35}
          stroke={CHILD_COLORS.border}
          strokeWidth={OUTLINE_WIDTH}
          strokeDasharray={OUTLINE_DASHES}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.badge}>
        <IconBadge icon={Plus} tone="primary" diameter={size.width * BADGE_TO_TILE_WIDTH_RATIO} />
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  badge: { borderRadius: RADII.pill, boxShadow: SHADOWS.control },
});
