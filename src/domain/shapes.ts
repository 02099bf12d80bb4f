import { z } from 'zod';

import { COLOR_ROLES, type ColorRole } from './colorSchemes';

// Vector art follows SVG: x points right, y points down, and angles are clockwise degrees.

export const pointSchema = z.tuple([z.number(), z.number()]);
export type Point = z.infer<typeof pointSchema>;

const radiusSchema = z.number().positive();
/** x, y, width, height. */
export const boxSchema = z.tuple([
  z.number(),
  z.number(),
  z.number().positive(),
  z.number().positive(),
]);

const rectSchema = z.strictObject({
  type: z.literal('rect'),
  box: boxSchema,
  radius: radiusSchema.optional(),
});
const circleSchema = z.strictObject({
  type: z.literal('circle'),
  center: pointSchema,
  radius: radiusSchema,
});
const ellipseSchema = z.strictObject({
  type: z.literal('ellipse'),
  center: pointSchema,
  radii: z.tuple([radiusSchema, radiusSchema]),
});
const pathSchema = z.strictObject({ type: z.literal('path'), d: z.string() });

const geometrySchema = z.discriminatedUnion('type', [
  rectSchema,
  circleSchema,
  ellipseSchema,
  pathSchema,
]);
export type Geometry = z.infer<typeof geometrySchema>;

/** `rate` is in cycles per unit of `driver`, and `phase` is in cycles. */
const cycleFields = {
  driver: z.enum(['time', 'travel', 'wind', 'motor']),
  rate: z.number(),
  phase: z.number().optional(),
};

const animationSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('blink') }),
  z.strictObject({ type: z.literal('gaze'), distance: z.number().positive() }),
  z.strictObject({ type: z.literal('exhaust') }),
  z.strictObject({ type: z.literal('compress'), length: z.number().positive() }),
  z.strictObject({ type: z.literal('spin'), ...cycleFields }),
  z.strictObject({ type: z.literal('rotor'), ...cycleFields }),
  z.strictObject({ type: z.literal('scroll'), ...cycleFields, translate: pointSchema }),
  z.strictObject({
    type: z.literal('oscillate'),
    ...cycleFields,
    translate: pointSchema.optional(),
    rotate: z.number().optional(),
    scale: pointSchema.optional(),
  }),
]);
export type ShapeAnimation = z.infer<typeof animationSchema>;

export type PaintedShape<Role extends string> = Geometry & {
  fill?: Role;
  /** Offset of the lit area. The uncovered crescent takes the role `<fill>Shade`. */
  shade?: Point;
  stroke?: Role;
  strokeWidth?: number;
  /** Dash and gap lengths. Dashes have flat ends; other strokes have round ends. */
  dash?: Point;
  opacity?: number;
  /** Keeps its color at night and gains a halo. */
  glow?: boolean;
};

export type GroupShape<Role extends string> = {
  type: 'group';
  shapes: Shape<Role>[];
  translate?: Point;
  rotate?: number;
  scale?: Point;
  /** Applied after the transform and before the animation. */
  clip?: Geometry;
  animation?: ShapeAnimation;
};

/** The kit's standard joint pin and round eye. */
export type PresetShape = { type: 'pin' | 'eye'; center: Point; radius: number };

/** `Role` is the set of color names: part art uses `ColorRole`, and a scene defines its own. */
export type Shape<Role extends string = ColorRole> =
  PaintedShape<Role> | GroupShape<Role> | PresetShape;

const paintFields = {
  fill: z.enum(COLOR_ROLES).optional(),
  shade: pointSchema.optional(),
  stroke: z.enum(COLOR_ROLES).optional(),
  strokeWidth: z.number().positive().optional(),
  dash: pointSchema.optional(),
  opacity: z.number().min(0).max(1).optional(),
  glow: z.boolean().optional(),
};

export const shapeSchema: z.ZodType<Shape> = z.discriminatedUnion('type', [
  rectSchema.extend(paintFields),
  circleSchema.extend(paintFields),
  ellipseSchema.extend(paintFields),
  pathSchema.extend(paintFields),
  z.strictObject({ type: z.enum(['pin', 'eye']), center: pointSchema, radius: radiusSchema }),
  z.strictObject({
    type: z.literal('group'),
    shapes: z.array(z.lazy(() => shapeSchema)),
    translate: pointSchema.optional(),
    rotate: z.number().optional(),
    scale: pointSchema.optional(),
    clip: geometrySchema.optional(),
    animation: animationSchema.optional(),
  }),
]);
