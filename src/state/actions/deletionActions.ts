import { createTombstone, getUndoRemainingMs, UNDO_DURATION_MS } from '@/domain/robotRules';
import { addMilliseconds, getCurrentTimestamp, getNextUpdatedAt } from '@/domain/timestamps';

import { findOwner, omitByRobotId, removeRobot, replaceRobot } from '../profileData';
import { updateSoundRetention } from '../soundRetention';
import type { ActionContext } from './actionContext';

type UndoPeriod = { robotId: string; remainingMs: number };

/** Deleting and undoing keep the robot's `updatedAt`, so an undone deletion is not an edit. */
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

  function purgeRobot(robotId: string): void {
    const data = context.getOwner(robotId);
    const robot = context.getRobot(robotId);
    const isSignedIn = context.isSignedIn();
    const tombstones = [...data.tombstones];
    // A device that stays signed out must not collect a tombstone for every robot it ever had.
    if (isSignedIn || robotId in data.cloudVersions) {
      const deletion = data.deletions.find((entry) => entry.robotId === robotId);
      const earliestUpdatedAt = getNextUpdatedAt(robot.updatedAt, robot.updatedAt);
      tombstones.push(createTombstone(robot, deletion?.updatedAt ?? earliestUpdatedAt));
    }
    const purgedData = { ...removeRobot(data, robotId), tombstones };
    context.setProfileData(updateSoundRetention(purgedData, robotId, { isSignedIn }));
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
      const now = getCurrentTimestamp();
      const deletion = {
        robotId,
        purgeAt: addMilliseconds(now, UNDO_DURATION_MS),
        updatedAt: getNextUpdatedAt(robot.updatedAt, now),
      };
      context.setProfileData({ ...data, deletions: [...data.deletions, deletion] });
    },

    /** Does nothing when the robot has already been purged. */
    undoDeletion(robotId: string): void {
      const owner = findOwner(context.getRecords().profiles, robotId);
      if (!owner) {
        return;
      }
      const robot = context.getRobot(robotId);
      const data = replaceRobot(owner, robot, { ...robot, deleted: false });
      context.setProfileData({ ...data, deletions: omitByRobotId(data.deletions, robotId) });
    },

    purgeExpiredRobots(): void {
      for (const { robotId, remainingMs } of getUndoPeriods()) {
        if (remainingMs === 0) {
          purgeRobot(robotId);
        }
      }
    },
  };
}
