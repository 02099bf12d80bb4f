import { StyleSheet } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { TapTarget, type TapTargetProps } from '../primitives/TapTarget';
import { useToneColors, type Tone } from '../theme/useToneColors';
import { RADII, SPACING } from '../tokens/dimensions';
import { SHADOWS } from '../tokens/shadows';

type Props = TapTargetProps & { tone?: Tone };

/** A pill as tall as a round button, which lays out its children in a row and can shrink. */
export function ChipButton({ tone = 'surface', style, ...tapProps }: Props) {
  const minHeight = useWindowLayout().sizes.control;
  const backgroundColor = useToneColors(tone).fillColor;

  return <TapTarget style={[styles.chip, { minHeight, backgroundColor }, style]} {...tapProps} />;
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.control,
  },
});
