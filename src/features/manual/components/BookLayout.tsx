import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DottedBackground } from '@/components/DottedBackground';
import {
  AppText,
  CHILD_COLORS,
  RADII,
  ScreenHeader,
  ScreenLayout,
  SHADOWS,
  SPACING,
  useWindowLayout,
} from '@/design-system';
import { useGoBack } from '@/hooks/useGoBack';

/** Keeps lines short enough to read on a tablet in portrait. */
const MAX_TEXT_WIDTH = 720;

type Props = {
  testID: string;
  title: string;
  backgroundColor: string;
  /** A control of the size of the back button, at the right of the header. */
  headerButton?: ReactNode;
  picture: ReactNode;
  /** The picture's share of the window's height in portrait. */
  pictureFraction: number;
  footer?: ReactNode;
  /** A change scrolls back to the top. Remounting would make the picture flicker on Android. */
  contentKey?: string;
  children: ReactNode;
};

/** A picture above a white page, or beside it in landscape like an open book. */
export function BookLayout({ picture, footer, contentKey, children, ...props }: Props) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const { height, sizes, isLandscape, isTablet } = useWindowLayout();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  const header = (
    <ScreenHeader
      back={{ label: t('back'), onPress: goBack }}
      trailing={<View style={{ width: sizes.control }}>{props.headerButton}</View>}
    >
      <AppText variant="heading" role="heading" numberOfLines={1} adjustsFontSizeToFit>
        {props.title}
      </AppText>
    </ScreenHeader>
  );
  const spacingStyle = { gap: isTablet ? SPACING.lg : SPACING.sm, padding: sizes.gutter };
  const text = <View style={[styles.text, spacingStyle]}>{children}</View>;

  const landscapeContent = (
    <View style={styles.spread}>
      <View style={styles.fill}>
        {header}
        <View style={[styles.fill, { margin: sizes.gutter }]}>{picture}</View>
      </View>
      <View style={[styles.sidePage, { marginVertical: sizes.gutter, marginRight: sizes.gutter }]}>
        <ScrollView ref={scrollViewRef} contentContainerStyle={styles.centered}>
          {text}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );

  // The page extends under the bottom inset, and whatever is last in it pads its content instead.
  const insetStyle = { paddingBottom: insets.bottom };
  const portraitContent = (
    <View style={[styles.fill, { marginBottom: -insets.bottom }]}>
      {header}
      <ScrollView ref={scrollViewRef} style={styles.scrollArea} contentContainerStyle={styles.grow}>
        <View style={{ height: height * props.pictureFraction }}>{picture}</View>
        <View style={[styles.lowerPage, !footer && insetStyle]}>{text}</View>
      </ScrollView>
      {footer && <View style={[styles.footer, insetStyle]}>{footer}</View>}
    </View>
  );

  return (
    <ScreenLayout
      testID={props.testID}
      background={<DottedBackground color={props.backgroundColor} />}
    >
      {isLandscape ? landscapeContent : portraitContent}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  spread: { flex: 1, flexDirection: 'row' },
  sidePage: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
  scrollArea: {
    marginTop: SPACING.xxs,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lowerPage: {
    flexGrow: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: CHILD_COLORS.surface,
  },
  text: { alignSelf: 'center', width: '100%', maxWidth: MAX_TEXT_WIDTH },
  footer: { backgroundColor: CHILD_COLORS.surface, boxShadow: SHADOWS.panel },
});
