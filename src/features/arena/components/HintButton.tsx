import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HintRobotFace } from '@/components/HintRobotFace';
import {
  AppText,
  AttentionRings,
  CHILD_COLORS,
  RADII,
  SHADOWS,
  SPACING,
  TapTarget,
  useWindowLayout,
} from '@/design-system';

type Props = { isRequested: boolean; onPress: () => void };

/** The robot that gives hints. Rings and a question mark invite the first tap. */
export function HintButton({ isRequested, onPress }: Props) {
  const { t } = useTranslation('arena');
  const { largeControl: diameter, icon: markSize } = useWindowLayout().sizes;

  return (
    <View style={{ width: diameter, height: diameter }}>
      {!isRequested && <AttentionRings color={CHILD_COLORS.info} />}
      <TapTarget accessibilityLabel={t('hint.request')} onPress={onPress} style={styles.button}>
        <HintRobotFace size={diameter} />
        {!isRequested && (
          <View style={[styles.questionMark, { width: markSize, height: markSize }]}>
            <AppText variant="bodyStrong" allowFontScaling={false}>
              ?
            </AppText>
          </View>
        )}
      </TapTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.info,
    boxShadow: SHADOWS.control,
  },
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
