import Feather from 'lucide-react-native/icons/feather';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { CHILD_COLORS, Icon, RADII, SHADOWS, useWindowLayout } from '@/design-system';
import type { ThrustToWeight } from '@/domain/thrustToWeight';

/** Even a narrow margin tilts the beam visibly. */
const MIN_TILT_DEG = 4;
const MAX_TILT_DEG = 12;
/** The tilt is halfway between its limits at this difference of the two forces. */
const HALF_TILT_FORCE_N = 70;
const BEAM_SPRING = { mass: 1, stiffness: 150, damping: 7 };
const LIFT_COLOR = '#2B62C9';
const TABLET_SCALE = 1.25;
const ICON_SIZE = 22;

function computeTiltDeg({ thrustN, weightN, canFly }: ThrustToWeight): number {
  if (weightN === 0) {
    return 0;
  }
  const differenceN = Math.abs(thrustN - weightN);
  const fraction = differenceN / (differenceN + HALF_TILT_FORCE_N);
  return (canFly ? 1 : -1) * (MIN_TILT_DEG + (MAX_TILT_DEG - MIN_TILT_DEG) * fraction);
}

type Props = { thrustToWeight: ThrustToWeight };

/** A seesaw with weight on the left and lift on the right. The greater force pushes its end down. */
export function ThrustToWeightIndicator({ thrustToWeight }: Props) {
  const { t } = useTranslation('builder');
  const { isTablet } = useWindowLayout();
  const { thrustN, canFly } = thrustToWeight;
  const targetTiltDeg = computeTiltDeg(thrustToWeight);
  const tiltDeg = useDerivedValue(() => withSpring(targetTiltDeg, BEAM_SPRING));
  const tiltStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${tiltDeg.get()}deg` }] }));
  const groundedLabel = t(thrustN > 0 ? 'balance.tooHeavy' : 'balance.noLift');

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={canFly ? t('balance.canFly') : groundedLabel}
      style={[styles.pill, canFly && styles.flyingPill, isTablet && styles.tabletPill]}
    >
      <Svg width={24} height={16} style={styles.fulcrum}>
        <Path
          d="M12 2L21 14H3Z"
          fill={CHILD_COLORS.textSubtle}
          stroke={CHILD_COLORS.textSubtle}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
      <Animated.View testID="balance-beam" style={[styles.beam, tiltStyle]}>
        <View style={styles.loads}>
          <Icon icon={Weight} size={ICON_SIZE} />
          <Icon icon={Feather} size={ICON_SIZE} color={LIFT_COLOR} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    width: 156,
    height: 60,
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
  flyingPill: { backgroundColor: CHILD_COLORS.infoSoft },
  tabletPill: { transform: [{ scale: TABLET_SCALE }] },
  fulcrum: { position: 'absolute', top: 39 },
  beam: {
    width: 100,
    height: 5,
    marginTop: 36,
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.text,
  },
  loads: {
    position: 'absolute',
    left: 2,
    right: 0,
    bottom: 3,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
