import { getItem } from '@/domain/arrays';
import type { Point, Shape, ShapeAnimation } from '@/domain/shapes';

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

/** Returns the integers from `first` to `last`, inclusive. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

export function translateShapes(translate: Point, shapes: DanceShape[]): DanceShape {
  return { type: 'group', translate, shapes };
}

export function rotateShapes(angleDeg: number, shapes: DanceShape[]): DanceShape {
  return { type: 'group', rotate: angleDeg, shapes };
}

/** Returns `shapes` and their reflection in the vertical axis. */
export function addReflection(shapes: DanceShape[]): DanceShape[] {
  return [...shapes, { type: 'group', scale: [-1, 1], shapes }];
}

type Oscillation = Omit<Extract<ShapeAnimation, { type: 'oscillate' }>, 'type' | 'driver'>;

/** Without a `phase`, the oscillation peaks on beat 0. */
export function oscillateShapes(oscillation: Oscillation, shapes: DanceShape[]): DanceShape {
  return {
    type: 'group',
    animation: { type: 'oscillate', driver: 'time', phase: 0.25, ...oscillation },
    shapes,
  };
}

export function spinShapes(beatsPerTurn: number, shapes: DanceShape[]): DanceShape {
  return {
    type: 'group',
    animation: { type: 'spin', driver: 'time', rate: 1 / beatsPerTurn },
    shapes,
  };
}
