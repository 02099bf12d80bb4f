import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GearBackground } from '@/components/GearBackground';
import {
  AppText,
  AttentionRings,
  CHILD_COLORS,
  IconBadge,
  RADII,
  ScreenLayout,
  SHADOWS,
  SPACING,
  TapTarget,
  useWindowLayout,
} from '@/design-system';

import { GreetingCanvas } from '../scene/GreetingCanvas';
import { PickerHeading } from './PickerHeading';

const BUTTON_TO_WINDOW_HEIGHT_RATIO = 0.15;
const MARGIN_TO_WINDOW_HEIGHT_RATIO = 0.07;

type Props = { timeS: SharedValue<number>; onAddProfile: () => void };

/** The picker without profiles. The add button is its only control. */
export function EmptyProfilePicker({ timeS, onAddProfile }: Props) {
  const { t } = useTranslation('profiles');
  const insets = useSafeAreaInsets();
  const { height } = useWindowLayout();
  const [sceneFrame, setSceneFrame] = useState<LayoutRectangle | null>(null);
  const margin = height * MARGIN_TO_WINDOW_HEIGHT_RATIO;

  // `layout` is relative to the safe area, and the canvas fills the window.
  const updateSceneFrame = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setSceneFrame({ ...layout, x: layout.x + insets.left, y: layout.y + insets.top });

  return (
    <ScreenLayout
      testID="ProfilePickerScreen"
      background={
        <>
          <GearBackground timeS={timeS} />
          {sceneFrame && <GreetingCanvas frame={sceneFrame} timeS={timeS} />}
        </>
      }
    >
      <View style={{ marginTop: margin }}>
        <PickerHeading subtitle={t('picker.tagline')} />
      </View>
      <View style={styles.sceneArea} onLayout={updateSceneFrame} />
      <View style={[styles.action, { marginBottom: margin / 2 }]}>
        <View>
          <AttentionRings />
          <TapTarget
            accessibilityLabel={t('picker.addProfile')}
            onPress={onAddProfile}
            style={styles.button}
          >
            <IconBadge
              icon={Plus}
              tone="primary"
              diameter={height * BUTTON_TO_WINDOW_HEIGHT_RATIO}
            />
          </TapTarget>
        </View>
        <AppText variant="heading" isCentered aria-hidden>
          {t('picker.addProfile')}
        </AppText>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  sceneArea: { flex: 1 },
  action: { alignItems: 'center', gap: SPACING.md, marginTop: SPACING.lg },
  button: {
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: CHILD_COLORS.surface,
    boxShadow: SHADOWS.control,
  },
});
