import type { DancePosture } from '../dancePosture';
import {
  DEEP_CROUCH,
  poseArms,
  repeatFacingLeft,
  repeatOnOtherSide,
  swapSides,
  type DanceMove,
} from './danceMove';

/** Alternates the sides of `posture` while it sinks by each of `depths`, from 0 to 1. */
function createSinkingKeyframes(posture: DancePosture, depths: number[]): DancePosture[] {
  return depths.map((depth, index) => ({
    ...(index % 2 === 0 ? posture : swapSides(posture)),
    crouch: depth,
    stretch: 0.04 - 0.2 * depth,
  }));
}

const TWIST: DanceMove = {
  keyframes: createSinkingKeyframes(
    { ...poseArms('flexed', 'chest'), bodyTilt: 0.16, torsoLean: -0.34, headTilt: 0.2 },
    [0, 0.2, 0.45, 0.75, 1, 0.75, 0.4, 0.1],
  ),
  beatsPerKeyframe: 1,
  holdFraction: 0.15,
  dipDepth: 0.5,
  hopHeightM: 0.02,
};

const CRAWL_STROKE: DancePosture = {
  ...poseArms('down', 'overhead'),
  offsetX: 0.12,
  bodyTilt: -0.08,
  torsoLean: -0.14,
  headTilt: -0.2,
  rightLegLift: 0.8,
  stretch: 0.06,
};
const DIVE: DancePosture = { ...poseArms('chest', 'high'), torsoLean: -0.12, eyeClosure: 1 };

const SWIM: DanceMove = {
  keyframes: [
    ...repeatOnOtherSide([CRAWL_STROKE]),
    ...repeatOnOtherSide([CRAWL_STROKE]),
    ...createSinkingKeyframes(DIVE, [0, 0.45, 0.85, 1.2]),
  ],
  beatsPerKeyframe: 1,
  holdFraction: 0,
  dipDepth: 0.3,
  hopHeightM: 0,
};

const RIDE_THE_WAVE: DanceMove = {
  keyframes: repeatFacingLeft([
    { ...poseArms('out'), offsetX: -0.24, bodyTilt: 0.2, torsoLean: -0.08, crouch: 0.5 },
    { ...poseArms('out', 'low'), offsetX: -0.06, torsoLean: 0.16, crouch: 1, stretch: -0.08 },
    { ...poseArms('low', 'out'), offsetX: 0.18, bodyTilt: -0.24, torsoLean: 0.14, crouch: 0.7 },
    {
      ...poseArms('high'),
      offsetX: 0.3,
      bodyTilt: -0.3,
      torsoLean: 0.1,
      jumpHeight: 0.2,
      crouch: 0.3,
    },
  ]),
  beatsPerKeyframe: 1,
  holdFraction: 0,
  dipDepth: 0,
  hopHeightM: 0,
};

const STRUM_DOWN: DancePosture = {
  ...poseArms('across', 'flexed'),
  torsoLean: 0.14,
  headTilt: 0.28,
  rightLegLift: 0.6,
};
const STRUM_UP: DancePosture = {
  ...poseArms('hip', 'flexed'),
  torsoLean: -0.04,
  headTilt: -0.12,
  rightLegLift: 1.2,
};
const POWER_CHORD: DancePosture = {
  ...poseArms('high', 'flexed'),
  offsetX: 0.2,
  bodyTilt: -0.1,
  torsoLean: -0.3,
  headTilt: -0.2,
  crouch: 0.8,
  eyeClosure: 1,
};

const AIR_GUITAR: DanceMove = {
  keyframes: [
    ...[-0.2, -0.13, -0.06, 0.01, 0.08, 0.15].flatMap((offsetX) => [
      { ...STRUM_DOWN, offsetX },
      { ...STRUM_UP, offsetX },
    ]),
    POWER_CHORD,
    { ...POWER_CHORD, torsoLean: -0.38 },
    POWER_CHORD,
    { ...STRUM_UP, offsetX: 0.1 },
  ],
  beatsPerKeyframe: 0.5,
  holdFraction: 0,
  dipDepth: 0.5,
  hopHeightM: 0.04,
};

const STAR_JUMPS: DanceMove = {
  keyframes: repeatOnOtherSide([
    { ...poseArms('down'), ...DEEP_CROUCH },
    { ...poseArms('high'), jumpHeight: 0.2, bodyTilt: 0.08, headTilt: 0.15, stretch: 0.09 },
  ]),
  beatsPerKeyframe: 1,
  holdFraction: 0,
  dipDepth: 0,
  hopHeightM: 0,
};

export const SURF_MOVES = [
  TWIST,
  SWIM,
  RIDE_THE_WAVE,
  AIR_GUITAR,
  TWIST,
  RIDE_THE_WAVE,
  AIR_GUITAR,
  STAR_JUMPS,
];
