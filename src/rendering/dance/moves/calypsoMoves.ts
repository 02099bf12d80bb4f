import type { DancePosture } from '../dancePosture';
import { poseArms, repeatFacingLeft, repeatOnOtherSide, type DanceMove } from './danceMove';

const SHAKE_UP: DancePosture = {
  ...poseArms('shrug', 'high'),
  offsetX: 0.05,
  bodyTilt: 0.07,
  torsoLean: 0.1,
  headTilt: 0.14,
  leftLegLift: 0.8,
};
const SHAKE_DOWN: DancePosture = { ...poseArms('flexed', 'shrug'), offsetX: 0.04, torsoLean: 0.04 };

const MARACAS: DanceMove = {
  keyframes: repeatOnOtherSide([SHAKE_UP, SHAKE_DOWN, SHAKE_UP, poseArms('shrug')]),
  beatsPerKeyframe: 0.5,
  holdFraction: 0,
  dipDepth: 0.8,
  hopHeightM: 0.04,
};

const CONGA: DanceMove = {
  keyframes: repeatFacingLeft([
    { ...poseArms('chest', 'shrug'), offsetX: -0.18, torsoLean: 0.14, leftLegLift: 0.9 },
    { ...poseArms('hip', 'low'), offsetX: -0.06, torsoLean: -0.04, rightLegLift: 0.9 },
    { ...poseArms('chest', 'shrug'), offsetX: 0.06, torsoLean: 0.16, leftLegLift: 0.9 },
    {
      ...poseArms('high'),
      offsetX: 0.26,
      bodyTilt: -0.26,
      headTilt: -0.15,
      rightLegLift: 1.5,
      stretch: 0.06,
      eyeClosure: 0.8,
    },
  ]),
  beatsPerKeyframe: 1,
  holdFraction: 0.35,
  dipDepth: 0.7,
  hopHeightM: 0.07,
};

const HULA: DanceMove = {
  keyframes: repeatOnOtherSide([
    { ...poseArms('hip', 'flexed'), bodyTilt: 0.15, torsoLean: -0.32, headTilt: 0.2, crouch: 0.3 },
    { ...poseArms('hip', 'dangling'), offsetX: 0.08, bodyTilt: -0.13, torsoLean: 0.3, crouch: 0.3 },
    {
      ...poseArms('hip', 'flexed'),
      offsetX: 0.08,
      bodyTilt: 0.15,
      torsoLean: -0.32,
      headTilt: 0.2,
    },
    { ...poseArms('overhead'), offsetX: 0.1, bodyTilt: -0.06, stretch: 0.08, eyeClosure: 0.8 },
  ]),
  beatsPerKeyframe: 1,
  holdFraction: 0,
  dipDepth: 0.65,
  hopHeightM: 0.02,
};

/** `depth` is 0 upright and 1 under the bar. */
function createLimboPosture(offsetX: number, depth: number): DancePosture {
  return {
    offsetX,
    bodyTilt: -0.2 * depth,
    torsoLean: -0.62 * depth,
    headTilt: 0.25 * depth,
    crouch: depth,
    stretch: -0.08 * depth,
  };
}

const LIMBO: DanceMove = {
  keyframes: [
    { ...poseArms('hip'), offsetX: -0.2, torsoLean: 0.16, headTilt: 0.15 },
    { ...poseArms('low', 'flexed'), ...createLimboPosture(-0.06, 0.35) },
    { ...poseArms('flexed', 'low'), ...createLimboPosture(0.1, 0.65) },
    { ...poseArms('out', 'shrug'), ...createLimboPosture(0.24, 0.9), eyeClosure: 0.5 },
    { ...poseArms('flexed', 'low'), ...createLimboPosture(0.36, 1.05), eyeClosure: 0.9 },
    { ...poseArms('down'), offsetX: 0.16, torsoLean: 0.15, crouch: 0.7, stretch: -0.1 },
    { ...poseArms('high'), offsetX: 0.06, stretch: 0.08, bodyTilt: 0.1, leftLegLift: 1 },
    { ...poseArms('overhead'), stretch: 0.08, bodyTilt: -0.1, rightLegLift: 1 },
  ],
  beatsPerKeyframe: 1,
  holdFraction: 0.3,
  dipDepth: 0.4,
  hopHeightM: 0.04,
};

export const CALYPSO_MOVES = [MARACAS, CONGA, HULA, LIMBO];
