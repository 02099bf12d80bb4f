import type { PostureChannel } from '@/domain/poses/posture';
import type { Rig } from '@/domain/poses/rig';

import type { DancePosture } from './dancePosture';

const STRETCH_PER_CROUCH = -0.1;
const TILT_PER_LEG_LIFT_RAD = 0.08;

export function hasJointFor({ bodies }: Rig, channel: PostureChannel): boolean {
  return bodies.some(({ gains }) => gains.some(([gainChannel]) => gainChannel === channel));
}

/** For a robot whose base does not bend: squashes it to crouch and rocks it to lift a leg. */
export function mapLegMotionToBody(posture: DancePosture): DancePosture {
  'worklet';
  const { crouch = 0, stretch = 0, bodyTilt = 0, leftLegLift = 0, rightLegLift = 0 } = posture;
  return {
    ...posture,
    stretch: stretch + STRETCH_PER_CROUCH * crouch,
    bodyTilt: bodyTilt + TILT_PER_LEG_LIFT_RAD * (leftLegLift - rightLegLift),
  };
}
