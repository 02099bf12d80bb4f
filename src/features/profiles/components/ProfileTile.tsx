import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AvatarPortrait } from '@/components/AvatarPortrait';
import { AppText, CHILD_COLORS, RADII, SHADOWS, SPACING, TapTarget } from '@/design-system';
import type { Profile } from '@/domain/records';
import { countCodePoints } from '@/domain/typedText';

import type { TileSize } from '../tileGrid';

/** Height divided by width. */
const PORTRAIT_ASPECT_RATIO = 1.11;
/** A nickname with more code points uses a smaller text variant. */
const MAX_SHORT_NICKNAME_LENGTH = 8;

type Props = { profile: Profile; size: TileSize; timeS: SharedValue<number>; onPress: () => void };

export function ProfileTile({ profile: { nickname, avatarColor }, size, timeS, onPress }: Props) {
  const portraitWidth = size.width - 2 * SPACING.xs;
  const isShortNickname = countCodePoints(nickname) <= MAX_SHORT_NICKNAME_LENGTH;

  return (
    <TapTarget accessibilityLabel={nickname} onPress={onPress} style={[styles.tile, size]}>
      <AvatarPortrait
        avatarColor={avatarColor}
        width={portraitWidth}
        height={portraitWidth * PORTRAIT_ASPECT_RATIO}
        timeS={timeS}
      />
      <View style={styles.caption}>
        <AppText
          variant={isShortNickname ? 'heading' : 'bodyStrong'}
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {nickname}
        </AppText>
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  tile: {
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
  caption: { flex: 1, justifyContent: 'center' },
});
