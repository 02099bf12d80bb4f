import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LightingIndicator } from '@/components/LightingIndicator';
import { RADII, SHADOWS, TapTarget, useThemeColors, useWindowLayout } from '@/design-system';
import { useLighting } from '@/hooks/useLighting';
import { useStores } from '@/state/StoresProvider';

const TRACK_PADDING = 5;

export function LightingSwitch() {
  const { t } = useTranslation('showroom');
  const { session } = useStores();
  const lighting = useLighting();
  const colors = useThemeColors();
  const thumbDiameter = useWindowLayout().sizes.control - 2 * TRACK_PADDING;
  const isNight = lighting === 'night';

  return (
    <TapTarget
      role="switch"
      accessibilityLabel={t('night')}
      isChecked={isNight}
      onPress={() => session.overrideLighting(isNight ? 'day' : 'night')}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      <LightingIndicator lighting={lighting} thumbDiameter={thumbDiameter} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  track: { padding: TRACK_PADDING, borderRadius: RADII.pill, boxShadow: SHADOWS.control },
});
