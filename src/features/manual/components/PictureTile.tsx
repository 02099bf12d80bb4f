import { StyleSheet, View } from 'react-native';

import { getAvatarBackgroundColor } from '@/components/ProfileAvatar';
import { AppText, RADII, SPACING, TapTarget, useWindowLayout } from '@/design-system';
import type { ManualPage } from '@/domain/manual';

import { PageThumbnail } from './PageThumbnail';

// Multiples of the tray tile's size. An illustration has more detail than a part.
const PART_SCALE = 0.76;
const ILLUSTRATION_SCALE = 1.35;

type Props = { page: ManualPage; title: string; onPress: () => void };

/** The picture of `page` above `title`, for a `TileGrid`. */
export function PictureTile({ page, title, onPress }: Props) {
  const { sizes } = useWindowLayout();
  const size = sizes.trayTile * (page.type === 'part' ? PART_SCALE : ILLUSTRATION_SCALE);

  return (
    <TapTarget
      accessibilityLabel={title}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: getAvatarBackgroundColor(page.colorScheme) }]}
    >
      <PageThumbnail page={page} size={size} />
      <View style={styles.title}>
        <AppText variant="label" isCentered numberOfLines={2} adjustsFontSizeToFit>
          {title}
        </AppText>
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.tile,
  },
  title: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
