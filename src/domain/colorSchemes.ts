import colorSchemes from '@assets/colorSchemes.json';

import { getItem } from './arrays';

export const COLOR_ROLES = [
  'primary',
  'primaryShade',
  'secondary',
  'secondaryShade',
  'accent',
  'accentShade',
  'metal',
  'metalShade',
  'dark',
  'darkShade',
  'glass',
  'glassShade',
  'highlight',
  'highlightShade',
  'glow',
] as const;
export type ColorRole = (typeof COLOR_ROLES)[number];

/** Maps each role to a `#RRGGBB` value. */
type ColorScheme = Readonly<Record<ColorRole, string>>;

/** Indexed by `Robot.colorScheme` and `Profile.avatarColor`. */
export const COLOR_SCHEME_IDS = [
  'tomato',
  'tangerine',
  'bumblebee',
  'pickle',
  'lagoon',
  'blueberry',
  'grape',
  'bubblegum',
  'moonRock',
] as const;
export type ColorSchemeId = (typeof COLOR_SCHEME_IDS)[number];

export const COLOR_SCHEMES: readonly ColorScheme[] = COLOR_SCHEME_IDS.map((id) => ({
  ...colorSchemes.common,
  ...colorSchemes.schemes[id],
}));

export function getColorScheme(index: number): ColorScheme {
  return getItem(COLOR_SCHEMES, index);
}
