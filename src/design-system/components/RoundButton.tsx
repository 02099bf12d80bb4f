import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { TapTarget, type TapTargetProps } from '../primitives/TapTarget';
import { useToneColors, type Tone } from '../theme/useToneColors';
import { RADII } from '../tokens/dimensions';
import { SHADOWS } from '../tokens/shadows';
import { AttentionRings } from './AttentionRings';

export type RoundButtonProps = TapTargetProps & {
  tone?: Tone;
  size?: 'control' | 'largeControl' | 'mainAction';
  /** Surrounds the button with `AttentionRings`. */
  isHighlighted?: boolean;
};

export function RoundButton({
  tone = 'surface',
  size = 'control',
  isHighlighted,
  style,
  ...tapProps
}: RoundButtonProps) {
  const diameter = useWindowLayout().sizes[size];
  const { fillColor } = useToneColors(tone);

  return (
    <View style={[{ width: diameter, height: diameter }, style]}>
      {isHighlighted && <AttentionRings color={tone === 'surface' ? undefined : fillColor} />}
      <TapTarget style={[styles.button, { backgroundColor: fillColor }]} {...tapProps} />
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
