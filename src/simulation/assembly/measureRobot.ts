import type { RobotAssembly } from './assembleRobot';
import { getLinkOrigin } from './link';

export type CenterOfMass = { x: number; y: number; velocityX: number; velocityY: number };

export function measureCenterOfMass({ bodies, massKg }: RobotAssembly): CenterOfMass {
  const center = { x: 0, y: 0, velocityX: 0, velocityY: 0 };
  for (const body of bodies) {
    const massFraction = body.mass / massKg;
    center.x += massFraction * body.x;
    center.y += massFraction * body.y;
    center.velocityX += massFraction * body.velocityX;
    center.velocityY += massFraction * body.velocityY;
  }
  return center;
}

/** Returns x (m), y (m, up) and angle (rad) of each skeleton body's origin, torso first. */
export function readPose({ links }: RobotAssembly): number[] {
  const pose: number[] = [];
  for (const link of links) {
    const { x, y } = getLinkOrigin(link);
    pose.push(x, y, link.body.angle + link.restAngleRad);
  }
  return pose;
}

/** Returns the torso's counterclockwise angle from upright, in [-π, π]. */
export function getTorsoTilt({ torso }: RobotAssembly): number {
  const turnCount = Math.round(torso.angle / (2 * Math.PI));
  return torso.angle - 2 * Math.PI * turnCount;
}

const TIPPED_ANGLE_RAD = (75 * Math.PI) / 180;

export function isTippedOver(robot: RobotAssembly): boolean {
  return Math.abs(getTorsoTilt(robot)) > TIPPED_ANGLE_RAD;
}
