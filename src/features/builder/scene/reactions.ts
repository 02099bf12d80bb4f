import type { PartDef } from '@/domain/partDef';
import { listPartTraits } from '@/domain/partTraits';
import type { Posture } from '@/domain/poses/posture';
import type { PlacementSlot } from '@/domain/slots';

export type Reaction =
  | 'waveLeft'
  | 'waveRight'
  | 'sag'
  | 'flap'
  | 'fly'
  | 'stamp'
  | 'hop'
  | 'roll'
  | 'nod'
  | 'wiggle'
  | 'cheer'
  | 'shrug';

/** A posture at full strength, with the effects that accompany it, each from 0 to 1. */
type ReactionSample = Posture & { squash?: number; squint?: number; thrustLevel?: number };

export const SHRUG_POSTURE: Posture = {
  leftArmRaise: 0.6,
  rightArmRaise: 0.6,
  leftArmBend: 1.45,
  rightArmBend: 1.45,
  headTilt: -0.14,
};

const DEFAULT_REACTIONS: Record<PlacementSlot, Reaction> = {
  head: 'nod',
  torso: 'wiggle',
  armL: 'waveLeft',
  armR: 'waveRight',
  legs: 'stamp',
  back: 'wiggle',
  extra1: 'nod',
  extra2: 'wiggle',
};

/** `canFly` describes the whole robot, so that only a robot that can fly leaves the ground. */
export function selectReaction(part: PartDef, slot: PlacementSlot, canFly: boolean): Reaction {
  const traits = listPartTraits(part);
  if (traits.includes('lifts') && canFly) {
    return 'fly';
  }
  if (part.gait === 'fly') {
    return 'flap';
  }
  if (part.gait === 'hop') {
    return 'hop';
  }
  if (slot === 'legs' && part.bodies.some((body) => body.joint.type === 'wheel')) {
    return 'roll';
  }
  return slot !== 'legs' && traits.includes('heavy') ? 'sag' : DEFAULT_REACTIONS[slot];
}

/** `progress` runs from 0 to 1. The numbers are amplitudes in the units of `Posture`. */
export function sampleReaction(reaction: Reaction, progress: number): ReactionSample {
  'worklet';
  const slowSine = Math.sin(2 * Math.PI * 2 * progress);
  const mediumSine = Math.sin(2 * Math.PI * 3 * progress);
  const fastSine = Math.sin(2 * Math.PI * 5 * progress);
  switch (reaction) {
    case 'waveLeft':
      return {
        leftArmRaise: 1.45 + 0.25 * mediumSine,
        leftArmBend: 0.75 + 0.55 * mediumSine,
        headTilt: 0.12,
      };
    case 'waveRight':
      return {
        rightArmRaise: 1.45 + 0.25 * mediumSine,
        rightArmBend: 0.75 + 0.55 * mediumSine,
        headTilt: -0.12,
      };
    case 'sag':
      return {
        crouch: 0.8 + 0.06 * fastSine,
        jumpHeight: -0.2,
        torsoLean: 0.1,
        headTilt: 0.16,
        wingLift: -0.3,
        squash: 1,
        squint: 0.65,
      };
    case 'flap':
      return { wingLift: 0.5 * fastSine, jumpHeight: 0.01 * (1 + fastSine), thrustLevel: 0.6 };
    case 'fly':
      return {
        wingLift: 0.5 * fastSine,
        jumpHeight: 0.16 + 0.01 * fastSine,
        leftArmRaise: 0.6,
        rightArmRaise: 0.6,
        thrustLevel: 1,
      };
    case 'stamp':
      return {
        leftLegLift: Math.max(0, mediumSine),
        rightLegLift: Math.max(0, -mediumSine),
        torsoLean: 0.06 * mediumSine,
      };
    case 'hop':
      return {
        crouch: 0.8 * Math.max(0, -mediumSine),
        jumpHeight: 0.18 * Math.max(0, mediumSine),
        sway: 0.2 * mediumSine,
      };
    case 'roll':
      return { offsetX: 0.16 * slowSine, torsoLean: 0.08 * slowSine, sway: 0.3 * slowSine };
    case 'nod':
      return { headTilt: 0.22 * slowSine, torsoLean: 0.03 * slowSine, sway: 0.35 * mediumSine };
    case 'wiggle':
      return {
        torsoLean: 0.08 * mediumSine,
        leftArmRaise: 0.35,
        rightArmRaise: 0.35,
        sway: -0.35 * mediumSine,
      };
    case 'cheer':
      return {
        leftArmRaise: 1.5 + 0.2 * mediumSine,
        rightArmRaise: 1.5 + 0.2 * mediumSine,
        leftArmBend: 0.6,
        rightArmBend: 0.6,
        wingLift: 0.3 * mediumSine,
        jumpHeight: 0.07 * Math.max(0, mediumSine),
      };
    case 'shrug':
      return SHRUG_POSTURE;
  }
}
