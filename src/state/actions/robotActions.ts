import type { Robot, Sound, TestResult } from '@/domain/records';
import { applyRobotEdit, applyTestResult, createRobot, isShowroomFull } from '@/domain/robotRules';
import { getCurrentTimestamp } from '@/domain/timestamps';

import { deleteFiles, getSoundPath } from '../mediaFiles';
import { findSound, insertRobot, replaceRobot } from '../profileData';
import type { ActionContext } from './actionContext';
import { commitWithFile, type FileFailure } from './commitWithFile';

type DuplicateResult = { status: 'saved'; robot: Robot } | { status: 'showroomFull' } | FileFailure;

export function createRobotActions(context: ActionContext) {
  const { fileStore, idGenerator } = context;

  function updateRobot(robotId: string, applyChange: (robot: Robot) => Robot): void {
    const robot = context.getRobot(robotId);
    context.setProfileData(replaceRobot(context.getOwner(robotId), robot, applyChange(robot)));
  }

  function insertCopy(copy: Robot, sound?: Sound): DuplicateResult {
    const data = context.getProfileData(copy.profileId);
    if (isShowroomFull(data.robots)) {
      return { status: 'showroomFull' };
    }
    const fields = { ...copy, soundId: sound?.id ?? null };
    const robot = createRobot(fields, data.robots, getCurrentTimestamp());
    const sounds = sound ? [...data.sounds, sound] : data.sounds;
    context.setProfileData({ ...insertRobot(data, robot), sounds });
    return { status: 'saved', robot };
  }

  async function insertCopyWithSound(copy: Robot, sourceSound: Sound): Promise<DuplicateResult> {
    const id = idGenerator.generateId();
    const filePath = getSoundPath(copy.profileId, id);
    const result = await commitWithFile(fileStore, {
      path: filePath,
      writeFile: () => fileStore.copyFile(sourceSound.filePath, filePath),
      commitRecords: () => insertCopy(copy, { ...sourceSound, id, robotId: copy.id, filePath }),
    });
    if (result.status === 'showroomFull') {
      await deleteFiles(fileStore, [filePath]);
    }
    return result;
  }

  return {
    /** `name` is a generated name or the `value` that `validateRobotName` returned. */
    renameRobot(robotId: string, name: string): void {
      updateRobot(robotId, (robot) => applyRobotEdit(robot, { name }, getCurrentTimestamp()));
    },

    recordTestResult(robotId: string, outcome: Omit<TestResult, 'runAt'>): void {
      const lastTest = { ...outcome, runAt: getCurrentTimestamp() };
      updateRobot(robotId, (robot) => applyTestResult(robot, lastTest));
    },

    /** The copy is untested and has its own recording, or none when the source's is missing. */
    async duplicateRobot(robotId: string, name: string): Promise<DuplicateResult> {
      const copy = { ...context.getRobot(robotId), id: idGenerator.generateId(), name };
      const sound = findSound(context.getOwner(robotId), copy.soundId);
      if (sound && fileStore.hasFile(sound.filePath)) {
        return insertCopyWithSound(copy, sound);
      }
      return insertCopy(copy);
    },
  };
}
