import type { PostureChannel } from '../poses/posture';
import type { Rig, RigBody } from '../poses/rig';
import type { RobotArt } from '../robot/robotArt';
import type { DancePosture } from './dancePosture';

const ARM_RAISE_GAINS = [
  { slot: 'armL', channel: 'leftArmRaise', gain: -1 },
  { slot: 'armR', channel: 'rightArmRaise', gain: 1 },
] as const;

const STRETCH_PER_CROUCH = -0.1;
const TILT_PER_LEG_LIFT_RAD = 0.08;

export function hasJointFor({ bodies }: Rig, channel: PostureChannel): boolean {
  return bodies.some(({ gains }) => gains.some(([gainChannel]) => gainChannel === channel));
}

/** Lets an arm without a shoulder joint, such as a tentacle, rise from its first link. */
export function addMissingShoulders(art: RobotArt): RobotArt {
  const missingGains = ARM_RAISE_GAINS.filter(({ channel }) => !hasJointFor(art.rig, channel));
  const findSlot = (index: number) => art.bodies.find(({ bodyIndex }) => bodyIndex === index)?.slot;
  const bodies = art.rig.bodies.map((body, bodyIndex): RigBody => {
    const shoulder = missingGains.find(
      ({ slot }) => findSlot(bodyIndex) === slot && findSlot(body.parentIndex) !== slot,
    );
    return shoulder ? { ...body, gains: [...body.gains, [shoulder.channel, shoulder.gain]] } : body;
  });
  return { ...art, rig: { ...art.rig, bodies } };
}

/** For a robot whose base does not bend: squashes it to crouch and rocks it to lift a leg. */
export function imitateLegMotion(posture: DancePosture): DancePosture {
  'worklet';
  const { crouch = 0, stretch = 0, bodyTilt = 0, leftLegLift = 0, rightLegLift = 0 } = posture;
  return {
    ...posture,
    stretch: stretch + STRETCH_PER_CROUCH * crouch,
    bodyTilt: bodyTilt + TILT_PER_LEG_LIFT_RAD * (leftLegLift - rightLegLift),
  };
}
