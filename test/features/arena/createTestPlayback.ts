import type { ArenaId } from '@/domain/records';
import type { PartPlacement } from '@/domain/slots';
import { createTimelineTask } from '@/features/arena/playback/timeline';
import { recordArenaScene } from '@/features/arena/scene/arenaScene';
import type { Viewport } from '@/features/arena/scene/camera';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';
import { completeTask } from '@/simulation/task';

export const PHONE_VIEWPORT: Viewport = {
  width: 390,
  height: 844,
  stage: { left: 0, top: 119, right: 390, bottom: 720 },
};

/** Returns a scene and a run in it that starts at time 0. */
export function createTestPlayback(
  parts: readonly PartPlacement[],
  arenaId: ArenaId,
  isMotionReduced = false,
) {
  const scene = recordArenaScene(
    SKIA_GRAPHICS,
    { parts, colorScheme: 0 },
    arenaId,
    isMotionReduced,
  );
  const timeline = completeTask(createTimelineTask(scene, parts, arenaId));
  return { scene, timeline, playback: { timeline, startTimeS: 0 } };
}
