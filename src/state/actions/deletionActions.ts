import { getUndoRemainingMs, UNDO_DURATION_MS } from '@/domain/robotRules';
import { addMilliseconds, getCurrentTimestamp } from '@/domain/timestamps';

import { findOwner, omitByRobotId, removeRobot, replaceRobot } from '../profileData';
import type { ActionContext } from './actionContext';

type UndoPeriod = { robotId: string; remainingMs: number };

/**
 * Deleting and undoing leave `updatedAt` unchanged, so an undone deletion is not an edit. The time
 * of the confirmation is `purgeAt - UNDO_DURATION_MS`.
 */
export function createDeletionActions(context: ActionContext) {
  /** A soft-deleted robot whose Deletion record is unreadable has no time left. */
  function getUndoPeriods(): UndoPeriod[] {
    return context.getRecords().profiles.flatMap(({ robots, deletions }) =>
      robots
        .filter((robot) => robot.deleted)
        .map((robot) => {
          const purgeAt = deletions.find((deletion) => deletion.robotId === robot.id)?.purgeAt;
          const remainingMs = purgeAt ? getUndoRemainingMs(purgeAt, getCurrentTimestamp()) : 0;
          return { robotId: robot.id, remainingMs };
        }),
    );
  }

  return {
    getUndoPeriods,

    /** Starts the robot's undo period. A repeated call does not extend it. */
    deleteRobot(robotId: string): void {
      const robot = context.getRobot(robotId);
      if (robot.deleted) {
        return;
      }
      const data = replaceRobot(context.getOwner(robotId), robot, { ...robot, deleted: true });
      const purgeAt = addMilliseconds(getCurrentTimestamp(), UNDO_DURATION_MS);
      context.setProfileData({ ...data, deletions: [...data.deletions, { robotId, purgeAt }] });
    },

    /** Returns false when the robot has already been purged. */
    undoDeletion(robotId: string): boolean {
      const owner = findOwner(context.getRecords().profiles, robotId);
      if (!owner) {
        return false;
      }
      const robot = context.getRobot(robotId);
      const data = replaceRobot(owner, robot, { ...robot, deleted: false });
      context.setProfileData({ ...data, deletions: omitByRobotId(data.deletions, robotId) });
      return true;
    },

    purgeExpiredRobots(): void {
      for (const { robotId, remainingMs } of getUndoPeriods()) {
        if (remainingMs === 0) {
          context.setProfileData(removeRobot(context.getOwner(robotId), robotId));
        }
      }
    },
  };
}
