import { CHILD_COLORS } from '../tokens/colors';
import { useThemeColors } from './ThemeScope';

/** The fill of a button. */
export type Tone =
  'surface' | 'primary' | 'info' | 'infoSoft' | 'success' | 'successSoft' | 'selected' | 'danger';

/** Returns the fill of `tone` and a content color with a contrast ratio of at least 4.5 on it. */
export function useToneColors(tone: Tone): { fillColor: string; contentColor: string } {
  const colors = useThemeColors();
  switch (tone) {
    case 'surface':
      // Buttons stay white in the night theme, whose `surface` is dark.
      return { fillColor: CHILD_COLORS.surface, contentColor: CHILD_COLORS.text };
    case 'primary':
      return { fillColor: colors.primary, contentColor: colors.onPrimary };
    case 'danger':
      return { fillColor: CHILD_COLORS.danger, contentColor: CHILD_COLORS.surface };
    default:
      return { fillColor: colors[tone], contentColor: CHILD_COLORS.text };
  }
}
