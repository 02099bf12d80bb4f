import type { Vector } from '@/physics';

import type { FreePlay } from './freePlay';
import { createGrab, type Grab } from './grab';
import { MIN_THROW_SPEED_MPS, setVelocity } from './rigidMotion';
import { disengageStabilizer, engageStabilizer } from './stabilizer';
import { performStandUp } from './standUp';

const TOSS_HEIGHT_M = 1;
const TOSS_RANGE_M = 1.4;

/** Picks the robot up at the world position `point`. Write the result's `target` to move it. */
export function grabRobot(freePlay: FreePlay, point: Vector): Grab {
  freePlay.grab = createGrab(freePlay.state, point);
  freePlay.standUpMotion = null;
  disengageStabilizer(freePlay.stabilizer);
  return freePlay.grab;
}

/** The robot keeps its momentum. A thrown robot tumbles, and a dropped one lands upright. */
export function releaseRobot(freePlay: FreePlay): 'thrown' | 'dropped' {
  const { velocityX, velocityY } = freePlay.state.centerOfMass;
  freePlay.grab = null;
  if (Math.sqrt(velocityX * velocityX + velocityY * velocityY) >= MIN_THROW_SPEED_MPS) {
    return 'thrown';
  }
  engageStabilizer(freePlay.stabilizer);
  return 'dropped';
}

/** Throws the robot along the same arc in any gravity. A `direction` of 0 is straight up. */
export function tossRobot(freePlay: FreePlay, direction: number): void {
  const { gravityMps2 } = freePlay.state.environment;
  const launchSpeedMps = Math.sqrt(2 * gravityMps2 * TOSS_HEIGHT_M);
  const flightDurationS = (2 * launchSpeedMps) / gravityMps2;
  freePlay.standUpMotion = null;
  setVelocity(freePlay.state, {
    x: (direction * TOSS_RANGE_M) / flightDurationS,
    y: launchSpeedMps,
  });
  engageStabilizer(freePlay.stabilizer);
}

export function standRobotUp(freePlay: FreePlay): void {
  freePlay.standUpMotion ??= performStandUp(freePlay.state, freePlay.standingHeightM);
}
