import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAvatarBackgroundColor } from '@/components/ProfileAvatar';
import { AppText, RADII, SPACING, TapTarget, useWindowLayout } from '@/design-system';
import { getChapterCoverPage, type ChapterId } from '@/domain/manual';

import { PageThumbnail } from './PageThumbnail';

const PRESSED_SCALE = 0.97;

type Props = { chapterId: ChapterId; onPress: () => void };

export function ChapterCard({ chapterId, onPress }: Props) {
  const { t } = useTranslation('manualContent');
  const { sizes } = useWindowLayout();
  const { title, summary } = t(`chapters.${chapterId}`, { returnObjects: true });
  const coverPage = getChapterCoverPage(chapterId);

  return (
    <TapTarget
      accessibilityLabel={title}
      accessibilityHint={summary}
      pressedScale={PRESSED_SCALE}
      onPress={onPress}
      style={[styles.card, { backgroundColor: getAvatarBackgroundColor(coverPage.colorScheme) }]}
    >
      <PageThumbnail page={coverPage} size={sizes.trayTile} />
      <View style={styles.texts}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textSubtle">
          {summary}
        </AppText>
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.tile,
  },
  texts: { flex: 1 },
});
