import { z } from 'zod';

import { pointSchema } from './shapes';

const bodyName = z.string();
const positive = z.number().positive();
const periodSteps = z.int().positive();
/** Offset within a period, in cycles. */
const phase = z.number().min(0).max(1).default(0);

const twoLinkLegs = z
  .array(z.strictObject({ thigh: bodyName, shin: bodyName, foot: bodyName, phase }))
  .min(1);

export const mechanismSchema = z.discriminatedUnion('type', [
  /** Two-link legs on a periodic foot path. Lengths are fractions of the leg length. */
  z.strictObject({
    type: z.literal('stepping'),
    legs: twoLinkLegs,
    periodSteps,
    stride: positive,
    footLift: positive,
    hipHeight: positive,
    dutyFactor: z.number().gt(0).lt(1),
  }),
  /** Two-link legs that crouch and extend together. Speeds are in m/s. */
  z.strictObject({
    type: z.literal('leaping'),
    legs: twoLinkLegs,
    takeoffSpeed: positive,
    speed: positive,
  }),
  /** A leg on a motor with a foot on a slider. `pushForce` is in N and `speed` in m/s. */
  z.strictObject({
    type: z.literal('springHop'),
    leg: bodyName,
    foot: bodyName,
    pushForce: positive,
    speed: positive,
  }),
  /** Drives every wheel joint of the part at a rim speed in m/s. */
  z.strictObject({ type: z.literal('rolling'), speed: positive }),
  /** A wave of `amplitude` degrees that lags by `phaseLag` cycles at each successive link. */
  z.strictObject({
    type: z.literal('pressureWave'),
    chains: z.array(z.strictObject({ bodies: z.array(bodyName).min(5), phase })).min(1),
    periodSteps,
    amplitude: positive,
    phaseLag: z.number(),
  }),
  /** Swings one motor joint by `amplitude` degrees about its rest angle. */
  z.strictObject({
    type: z.literal('oscillation'),
    body: bodyName,
    amplitude: positive,
    periodSteps,
    phase,
  }),
  /** A torque on the torso towards upright, in N·m/rad, N·m·s/rad and N·m. */
  z.strictObject({
    type: z.literal('uprightSpring'),
    stiffness: positive,
    damping: positive,
    maxTorque: positive,
  }),
  /** A horizontal force in N. */
  z.strictObject({ type: z.literal('forwardThrust'), force: positive }),
  /**
   * A surface at `center` on `body`. `sailArea` (m²) catches horizontal airflow, `liftRatio` of that
   * force acts upwards, and `canopyArea` (m²) resists falling.
   */
  z.strictObject({
    type: z.literal('windSurface'),
    body: bodyName,
    center: pointSchema,
    sailArea: z.number().min(0).default(0),
    liftRatio: z.number().min(0).default(0),
    canopyArea: z.number().min(0).default(0),
  }),
  /** Multiplies the torque of the legs' motors and of the upright spring. */
  z.strictObject({ type: z.literal('torqueBoost'), factor: z.number().gt(1) }),
  /** Multiplies the legs' speed by `ratio` and divides their torque by it. */
  z.strictObject({ type: z.literal('gearbox'), ratio: positive }),
  /** Raises the legs' speed by the fraction `gain` for each m/s of wind. */
  z.strictObject({ type: z.literal('turbine'), gain: positive }),
  /** Adds `footLift` (a fraction of the leg length) when the ground ahead rises. */
  z.strictObject({ type: z.literal('stepSensor'), footLift: positive }),
  /** Makes legs jump at the edge of a gap. */
  z.strictObject({ type: z.literal('gapSensor') }),
  /** Makes the upright spring act on the tilt predicted `leadTime` seconds ahead. */
  z.strictObject({ type: z.literal('tiltSensor'), leadTime: positive }),
]);

export type Mechanism = z.infer<typeof mechanismSchema>;
export type MechanismType = Mechanism['type'];
export type MechanismOf<Type extends MechanismType> = Extract<Mechanism, { type: Type }>;
