/**
 * A soft constraint is an implicit spring and damper on the position error C. With effective mass
 * m, sub-step h and accumulated impulse λ, one iteration is
 *
 *   λ ← impulseScale × (λ − m (Ċ + biasFactor × C / h))
 */
export type Softness = {
  /** The fraction of the position error that one sub-step removes. */
  readonly biasFactor: number;
  /** 1 is rigid; less lets the constraint yield under load. */
  readonly impulseScale: number;
};

/**
 * ω h: constraints resonate at a quarter of the sub-step rate, 45 Hz at 180 sub-steps a second.
 * A third of the rate jitters at rest.
 */
const PHASE_PER_SUB_STEP_RAD = Math.PI / 2;

/** Overdamped, so that a stretched joint closes without ringing. */
const JOINT_DAMPING_RATIO = 2;

/** Heavily overdamped, so that resolving penetration does not launch the body. */
const CONTACT_DAMPING_RATIO = 10;

function createSoftness(dampingRatio: number): Softness {
  const damping = 2 * dampingRatio + PHASE_PER_SUB_STEP_RAD;
  const gain = PHASE_PER_SUB_STEP_RAD * damping;
  return { biasFactor: PHASE_PER_SUB_STEP_RAD / damping, impulseScale: gain / (1 + gain) };
}

export const JOINT_SOFTNESS = createSoftness(JOINT_DAMPING_RATIO);
export const CONTACT_SOFTNESS = createSoftness(CONTACT_DAMPING_RATIO);

/** Rigid and unbiased: the relax pass removes the velocity that position correction added. */
export const RELAX_SOFTNESS: Softness = { biasFactor: 0, impulseScale: 1 };
