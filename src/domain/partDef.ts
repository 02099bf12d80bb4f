import { z } from 'zod';

import { mechanismSchema } from './mechanisms';
import { boxSchema, pointSchema, shapeSchema } from './shapes';
import { PART_SLOTS, PLACEMENT_SLOTS } from './slots';
import { VOICE_IDS } from './voices';

// A part's geometry uses the units of its art: centimeters, y down and clockwise degrees.

export const PART_CATEGORIES = [
  'exoskeleton',
  'breeze',
  'tentacle',
  'locomotor',
  'mixer',
  'sensor',
  'decor',
] as const;
export type PartCategory = (typeof PART_CATEGORIES)[number];

const positive = z.number().positive();
/** Lower and upper limit, relative to the rest angle. */
const angleRangeSchema = z.tuple([z.number().max(0), z.number().min(0)]);

const jointSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('fixed') }),
  z.strictObject({
    type: z.literal('motor'),
    /** Tells poses and dances how to move the joint. */
    role: z.enum([
      'neck',
      'shoulder',
      'elbow',
      'wrist',
      'hip',
      'knee',
      'ankle',
      'wing',
      'tentacle',
      'strut',
    ]),
    range: angleRangeSchema,
    /** N·m. */
    maxTorque: positive,
  }),
  z.strictObject({
    type: z.literal('spring'),
    range: angleRangeSchema,
    /** Natural frequency in Hz. */
    frequency: positive,
    dampingRatio: positive,
  }),
  /** Rolls freely unless the part has a `rolling` mechanism. */
  z.strictObject({ type: z.literal('wheel'), maxTorque: positive }),
  /** Slides up the parent's y axis by at most `travel`, against a spring in N/m and N·s/m. */
  z.strictObject({
    type: z.literal('slider'),
    travel: positive,
    stiffness: positive,
    damping: positive,
  }),
]);
export type MotorRole = Extract<z.infer<typeof jointSchema>, { type: 'motor' }>['role'];

const colliderSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('circle'), center: pointSchema, radius: positive }),
  z.strictObject({ type: z.literal('rect'), box: boxSchema }),
  /** Convex, in either winding order. */
  z.strictObject({ type: z.literal('polygon'), points: z.array(pointSchema).min(3).max(8) }),
]);
export type PartCollider = z.infer<typeof colliderSchema>;

/** Low, so that a fallen robot slides on its other bodies. Feet and wheels override it. */
const DEFAULT_FRICTION = 0.03;

const bodySchema = z.strictObject({
  name: z.string(),
  /** An earlier body of the same part. Without it the body attaches to the part's socket. */
  parent: z.string().optional(),
  /** The body's origin and pivot, in its parent's coordinates. */
  position: pointSchema.default([0, 0]),
  angle: z.number().default(0),
  /** Reflects the body, its position, its angle and its children in the parent's y axis. */
  mirrored: z.boolean().default(false),
  joint: jointSchema.default({ type: 'fixed' }),
  /** The part's mass is divided among its bodies in proportion to this value. */
  massShare: positive.default(1),
  colliders: z.array(colliderSchema).min(1),
  friction: z.number().min(0).default(DEFAULT_FRICTION),
  restitution: z.number().min(0).max(1).default(0),
  /** Added to the draw order of the part's slot. */
  layer: z.int().default(0),
  /** A key of the part's `art`; defaults to `name`. */
  art: z.string().optional(),
  sockets: z.partialRecord(z.enum(PLACEMENT_SLOTS), pointSchema).default({}),
});
export type PartBody = z.infer<typeof bodySchema>;

export const partDefSchema = z.strictObject({
  id: z.string(),
  slot: z.enum(PART_SLOTS),
  category: z.enum(PART_CATEGORIES),
  /** kg. */
  mass: positive,
  /** Upward thrust in N. */
  thrust: z.number().min(0),
  gait: z.enum(['none', 'walk', 'run', 'hop', 'fly']),
  /** The key of the part's text in assets/manual/<locale>.json, which equals `id`. */
  manualText: z.string(),
  voice: z.enum(VOICE_IDS).optional(),
  mechanisms: z.array(mechanismSchema),
  bodies: z.array(bodySchema).min(1),
  art: z.record(z.string(), z.array(shapeSchema)),
});
export type PartDef = z.infer<typeof partDefSchema>;

export function parsePartDef(json: unknown): PartDef {
  const result = partDefSchema.safeParse(json);
  if (!result.success) {
    const { id } = partDefSchema.pick({ id: true }).loose().parse(json);
    throw new Error(`part "${id}" is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
