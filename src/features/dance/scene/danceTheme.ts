import { getItem } from '@/domain/arrays';
import type { Point, Shape } from '@/domain/shapes';

import type { DanceLayout } from './danceLayout';

export const LIGHT_ROLES = ['light1', 'light2', 'light3', 'light4'] as const;
export type LightRole = (typeof LIGHT_ROLES)[number];

export const FIXED_COLORS = { white: '#FFFFFF', metal: '#C9CCE0', metalShade: '#8E90B5' };

type ThemeRole =
  | LightRole
  | 'wallTop'
  | 'wallBottom'
  | 'disc'
  | 'discShade'
  | 'prop'
  | 'propShade'
  | 'tile'
  | 'dark';

export type DancePalette = Record<ThemeRole | keyof typeof FIXED_COLORS, string>;

/** The `time` driver of a shape's animation counts beats, so a rate of 1 is one cycle a beat. */
export type DanceShape = Shape<keyof DancePalette>;

export type DanceTheme = {
  colors: Record<ThemeRole, string>;
  createBackdropShapes(layout: DanceLayout): DanceShape[];
  /** Returns a beat on which a floor tile lights. Column 0 is central and row 0 is at the wall. */
  getTileBeat(columnIndex: number, rowIndex: number): number;
};

/** Every backdrop has a pale disc here, against which a robot's dark joints stand out. */
export const DISC_CENTER: Point = [0, -106];

export function getLightRole(index: number): LightRole {
  return getItem(LIGHT_ROLES, Math.abs(index) % LIGHT_ROLES.length);
}
