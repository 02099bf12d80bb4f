import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HintRobotFace } from '@/components/HintRobotFace';
import {
  AppText,
  CHILD_COLORS,
  RADII,
  RoundButton,
  SHADOWS,
  SPACING,
  useWindowLayout,
} from '@/design-system';

type Props = { isRequested: boolean; onPress: () => void };

/** The robot that gives hints. Rings and a question mark invite the first tap. */
export function HintButton({ isRequested, onPress }: Props) {
  const { t } = useTranslation('arena');
  const { largeControl: diameter, icon: markSize } = useWindowLayout().sizes;

  return (
    <RoundButton
      tone="info"
      size="largeControl"
      isHighlighted={!isRequested}
      accessibilityLabel={t('hint.request')}
      onPress={onPress}
    >
      <HintRobotFace size={diameter} />
      {!isRequested && (
        <View style={[styles.questionMark, { width: markSize, height: markSize }]}>
          <AppText variant="bodyStrong" allowFontScaling={false}>
            ?
          </AppText>
        </View>
      )}
    </RoundButton>
  );
}

const styles = StyleSheet.create({
  questionMark: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    borderBottomLeftRadius: SPACING.xxs,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
});
