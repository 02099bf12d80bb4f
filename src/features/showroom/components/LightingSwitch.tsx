import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import {
  CHILD_COLORS,
  Icon,
  RADII,
  SHADOWS,
  SPRINGS,
  TapTarget,
  useThemeColors,
  useWindowLayout,
} from '@/design-system';
import type { Lighting } from '@/state/sessionStore';

const TRACK_PADDING = 5;

type Props = { lighting: Lighting; onChange: (lighting: Lighting) => void };

export function LightingSwitch({ lighting, onChange }: Props) {
  const { t } = useTranslation('showroom');
  const colors = useThemeColors();
  const thumbDiameter = useWindowLayout().sizes.control - 2 * TRACK_PADDING;
  const thumbSize = { width: thumbDiameter, height: thumbDiameter };
  const isNight = lighting === 'night';
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isNight ? thumbDiameter : 0, SPRINGS.stiff) }],
  }));

  return (
    <TapTarget
      role="switch"
      accessibilityLabel={t('night')}
      isChecked={isNight}
      onPress={() => onChange(isNight ? 'day' : 'night')}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      <Animated.View
        style={[styles.thumb, thumbSize, { backgroundColor: colors.selected }, thumbStyle]}
      />
      <View style={[styles.option, thumbSize]}>
        <Icon icon={Sun} color={isNight ? colors.textSubtle : CHILD_COLORS.text} />
      </View>
      <View style={[styles.option, thumbSize]}>
        <Icon icon={Moon} color={isNight ? CHILD_COLORS.text : colors.textSubtle} />
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.control,
  },
  thumb: {
    position: 'absolute',
    top: TRACK_PADDING,
    left: TRACK_PADDING,
    borderRadius: RADII.pill,
  },
  option: { alignItems: 'center', justifyContent: 'center' },
});
