import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '../primitives/Icon';
import { useToneColors, type Tone } from '../theme/useToneColors';
import { RADII } from '../tokens/dimensions';

const ICON_TO_DIAMETER_RATIO = 0.56;

type Props = { icon: IconComponent; tone: Tone; diameter: number };

/** A decorative icon on a colored disc. */
export function IconBadge({ icon, tone, diameter }: Props) {
  const { fillColor, contentColor } = useToneColors(tone);

  return (
    <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor: fillColor }]}>
      <Icon icon={icon} size={diameter * ICON_TO_DIAMETER_RATIO} color={contentColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
