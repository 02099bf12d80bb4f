import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { getAvatarBackgroundColor } from '@/components/ProfileAvatar';
import { SPRINGS, useWindowLayout } from '@/design-system';
import { getManualPage, type ManualPage } from '@/domain/manual';
import { useSoundEffect } from '@/hooks/useSoundEffect';
import { useSpokenPrompt } from '@/hooks/useSpokenPrompt';
import type { ScreenProps } from '@/navigation/routes';
import { useSettings } from '@/state/hooks';

import { AnimatedPicture } from '../components/AnimatedPicture';
import { BookLayout } from '../components/BookLayout';
import { GizmoPageText } from '../components/GizmoPageText';
import { PageControls } from '../components/PageControls';
import { PartPageText } from '../components/PartPageText';
import { PrinciplePageText } from '../components/PrinciplePageText';
import { ReadAloudButton } from '../components/ReadAloudButton';
import { ToolsetPageText } from '../components/ToolsetPageText';
import { usePageNarration } from '../hooks/usePageNarration';
import { usePagePicture } from '../hooks/usePagePicture';
import { usePageSwipe } from '../hooks/usePageSwipe';
import { usePageTitle } from '../hooks/usePageTitle';

const PICTURE_FRACTIONS = {
  phone: { part: 0.3, gizmo: 0.35, toolset: 0.28, principle: 0.35 },
  tablet: { part: 0.33, gizmo: 0.35, toolset: 0.28, principle: 0.45 },
};
/** A new page's picture slides in over this many points, from the side where that page lies. */
const SLIDE_DISTANCE = 60;

export function ManualPageScreen({ navigation, route }: ScreenProps<'ManualPage'>) {
  const { t } = useTranslation('manualContent');
  const { isSpeechEnabled } = useSettings();
  const { isTablet } = useWindowLayout();
  const playEffect = useSoundEffect();
  const getPageTitle = usePageTitle();
  const page = getManualPage(route.params.pageId);
  const pictureArt = usePagePicture(page);
  const { introduction, fullText } = usePageNarration(page);
  useSpokenPrompt(introduction);
  const slideOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: slideOffset.get() }] }));

  function openPage(newPage: ManualPage) {
    const startOffset = Math.sign(newPage.index - page.index) * SLIDE_DISTANCE;
    slideOffset.set(
      withSequence(withTiming(startOffset, { duration: 0 }), withSpring(0, SPRINGS.bouncy)),
    );
    playEffect('flip');
    navigation.setParams({ pageId: newPage.id });
    AccessibilityInfo.announceForAccessibility(getPageTitle(newPage));
  }
  const swipeGesture = usePageSwipe(page, openPage);

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.fill}>
        <BookLayout
          testID="ManualPageScreen"
          title={t(`chapters.${page.chapterId}.title`)}
          backgroundColor={getAvatarBackgroundColor(page.colorScheme)}
          headerButton={isSpeechEnabled && <ReadAloudButton key={page.id} text={fullText} />}
          picture={
            <Animated.View style={[styles.fill, slideStyle]}>
              <AnimatedPicture art={pictureArt} />
            </Animated.View>
          }
          pictureFraction={PICTURE_FRACTIONS[isTablet ? 'tablet' : 'phone'][page.type]}
          footer={<PageControls page={page} onOpenPage={openPage} />}
          contentKey={page.id}
        >
          {page.type === 'part' && <PartPageText part={page.part} onOpenPage={openPage} />}
          {page.type === 'gizmo' && (
            <GizmoPageText category={page.category} onOpenPage={openPage} />
          )}
          {page.type === 'toolset' && <ToolsetPageText toolsetId={page.toolsetId} />}
          {page.type === 'principle' && <PrinciplePageText principleId={page.principleId} />}
        </BookLayout>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
