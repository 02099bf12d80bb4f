import type { DancePosture } from '../dancePosture';
import {
  DEEP_CROUCH,
  poseArms,
  repeatFacingLeft,
  repeatOnOtherSide,
  type DanceMove,
} from './danceMove';

const POINT_UP: DancePosture = {
  ...poseArms('hip', 'high'),
  bodyTilt: 0.12,
  torsoLean: -0.26,
  headTilt: -0.15,
  leftLegLift: 0.6,
  stretch: 0.07,
};
const POINT_DOWN: DancePosture = {
  ...poseArms('hip', 'across'),
  bodyTilt: -0.12,
  torsoLean: 0.28,
  headTilt: 0.15,
  crouch: 0.5,
  stretch: -0.05,
};

const DISCO_POINT: DanceMove = {
  keyframes: repeatFacingLeft([POINT_UP, POINT_DOWN, POINT_UP, POINT_DOWN]),
  beatsPerKeyframe: 1,
  holdFraction: 0.35,
  dipDepth: 0.5,
  hopHeightM: 0.02,
};

/** Moves one joint group at a time, loses power on the seventh beat and restarts on the eighth. */
const ROBOT: DanceMove = {
  keyframes: [
    { ...poseArms('flexed', 'dangling'), offsetX: -0.1, headTilt: -0.25 },
    { ...poseArms('dangling', 'flexed'), offsetX: 0.1, headTilt: 0.25 },
    { ...poseArms('flexed'), offsetX: 0.1, crouch: 0.8, stretch: -0.12 },
    { ...poseArms('dangling'), offsetX: -0.1, stretch: 0.08 },
    { ...poseArms('down', 'shrug'), offsetX: -0.1, torsoLean: 0.25, headTilt: -0.25 },
    { ...poseArms('shrug', 'down'), torsoLean: -0.25, headTilt: 0.25 },
    {
      ...poseArms('across', 'low'),
      offsetX: -0.14,
      torsoLean: 0.5,
      headTilt: 0.35,
      crouch: 0.6,
      eyeClosure: 1,
    },
    { ...poseArms('high'), stretch: 0.1 },
  ],
  beatsPerKeyframe: 1,
  holdFraction: 0.6,
  dipDepth: 0.1,
  hopHeightM: 0,
};

const MOONWALK: DanceMove = {
  keyframes: repeatFacingLeft([
    { ...poseArms('low', 'flexed'), offsetX: 0.14, bodyTilt: 0.1, headTilt: 0.2, leftLegLift: 0.8 },
    { ...poseArms('hip', 'shrug'), offsetX: 0, bodyTilt: 0.12, headTilt: -0.15, rightLegLift: 0.8 },
    {
      ...poseArms('low', 'flexed'),
      offsetX: -0.14,
      bodyTilt: 0.14,
      headTilt: 0.2,
      leftLegLift: 0.8,
    },
    { ...poseArms('down'), offsetX: -0.3, bodyTilt: 0.38, headTilt: -0.25, stretch: 0.05 },
  ]),
  beatsPerKeyframe: 1,
  holdFraction: 0,
  dipDepth: 0.15,
  hopHeightM: 0,
};

const ZERO_GRAVITY: DanceMove = {
  keyframes: repeatOnOtherSide([
    {
      ...poseArms('high', 'low'),
      offsetX: -0.26,
      bodyTilt: 0.36,
      headTilt: -0.2,
      jumpHeight: 0.2,
      leftLegLift: 1.2,
    },
    { ...poseArms('dangling'), jumpHeight: 0.06, crouch: 0.8, stretch: -0.04, eyeClosure: 0.7 },
  ]),
  beatsPerKeyframe: 2,
  holdFraction: 0,
  dipDepth: 0.5,
  hopHeightM: 0,
};

/** Sinks through a four-beat countdown, then launches with a turn. */
const LIFT_OFF: DanceMove = {
  keyframes: [
    { ...poseArms('high'), stretch: 0.06 },
    { ...poseArms('out'), bodyTilt: 0.08, crouch: 0.35, stretch: -0.04 },
    { ...poseArms('low'), bodyTilt: -0.08, crouch: 0.7, stretch: -0.12, eyeClosure: 0.4 },
    { ...poseArms('down'), ...DEEP_CROUCH, stretch: -0.22, eyeClosure: 1 },
    { ...poseArms('overhead'), jumpHeight: 0.2, stretch: 0.1 },
    { ...poseArms('high'), jumpHeight: 0.25, mirroring: 1, leftLegLift: 1 },
    { ...poseArms('out'), jumpHeight: 0.2, rightLegLift: 1 },
    { ...poseArms('low'), ...DEEP_CROUCH },
  ],
  beatsPerKeyframe: 1,
  holdFraction: 0.3,
  dipDepth: 0.2,
  hopHeightM: 0,
};

export const DISCO_MOVES = [
  DISCO_POINT,
  ROBOT,
  MOONWALK,
  LIFT_OFF,
  ZERO_GRAVITY,
  DISCO_POINT,
  ROBOT,
  LIFT_OFF,
];
