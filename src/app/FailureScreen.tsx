import { ScrollView, StyleSheet } from 'react-native';

import {
  AppText,
  MAX_CONTENT_WIDTH,
  PrimaryButton,
  ScreenLayout,
  SPACING,
  useWindowLayout,
  type IconComponent,
} from '@/design-system';

import { FailureIllustration } from './FailureIllustration';

const ILLUSTRATION_TO_WINDOW_HEIGHT_RATIO = 0.36;

export type FailureScreenProps = {
  title: string;
  message: string;
  action: { icon: IconComponent; label: string; onPress: () => void };
};

export function FailureScreen({ title, message, action }: FailureScreenProps) {
  const { height, sizes } = useWindowLayout();

  return (
    <ScreenLayout>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.column, styles.content]}
      >
        <FailureIllustration size={height * ILLUSTRATION_TO_WINDOW_HEIGHT_RATIO} />
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSubtle" isCentered>
          {message}
        </AppText>
      </ScrollView>
      <PrimaryButton {...action} style={[styles.column, { padding: sizes.gutter }]} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
});
