import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { getThemeColors, ThemeScope, type ThemeId } from '../theme/ThemeScope';
import { OverlayHost } from './OverlayHost';

type Props = {
  theme?: ThemeId;
  /** Fills the window behind the content and receives the touches that no control takes. */
  background?: ReactNode;
  /** A `BottomPanel`: below the content in portrait, on its right in landscape. */
  panel?: ReactNode;
  /** Dialogs and drag layers, positioned in window coordinates above everything else. */
  overlay?: ReactNode;
  testID?: string;
  /** Laid out in a column inside the safe area. */
  children?: ReactNode;
};

export function ScreenLayout({
  theme = 'child',
  background,
  panel,
  overlay,
  testID,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const { isLandscape } = useWindowLayout();
  // The panel extends under the inset of its own edge and pads its content instead.
  const safeAreaStyle = {
    marginTop: insets.top,
    marginLeft: insets.left,
    marginRight: panel && isLandscape ? 0 : insets.right,
    marginBottom: panel && !isLandscape ? 0 : insets.bottom,
  };

  return (
    <ThemeScope theme={theme}>
      <StatusBar barStyle={theme === 'night' ? 'light-content' : 'dark-content'} />
      <View
        testID={testID}
        style={[styles.screen, { backgroundColor: getThemeColors(theme).background }]}
      >
        <OverlayHost overlay={overlay}>
          <View style={StyleSheet.absoluteFill}>{background}</View>
          <View style={[styles.layer, isLandscape && styles.row]}>
            <View testID="safe-area" style={[styles.layer, safeAreaStyle]}>
              {children}
            </View>
            {panel}
          </View>
        </OverlayHost>
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  layer: { flex: 1, pointerEvents: 'box-none' },
  row: { flexDirection: 'row' },
});
