import type { Robot } from '@/domain/records';
import {
  applyRobotEdit,
  canSaveRobot,
  createRobot,
  getDesignChanges,
  isShowroomFull,
  type RobotDesign,
} from '@/domain/robotRules';
import { getCurrentTimestamp } from '@/domain/timestamps';

import {
  draftSchema,
  findRobot,
  getDraftDesign,
  getSavedDesign,
  insertRobot,
  omitByRobotId,
  removeSound,
  replaceRobot,
  type ProfileData,
} from '../profileData';
import { updateSoundRetention } from '../soundRetention';
import type { ActionContext } from './actionContext';

type SaveDraftResult =
  { status: 'saved'; robot: Robot } | { status: 'incomplete' } | { status: 'showroomFull' };

/**
 * Removes a draft that no longer differs from its robot, and an unsaved recording that `edit`
 * replaces. The saved robot's recording stays until the draft is saved.
 */
export function applyDraftEdit(
  data: ProfileData,
  robotId: string,
  edit: Partial<RobotDesign>,
): ProfileData {
  const savedDesign = getSavedDesign(data, robotId);
  const previousDesign = getDraftDesign(data, robotId);
  const design = { ...previousDesign, ...edit };
  const changes = getDesignChanges(savedDesign, design);

  const drafts = omitByRobotId(data.drafts, robotId);
  if (Object.keys(changes).length > 0) {
    const draft = { robotId, isNewRobot: robotId === data.newRobotId, changes };
    draftSchema.parse(draft);
    drafts.push(draft);
  }

  const editedData = { ...data, drafts };
  const isSoundInUse = [savedDesign.soundId, design.soundId].includes(previousDesign.soundId);
  return isSoundInUse ? editedData : removeSound(editedData, previousDesign.soundId);
}

/** `robotId` is the id of a saved robot or the result of `getNewRobotId`. */
export function createDraftActions(context: ActionContext) {
  function saveNewRobot(data: ProfileData, design: RobotDesign, name: string): SaveDraftResult {
    if (isShowroomFull(data.robots)) {
      return { status: 'showroomFull' };
    }
    const fields = { ...design, id: data.newRobotId, profileId: data.profile.id, name };
    const robot = createRobot(fields, data.robots, getCurrentTimestamp());
    const newRobotId = context.idGenerator.generateId();
    context.setProfileData({ ...insertRobot(data, robot), newRobotId });
    return { status: 'saved', robot };
  }

  function saveEdit(data: ProfileData, design: RobotDesign, previous: Robot): SaveDraftResult {
    const robot = applyRobotEdit(previous, design, getCurrentTimestamp());
    const editedData = replaceRobot(data, previous, robot);
    const isSignedIn = context.isSignedIn();
    context.setProfileData(updateSoundRetention(editedData, robot.id, { isSignedIn }));
    return { status: 'saved', robot };
  }

  return {
    /** Returns the id that the profile's next new robot gets. It changes when that is saved. */
    getNewRobotId(profileId: string): string {
      return context.getProfileData(profileId).newRobotId;
    },

    /** Returns the saved design with the draft's changes applied. */
    getDesign(robotId: string): RobotDesign {
      return getDraftDesign(context.getOwner(robotId), robotId);
    },

    updateDraft(robotId: string, edit: Partial<Omit<RobotDesign, 'soundId'>>): void {
      const data = context.getOwner(robotId);
      // An undo history may pass a whole design, whose `soundId` can refer to a removed recording.
      const { parts, colorScheme } = { ...getDraftDesign(data, robotId), ...edit };
      context.setProfileData(applyDraftEdit(data, robotId, { parts, colorScheme }));
    },

    discardDraft(robotId: string): void {
      const data = context.getOwner(robotId);
      context.setProfileData(applyDraftEdit(data, robotId, getSavedDesign(data, robotId)));
    },

    /** Idempotent. A refusal keeps the draft. A saved robot ignores `newRobotName`. */
    saveDraft(robotId: string, newRobotName: string): SaveDraftResult {
      const data = context.getOwner(robotId);
      const design = getDraftDesign(data, robotId);
      if (!canSaveRobot(design.parts)) {
        return { status: 'incomplete' };
      }
      const dataWithoutDraft = { ...data, drafts: omitByRobotId(data.drafts, robotId) };
      const savedRobot = findRobot(data, robotId);
      return savedRobot
        ? saveEdit(dataWithoutDraft, design, savedRobot)
        : saveNewRobot(dataWithoutDraft, design, newRobotName);
    },
  };
}
