import Dices from 'lucide-react-native/icons/dices';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { IconButton } from '@/design-system';

const SPIN_SPRING = { mass: 1, stiffness: 110, damping: 14 };

type Props = { onPress: () => void };

export function RandomizeButton({ onPress }: Props) {
  const { t } = useTranslation('builder');
  const angleDeg = useSharedValue(0);
  const spinStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angleDeg.get()}deg` }] }));

  function handlePress() {
    angleDeg.set(0);
    angleDeg.set(withSpring(360, SPIN_SPRING));
    onPress();
  }

  return (
    <Animated.View style={spinStyle}>
      <IconButton icon={Dices} accessibilityLabel={t('randomize')} onPress={handlePress} isSilent />
    </Animated.View>
  );
}
