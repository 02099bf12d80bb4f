import type { Posture } from '@/domain/poses/posture';

export const GREETING_IDS = ['wave', 'jump', 'wiggle'] as const;
export type GreetingId = (typeof GREETING_IDS)[number];

export const GREETING_DURATION_MS = 1200;

/** Returns the offset from the idle posture, which is zero where `progress` is 0 or 1. */
export function computeGreetingPosture(greetingId: GreetingId, progress: number): Posture {
  'worklet';
  // Rises to 1 within the first sixth and falls within the last.
  const level = Math.min(1, 2 * Math.sin(Math.PI * progress));
  const getSwing = (cycleCount: number) => level * Math.sin(2 * Math.PI * cycleCount * progress);

  switch (greetingId) {
    case 'wave':
      return {
        torsoLean: -0.08 * level,
        headTilt: -0.16 * level,
        rightArmRaise: 1.3 * level,
        rightArmBend: 0.7 * level + 0.45 * getSwing(3),
        wingLift: 0.3 * getSwing(3),
        sway: 0.15 * getSwing(3),
      };
    case 'jump': {
      // Three crouches alternate with two jumps.
      const bounce = getSwing(2.5);
      return {
        crouch: 0.65 * Math.max(0, bounce),
        jumpHeight: 0.17 * Math.max(0, -bounce),
        leftArmRaise: level - 0.6 * bounce,
        rightArmRaise: level - 0.6 * bounce,
        leftArmBend: 0.6 * level,
        rightArmBend: 0.6 * level,
        wingLift: 0.4 * bounce,
      };
    }
    case 'wiggle': {
      const swing = getSwing(2);
      return {
        offsetX: 0.04 * swing,
        torsoLean: 0.15 * swing,
        headTilt: -0.22 * swing,
        leftArmRaise: 0.6 * (level + swing),
        rightArmRaise: 0.6 * (level - swing),
        leftArmBend: 0.8 * swing,
        rightArmBend: -0.8 * swing,
        leftLegLift: 0.7 * Math.max(0, swing),
        rightLegLift: 0.7 * Math.max(0, -swing),
        sway: -0.3 * swing,
      };
    }
  }
}
