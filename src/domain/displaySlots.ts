import type { Robot } from './records';
import { getDifferenceMs } from './timestamps';

function compareByCreation(first: Robot, second: Robot): number {
  return getDifferenceMs(first.createdAt, second.createdAt) || (first.id < second.id ? -1 : 1);
}

/**
 * Returns the robots of one profile by ascending slot, each with the `showroomSlot` to display.
 * Two devices may have filled the same slot: the earliest robot keeps it, and the others take the
 * lowest free ones. A moved robot is a copy, which must be neither stored nor uploaded.
 */
export function assignDisplaySlots(robots: readonly Robot[]): Robot[] {
  const robotsBySlot = new Map<number, Robot>();
  for (const robot of robots) {
    const currentRobot = robotsBySlot.get(robot.showroomSlot);
    if (!currentRobot || compareByCreation(robot, currentRobot) < 0) {
      robotsBySlot.set(robot.showroomSlot, robot);
    }
  }

  const displacedRobots = robots.filter((robot) => robotsBySlot.get(robot.showroomSlot) !== robot);
  let showroomSlot = 0;
  for (const robot of displacedRobots.sort(compareByCreation)) {
    while (robotsBySlot.has(showroomSlot)) {
      showroomSlot += 1;
    }
    robotsBySlot.set(showroomSlot, { ...robot, showroomSlot });
  }
  return [...robotsBySlot.values()].sort(
    (first, second) => first.showroomSlot - second.showroomSlot,
  );
}
