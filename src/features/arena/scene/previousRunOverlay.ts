import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { computePose } from '@/domain/poses/computePose';
import type { Bounds } from '@/rendering/bounds';
import { createFillPaint } from '@/rendering/drawing/paths';
import type { Graphics } from '@/rendering/graphics';
import { computeSmoothRamp } from '@/rendering/landscape/curves';
import { COMMON_COLORS } from '@/rendering/landscape/palette';
import { drawRobot } from '@/rendering/robot/drawRobot';
import type { RobotArt } from '@/rendering/robot/robotArt';
import { computeArtBounds } from '@/rendering/robot/robotBounds';

import type { Playback } from '../playback/timeline';
import type { ArenaScene } from './arenaScene';
import { sampleRobot } from './sampleScene';

/** The robot before its parts were swapped, which runs translucent beside the new one. */
export type PreviousRunOverlay = {
  robot: RobotArt;
  /**
   * Fades the robot as one layer, so that its overlapping bodies do not show through each other.
   */
  layerPaint: SkPaint;
  /** Before the run it stands this far from the start, where the new robot would hide it. */
  idleOffsetCm: number;
  /** The left edge of its art before the run. */
  idleLeftCm: number;
};

export const PREVIOUS_RUN_OPACITY = 0.52;
const IDLE_GAP_CM = 6;
/** It moves up to the start within this time, so that both robots cover the same course. */
const ALIGNMENT_DURATION_S = 0.35;

/** `newRobotBounds` are those of the new robot standing at the start. */
export function createPreviousRunOverlay(
  graphics: Graphics,
  robot: RobotArt,
  newRobotBounds: Bounds,
): PreviousRunOverlay {
  const { left, right } = computeArtBounds(robot.bodies, computePose(robot.rig, {}));
  const idleOffsetCm = newRobotBounds.left - IDLE_GAP_CM - right;
  const layerPaint = createFillPaint(graphics, COMMON_COLORS.white, PREVIOUS_RUN_OPACITY);
  return { robot, layerPaint, idleOffsetCm, idleLeftCm: left + idleOffsetCm };
}

export function drawPreviousRunOverlay(
  canvas: SkCanvas,
  scene: ArenaScene,
  playback: Playback | null,
  timeS: number,
): void {
  'worklet';
  if (scene.previousRunOverlay === null) {
    return;
  }
  const { robot, layerPaint, idleOffsetCm } = scene.previousRunOverlay;
  const tracks = playback?.timeline.previousRun ?? null;
  const startTimeS = playback?.startTimeS ?? timeS;
  const sample = sampleRobot(scene, robot.rig, tracks && { timeline: tracks, startTimeS }, timeS);

  canvas.saveLayer(layerPaint);
  canvas.translate(
    idleOffsetCm * computeSmoothRamp(timeS - startTimeS, ALIGNMENT_DURATION_S, 0),
    0,
  );
  drawRobot(canvas, robot, sample.pose, sample.artState);
  canvas.restore();
}
