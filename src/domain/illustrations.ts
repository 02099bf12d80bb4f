import { z } from 'zod';

import experimentProps from '@assets/illustrations/props/experiments.json';
import faceProps from '@assets/illustrations/props/faces.json';
import objectProps from '@assets/illustrations/props/objects.json';
import symbolProps from '@assets/illustrations/props/symbols.json';

import { COLOR_SCHEME_IDS } from './colorSchemes';
import { pointSchema, shapeSchema, type Shape } from './shapes';
import { createPlacements, PLACEMENT_SLOTS } from './slots';

// An illustration uses the units of part art: centimeters, y down and clockwise degrees.

const PROP_JSON_BY_ID: Record<string, unknown> = {
  ...experimentProps,
  ...faceProps,
  ...objectProps,
  ...symbolProps,
};

const propShapesSchema = z.array(shapeSchema);

const layerSchema = z.strictObject({
  colorScheme: z.enum(COLOR_SCHEME_IDS).transform((id) => COLOR_SCHEME_IDS.indexOf(id)),
  translate: pointSchema.default([0, 0]),
  rotate: z.number().default(0),
  scale: z.number().positive().default(1),
  mirrored: z.boolean().default(false),
});

const propLayerSchema = layerSchema.extend({ prop: z.enum(Object.keys(PROP_JSON_BY_ID)) });
export type PropLayer = z.infer<typeof propLayerSchema>;

/** The channels of a `Posture` that a still picture needs. */
const postureChannelSchema = z.enum([
  'torsoLean',
  'headTilt',
  'leftArmRaise',
  'leftArmBend',
  'rightArmRaise',
  'rightArmBend',
  'crouch',
  'leftLegLift',
  'rightLegLift',
  'wingLift',
  'sway',
]);

const expressionChannelSchema = z.enum(['eyeOpenness', 'gazeX', 'gazeY', 'thrustLevel']);

/** A robot whose origin is on the ground below its torso. */
const robotLayerSchema = layerSchema.extend({
  parts: z.partialRecord(z.enum(PLACEMENT_SLOTS), z.string()).transform(createPlacements),
  posture: z.partialRecord(postureChannelSchema, z.number()).default({}),
  expression: z.partialRecord(expressionChannelSchema, z.number()).default({}),
  /** Props in the coordinates of one body of the part in `slot`, drawn above the robot. */
  attachments: z
    .array(propLayerSchema.extend({ slot: z.enum(PLACEMENT_SLOTS), body: z.string() }))
    .default([]),
});
export type RobotLayer = z.infer<typeof robotLayerSchema>;

/** Layers in draw order. */
export const illustrationSchema = z.array(z.union([propLayerSchema, robotLayerSchema])).min(1);
export type Illustration = z.infer<typeof illustrationSchema>;

/** Returns the prop's shapes under the layer's transform. Parsing on use keeps it out of startup. */
export function createPropShape({ prop, translate, rotate, scale, mirrored }: PropLayer): Shape {
  return {
    type: 'group',
    shapes: propShapesSchema.parse(PROP_JSON_BY_ID[prop]),
    translate,
    rotate,
    scale: [mirrored ? -scale : scale, scale],
  };
}
