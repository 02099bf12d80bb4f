import type { DancePosture } from '../dancePosture';
import {
  DEEP_CROUCH,
  poseArms,
  repeatFacingLeft,
  repeatOnOtherSide,
  swapSides,
  type DanceMove,
} from './danceMove';

const CHARLESTON: DanceMove = {
  keyframes: repeatOnOtherSide([
    {
      ...poseArms('high', 'across'),
      offsetX: 0.16,
      bodyTilt: -0.2,
      torsoLean: 0.06,
      headTilt: 0.2,
      rightLegLift: 1.4,
    },
    { ...poseArms('shrug'), crouch: 0.4, stretch: -0.04 },
  ]),
  beatsPerKeyframe: 1,
  holdFraction: 0.25,
  dipDepth: 0.7,
  hopHeightM: 0.07,
};

const KEY_PRESS: DancePosture = {
  ...poseArms('dangling', 'down'),
  torsoLean: 0.13,
  headTilt: 0.16,
  crouch: 0.5,
};

/** Plays along the keyboard and ends each bar on a chord. */
const AIR_PIANO: DanceMove = {
  keyframes: repeatOnOtherSide([
    { ...KEY_PRESS, offsetX: -0.16 },
    { ...swapSides(KEY_PRESS), offsetX: -0.08 },
    { ...KEY_PRESS, offsetX: -0.04 },
    { ...swapSides(KEY_PRESS), offsetX: 0.04 },
    { ...KEY_PRESS, offsetX: 0.08 },
    { ...poseArms('high'), offsetX: 0.14, torsoLean: -0.16, headTilt: -0.25, stretch: 0.1 },
    { ...poseArms('low'), ...DEEP_CROUCH, offsetX: 0.16, headTilt: 0.25, eyeClosure: 1 },
    { ...poseArms('low'), offsetX: 0.16, crouch: 0.6, stretch: -0.05, eyeClosure: 0.7 },
  ]),
  beatsPerKeyframe: 0.5,
  holdFraction: 0,
  dipDepth: 0.3,
  hopHeightM: 0,
};

const ELBOWS_DOWN: DancePosture = { ...poseArms('chest'), crouch: 0.5, stretch: -0.05 };
const ELBOWS_UP: DancePosture = {
  ...poseArms('folded'),
  torsoLean: -0.1,
  headTilt: -0.2,
  stretch: 0.06,
};
const PECK: DancePosture = {
  ...poseArms('hip'),
  offsetX: -0.16,
  bodyTilt: 0.12,
  torsoLean: 0.32,
  headTilt: 0.3,
  leftLegLift: 1.2,
};

const CHICKEN: DanceMove = {
  keyframes: repeatFacingLeft([
    ELBOWS_DOWN,
    ELBOWS_UP,
    ELBOWS_DOWN,
    { ...ELBOWS_UP, offsetX: -0.08 },
    PECK,
    { ...PECK, torsoLean: 0.05, headTilt: -0.15 },
    PECK,
    { ...ELBOWS_UP, jumpHeight: 0.08 },
  ]),
  beatsPerKeyframe: 0.5,
  holdFraction: 0,
  dipDepth: 0.2,
  hopHeightM: 0,
};

const HEEL_CLICK: DanceMove = {
  keyframes: repeatOnOtherSide([
    { ...poseArms('hip'), ...DEEP_CROUCH },
    {
      ...poseArms('out', 'high'),
      offsetX: 0.24,
      jumpHeight: 0.22,
      bodyTilt: -0.38,
      torsoLean: 0.26,
      headTilt: 0.15,
      crouch: 0.5,
      stretch: 0.06,
    },
  ]),
  beatsPerKeyframe: 1,
  holdFraction: 0,
  dipDepth: 0,
  hopHeightM: 0,
};

const HANDS_OUT: DancePosture = {
  ...poseArms('low', 'high'),
  offsetX: 0.1,
  bodyTilt: -0.14,
  headTilt: -0.18,
  rightLegLift: 0.9,
};
const HANDS_IN: DancePosture = { ...HANDS_OUT, ...poseArms('shrug', 'flexed'), bodyTilt: -0.06 };
const SPIN: DancePosture = { ...poseArms('overhead'), leftLegLift: 1.2, stretch: 0.07 };

const SPIN_AND_JAZZ_HANDS: DanceMove = {
  keyframes: repeatOnOtherSide([
    { ...poseArms('chest'), ...DEEP_CROUCH },
    SPIN,
    { ...SPIN, mirroring: 1, jumpHeight: 0.1 },
    SPIN,
    HANDS_OUT,
    HANDS_IN,
    HANDS_OUT,
    HANDS_IN,
  ]),
  beatsPerKeyframe: 0.5,
  holdFraction: 0,
  dipDepth: 0.3,
  hopHeightM: 0,
};

export const BOOGIE_MOVES = [
  CHARLESTON,
  AIR_PIANO,
  CHICKEN,
  CHARLESTON,
  HEEL_CLICK,
  SPIN_AND_JAZZ_HANDS,
];
