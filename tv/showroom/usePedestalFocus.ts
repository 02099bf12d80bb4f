import { useState } from 'react';

import { getItem } from '@/domain/arrays';
import type { Robot } from '@/domain/records';

/** `lastRobot` is the latest robot that stood in `slot` while it had the focus. */
type PedestalFocus = { slot: number; lastRobot?: Robot };

export function findRobotInSlot(robots: readonly Robot[], slot: number | undefined) {
  return robots.find((robot) => robot.showroomSlot === slot);
}

/**
 * The focus belongs to a pedestal, so it stays put when a sync removes the robot. `robots` is in
 * slot order and not empty.
 */
export function usePedestalFocus(robots: readonly Robot[], initialSlot: number | undefined) {
  const [{ slot, lastRobot }, setFocus] = useState<PedestalFocus>({
    slot: (findRobotInSlot(robots, initialSlot) ?? getItem(robots, 0)).showroomSlot,
  });
  const focusedRobot = findRobotInSlot(robots, slot);
  if (focusedRobot && focusedRobot !== lastRobot) {
    setFocus({ slot, lastRobot: focusedRobot });
  }
  const lastUsedSlot = getItem(robots, robots.length - 1).showroomSlot;

  return {
    focusedSlot: slot,
    focusedRobot,
    deletedRobot: robots.some(({ id }) => id === lastRobot?.id) ? undefined : lastRobot,
    pedestalCount: Math.max(lastUsedSlot, slot) + 1,
    focusSlot: (nextSlot: number) => setFocus({ slot: nextSlot }),
  };
}
