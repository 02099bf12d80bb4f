import type { Bounds } from '@/rendering/bounds';
import { PEDESTAL_DEPTH_CM } from '@/rendering/showroom/recordPedestal';
import type { RobotSpace } from '@/rendering/showroom/standingRobot';

// The stage uses centimeters, y down, with the origin in the middle of the pedestal's top face.

export const LOW_PEDESTAL_SIZE = { radiusCm: 74, heightCm: 24 };

export const ROBOT_SPACE: RobotSpace = {
  radiusCm: 98,
  baseRadiusCm: LOW_PEDESTAL_SIZE.radiusCm - 4,
  heightCm: 195,
  maxScale: 1.7,
};

/** Room for the robot's motion above it and on each side. */
const MARGIN_CM = 8;
const TOP_CM = -(ROBOT_SPACE.heightCm + MARGIN_CM);
const BOTTOM_CM = LOW_PEDESTAL_SIZE.heightCm + PEDESTAL_DEPTH_CM + MARGIN_CM;
const RIGHT_CM = ROBOT_SPACE.radiusCm + MARGIN_CM;

export const STAGE_BOUNDS: Bounds = {
  left: -RIGHT_CM,
  top: TOP_CM,
  right: RIGHT_CM,
  bottom: BOTTOM_CM,
};
