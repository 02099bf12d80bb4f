import { useTranslation } from 'react-i18next';

import { getAvatarBackgroundColor } from '@/components/ProfileAvatar';
import { AppText } from '@/design-system';
import { getChapterCoverPage, listChapterPages } from '@/domain/manual';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import type { ScreenProps } from '@/navigation/routes';

import { AnimatedPicture } from '../components/AnimatedPicture';
import { BookLayout } from '../components/BookLayout';
import { PageGrid } from '../components/PageGrid';
import { usePagePicture } from '../hooks/usePagePicture';

const PICTURE_FRACTION = 0.19;

export function ManualChapterScreen({ navigation, route }: ScreenProps<'ManualChapter'>) {
  const { t } = useTranslation('manualContent');
  const { chapterId } = route.params;
  const coverPage = getChapterCoverPage(chapterId);
  const coverArt = usePagePicture(coverPage);
  const { title, summary } = t(`chapters.${chapterId}`, { returnObjects: true });
  useSpokenPrompt(`${title}. ${summary}`);

  return (
    <BookLayout
      testID="ManualChapterScreen"
      title={title}
      backgroundColor={getAvatarBackgroundColor(coverPage.colorScheme)}
      picture={<AnimatedPicture art={coverArt} />}
      pictureFraction={PICTURE_FRACTION}
    >
      <AppText isCentered>{summary}</AppText>
      <PageGrid
        pages={listChapterPages(chapterId)}
        onOpenPage={(page) => navigation.navigate('ManualPage', { pageId: page.id })}
      />
    </BookLayout>
  );
}
