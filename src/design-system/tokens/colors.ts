export const CHILD_COLORS = {
  background: '#FFF4E4',
  backgroundStrong: '#FFE7C4',
  surface: '#FFFFFF',
  surfaceMuted: '#F1EBFA',
  border: '#E3C79C',
  /** The edge of an input, with a contrast ratio of at least 3 on `surface`. */
  outline: '#9488B0',
  text: '#2D2245',
  textSubtle: '#5D5078',
  primary: '#FF7062',
  onPrimary: '#2D2245',
  info: '#6EC0FF',
  infoSoft: '#C5E4FF',
  success: '#69E0B4',
  successSoft: '#C8F2E0',
  selected: '#FFC956',
  danger: '#BF3A2C',
  scrim: '#2D224599',
};

export type ThemeColors = typeof CHILD_COLORS;
export type ColorRole = keyof ThemeColors;

export const NIGHT_COLORS: ThemeColors = {
  ...CHILD_COLORS,
  background: '#33285C',
  backgroundStrong: '#271E4B',
  surface: '#1E1740',
  surfaceMuted: '#463A7C',
  border: '#6A5CAB',
  text: '#FFFFFF',
  textSubtle: '#CFC6F2',
  selected: '#B9AEE8',
  danger: '#FF9C92',
};

export const PARENT_COLORS: ThemeColors = {
  ...CHILD_COLORS,
  background: '#F5F5F1',
  backgroundStrong: '#E9E9E3',
  surfaceMuted: '#EEF1F6',
  border: '#E2E2DC',
  outline: '#90909C',
  text: '#1B1B21',
  textSubtle: '#5A5A68',
  primary: '#2B6ED9',
  onPrimary: '#FFFFFF',
};
