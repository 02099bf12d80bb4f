import { createContext, use } from 'react';

import { useThemeId } from './ThemeScope';

/** False while the active profile's `readingMode` is `icons`. */
export const LabelVisibilityContext = createContext(true);

/** Whether labels are displayed. The parent theme always displays them. */
export function useLabelVisibility(): boolean {
  const hasLabels = use(LabelVisibilityContext);
  return useThemeId() === 'parent' || hasLabels;
}
