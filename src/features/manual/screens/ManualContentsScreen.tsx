import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TileGrid } from '@/components/TileGrid';
import { AppText, CHILD_COLORS } from '@/design-system';
import {
  getChapterCoverPage,
  getCoverIllustration,
  TOPIC_CHAPTER_IDS,
  type ChapterId,
} from '@/domain/manual';
import { PART_SLOTS } from '@/domain/slots';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import type { ScreenProps } from '@/navigation/routes';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

import { AnimatedPicture } from '../components/AnimatedPicture';
import { BookLayout } from '../components/BookLayout';
import { ChapterCard } from '../components/ChapterCard';
import { PART_COLUMN_COUNT } from '../components/PageGrid';
import { PictureTile } from '../components/PictureTile';
import { WebCopyButton } from '../components/WebCopyButton';
import { recordIllustrationPicture } from '../scene/pictureArt';

const PICTURE_FRACTION = 0.25;

export function ManualContentsScreen({ navigation }: ScreenProps<'ManualContents'>) {
  const { t } = useTranslation(['manualContent', 'manual']);
  const [coverArt] = useState(() =>
    recordIllustrationPicture(SKIA_GRAPHICS, getCoverIllustration()),
  );
  const openChapter = (chapterId: ChapterId) => navigation.navigate('ManualChapter', { chapterId });
  useSpokenPrompt(t('manual:contentsPrompt'));

  return (
    <BookLayout
      testID="ManualContentsScreen"
      title={t('title')}
      backgroundColor={CHILD_COLORS.backgroundStrong}
      headerButton={<WebCopyButton />}
      picture={<AnimatedPicture art={coverArt} />}
      pictureFraction={PICTURE_FRACTION}
    >
      <AppText variant="heading" role="heading">
        {t('labels.parts')}
      </AppText>
      <TileGrid columnCount={PART_COLUMN_COUNT}>
        {PART_SLOTS.map((slot) => (
          <PictureTile
            key={slot}
            page={getChapterCoverPage(slot)}
            title={t(`chapters.${slot}.title`)}
            onPress={() => openChapter(slot)}
          />
        ))}
      </TileGrid>
      <AppText variant="heading" role="heading">
        {t('labels.topics')}
      </AppText>
      {TOPIC_CHAPTER_IDS.map((chapterId) => (
        <ChapterCard key={chapterId} chapterId={chapterId} onPress={() => openChapter(chapterId)} />
      ))}
    </BookLayout>
  );
}
