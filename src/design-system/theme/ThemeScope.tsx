import { createContext, use, type ReactNode } from 'react';

import { CHILD_COLORS, NIGHT_COLORS, PARENT_COLORS, type ThemeColors } from '../tokens/colors';

const COLORS_BY_THEME = { child: CHILD_COLORS, night: NIGHT_COLORS, parent: PARENT_COLORS };

export type ThemeName = keyof typeof COLORS_BY_THEME;

const ThemeNameContext = createContext<ThemeName>('child');

type Props = { theme: ThemeName; children: ReactNode };

export function ThemeScope({ theme, children }: Props) {
  return <ThemeNameContext value={theme}>{children}</ThemeNameContext>;
}

export function getThemeColors(theme: ThemeName): ThemeColors {
  return COLORS_BY_THEME[theme];
}

export function useThemeName(): ThemeName {
  return use(ThemeNameContext);
}

export function useThemeColors(): ThemeColors {
  return getThemeColors(useThemeName());
}
