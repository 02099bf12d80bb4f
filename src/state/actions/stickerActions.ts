import type { Robot, StickerPose } from '@/domain/records';
import { hasSameAppearance } from '@/domain/robotRules';

import { getStickerPath } from '../mediaFiles';
import type { RobotSticker } from '../profileData';
import type { ActionContext } from './actionContext';
import { commitWithFile, type FileFailure } from './commitWithFile';

type SaveStickerResult = { status: 'saved'; sticker: RobotSticker } | FileFailure;

export function createStickerActions(context: ActionContext) {
  const { fileStore, idGenerator } = context;

  function insertSticker(
    drawnRobot: Robot,
    record: Omit<RobotSticker, 'isStale'>,
  ): SaveStickerResult {
    const data = context.getOwner(drawnRobot.id);
    const isStale = !hasSameAppearance(drawnRobot, context.getRobot(drawnRobot.id));
    const sticker = { ...record, isStale };
    const otherStickers = data.stickers.filter(
      (other) => other.robotId !== sticker.robotId || other.pose !== sticker.pose,
    );
    context.setProfileData({ ...data, stickers: [...otherStickers, sticker] });
    return { status: 'saved', sticker };
  }

  return {
    /**
     * Replaces the sticker of the same robot and pose. `drawnRobot` is the record that the image
     * shows. Each image has a new path, so an image cache never returns the previous one.
     */
    saveSticker(
      drawnRobot: Robot,
      pose: StickerPose,
      pngBytes: Uint8Array,
      hasNameBanner = false,
    ): Promise<SaveStickerResult> {
      const id = idGenerator.generateId();
      const imagePath = getStickerPath(drawnRobot.profileId, id);
      const record = { id, robotId: drawnRobot.id, pose, imagePath, hasNameBanner };
      return commitWithFile(fileStore, {
        path: imagePath,
        writeFile: () => fileStore.writeBytes(imagePath, pngBytes),
        commitRecords: () => insertSticker(drawnRobot, record),
      });
    },
  };
}
