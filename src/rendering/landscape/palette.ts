import type { Shape } from '@/domain/shapes';

/** Colors of the toys and signs, which are the same in every theme. */
export const COMMON_COLORS = {
  white: '#FFFFFF',
  whiteShade: '#E4DFF2',
  ink: '#2D2245',
  coral: '#FF7A6B',
  coralShade: '#E25A55',
  yellow: '#FFC956',
  yellowShade: '#EDA931',
  blue: '#6EC0FF',
  blueShade: '#4C9FE8',
  mint: '#69E0B4',
  mintShade: '#41BF97',
  violet: '#B195F5',
  violetShade: '#9174DE',
  pink: '#FFA8CB',
  pinkShade: '#F084B1',
  wood: '#E0A066',
  woodShade: '#B9774A',
};

export type ThemeColors = Record<
  | 'skyTop'
  | 'skyMiddle'
  | 'skyHorizon'
  | 'sun'
  | 'cloud'
  | 'cloudShade'
  | 'far'
  | 'farShade'
  | 'farDetail'
  | 'near'
  | 'nearShade'
  | 'plant'
  | 'plantShade'
  | 'trunk'
  | 'accent'
  | 'accentShade'
  | 'surface'
  | 'surfaceShade'
  | 'soil'
  | 'soilShade'
  | 'pebble'
  | 'dust',
  string
>;

export type LandscapePalette = typeof COMMON_COLORS & ThemeColors;
export type LandscapeRole = keyof LandscapePalette;

/** In scene coordinates: centimeters, y down, with the ground at the start at y = 0. */
export type LandscapeShape = Shape<LandscapeRole>;
