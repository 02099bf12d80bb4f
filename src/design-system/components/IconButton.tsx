import { StyleSheet, View, type ViewProps } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { Icon, type IconComponent } from '../primitives/Icon';
import { TapTarget } from '../primitives/TapTarget';
import { useToneColors, type Tone } from '../theme/useToneColors';
import { RADII } from '../tokens/dimensions';
import { SHADOWS } from '../tokens/shadows';
import { AttentionRings } from './AttentionRings';

const ICON_TO_DIAMETER_RATIO = 0.5;

type Props = Pick<ViewProps, 'style'> & {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  tone?: Tone;
  size?: 'control' | 'largeControl' | 'mainAction';
  isSelected?: boolean;
  isDisabled?: boolean;
  isSilent?: boolean;
  /** Surrounds the button with `AttentionRings`. */
  isHighlighted?: boolean;
};

export function IconButton({
  icon,
  tone = 'surface',
  size = 'control',
  isHighlighted,
  style,
  ...tapProps
}: Props) {
  const diameter = useWindowLayout().sizes[size];
  const { fillColor, contentColor } = useToneColors(tapProps.isSelected ? 'selected' : tone);

  return (
    <View style={[{ width: diameter, height: diameter }, style]}>
      {isHighlighted && <AttentionRings color={tone === 'surface' ? undefined : fillColor} />}
      <TapTarget style={[styles.button, { backgroundColor: fillColor }]} {...tapProps}>
        <Icon icon={icon} size={diameter * ICON_TO_DIAMETER_RATIO} color={contentColor} />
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
    boxShadow: SHADOWS.control,
  },
});
