import type { ArenaId } from '@/domain/records';
import type { PartPlacement } from '@/domain/slots';
import { recordArenaScene, type TestDesign } from '@/features/arena/scene/arenaScene';
import { createRecordingTask } from '@/features/arena/testRecording';
import type { Viewport } from '@/rendering/landscape/camera';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';
import { completeTask } from '@/simulation/task';

export const PHONE_VIEWPORT: Viewport = {
  width: 390,
  height: 844,
  stage: { left: 0, top: 119, right: 390, bottom: 720 },
};

/** Returns a scene and a run in it that starts at time 0. */
export function createDesignPlayback(
  design: TestDesign,
  arenaId: ArenaId,
  isMotionReduced = false,
) {
  const scene = recordArenaScene(SKIA_GRAPHICS, design, arenaId, isMotionReduced);
  const { timeline } = completeTask(createRecordingTask(scene, design, arenaId));
  return { scene, timeline, playback: { timeline, startTimeS: 0 } };
}

export function createTestPlayback(
  parts: readonly PartPlacement[],
  arenaId: ArenaId,
  isMotionReduced = false,
) {
  return createDesignPlayback({ parts, colorScheme: 0 }, arenaId, isMotionReduced);
}
