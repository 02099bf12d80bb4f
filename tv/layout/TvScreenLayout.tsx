import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '@/design-system';

import { createScaledStyles, OVERSCAN } from './tvScale';

type Props = {
  /** Fills the window behind the content. */
  background?: ReactNode;
  /** Laid out in a column inside the overscan margins. */
  children: ReactNode;
};

export function TvScreenLayout({ background, children }: Props) {
  const styles = useStyles();
  const colors = useThemeColors();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={StyleSheet.absoluteFill}>{background}</View>
      {children}
    </View>
  );
}

const useStyles = createScaledStyles({
  screen: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: OVERSCAN.horizontal,
    paddingVertical: OVERSCAN.vertical,
  },
});
