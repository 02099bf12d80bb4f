import { createContext, use, type ReactNode } from 'react';

import { CHILD_COLORS, NIGHT_COLORS, PARENT_COLORS, type ThemeColors } from '../tokens/colors';

const COLORS_BY_THEME = { child: CHILD_COLORS, night: NIGHT_COLORS, parent: PARENT_COLORS };

export type ThemeId = keyof typeof COLORS_BY_THEME;

const ThemeIdContext = createContext<ThemeId>('child');

type Props = { theme: ThemeId; children: ReactNode };

export function ThemeScope({ theme, children }: Props) {
  return <ThemeIdContext value={theme}>{children}</ThemeIdContext>;
}

export function getThemeColors(theme: ThemeId): ThemeColors {
  return COLORS_BY_THEME[theme];
}

export function useThemeId(): ThemeId {
  return use(ThemeIdContext);
}

export function useThemeColors(): ThemeColors {
  return getThemeColors(useThemeId());
}
