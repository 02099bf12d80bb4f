import type { Point, ShapeAnimation } from '@/domain/shapes';

import type { DanceShape } from './danceTheme';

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
