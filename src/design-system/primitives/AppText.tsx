import { use } from 'react';
import { Text, type TextProps } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { TextScaleContext } from '../theme/TextScaleContext';
import { useThemeColors, useThemeId } from '../theme/ThemeScope';
import type { ColorRole } from '../tokens/colors';
import { TABLET_TEXT_SCALE, TEXT_VARIANTS, type TextVariant } from '../tokens/typography';

type Props = TextProps & { variant?: TextVariant; color?: ColorRole; isCentered?: boolean };

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...props }: Props) {
  const colors = useThemeColors();
  const theme = useThemeId();
  const { isTablet } = useWindowLayout();
  const { fontFamily, fontSize, maxScale } = TEXT_VARIANTS[variant];
  const windowScale = isTablet && theme !== 'parent' ? TABLET_TEXT_SCALE : 1;
  const scale = use(TextScaleContext) ?? windowScale;

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        // Android's font padding would set Nunito lower than iOS does.
        { fontFamily, fontSize: fontSize * scale, color: colors[color], includeFontPadding: false },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
