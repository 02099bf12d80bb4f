import { getColorScheme } from '@/domain/colorSchemes';
import type { Robot } from '@/domain/records';

import type { Drawing, Lighting } from '../drawing/drawing';
import type { Graphics } from '../graphics';
import { recordPedestal } from './recordPedestal';
import {
  isSlotNearby,
  MAX_ROBOT_HEIGHT_CM,
  PEDESTAL_SIZE,
  SLOT_WIDTH_CM,
  type ShowroomLayout,
} from './showroomLayout';
import { SHOWROOM_PALETTES } from './showroomPalettes';
import { recordStandingRobot, type RobotSpace, type StandingRobot } from './standingRobot';

export type ShowroomRobot = Pick<Robot, 'parts' | 'colorScheme' | 'showroomSlot'>;

/** A robot and its pedestal, recorded for one lighting. */
export type Exhibit = { slot: number; pedestal: Drawing; robot: StandingRobot };

/** The margins leave room for the idle motion. */
const ROBOT_SPACE: RobotSpace = {
  radiusCm: SLOT_WIDTH_CM / 2 - 2,
  baseRadiusCm: PEDESTAL_SIZE.radiusCm - 4,
  heightCm: MAX_ROBOT_HEIGHT_CM - 4,
  maxScale: 1.4,
};

/** A stable identity also lets Reanimated serialize an exhibit for the UI thread only once. */
const exhibitCaches: Record<Lighting, WeakMap<ShowroomRobot, Exhibit>> = {
  day: new WeakMap(),
  night: new WeakMap(),
};

function recordExhibit(graphics: Graphics, robot: ShowroomRobot, lighting: Lighting): Exhibit {
  const pedestalRim = getColorScheme(robot.colorScheme).primaryShade;
  const palette = { ...SHOWROOM_PALETTES[lighting], pedestalRim };
  return {
    slot: robot.showroomSlot,
    pedestal: recordPedestal(graphics, PEDESTAL_SIZE, palette),
    robot: recordStandingRobot(graphics, robot, ROBOT_SPACE, lighting),
  };
}

type Options = { layout: ShowroomLayout; centerSlot: number; lighting: Lighting };

/** Records only those of `robots` that are near `centerSlot`. */
export function recordExhibits(
  graphics: Graphics,
  robots: readonly ShowroomRobot[],
  { layout, centerSlot, lighting }: Options,
): Exhibit[] {
  const cache = exhibitCaches[lighting];
  return robots
    .filter((robot) => isSlotNearby(layout, centerSlot, robot.showroomSlot))
    .map((robot) => {
      const exhibit = cache.get(robot) ?? recordExhibit(graphics, robot, lighting);
      cache.set(robot, exhibit);
      return exhibit;
    });
}
