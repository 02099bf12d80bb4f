import type { Bounds, ViewTransform } from '@/rendering/bounds';
import type { DanceSpace } from '@/rendering/dance/dancerPlacement';

// The scene uses centimeters, y down, with the origin on the floor under the robot.

export type DanceLayout = {
  /** Maps scene coordinates to the window. */
  view: ViewTransform;
  /** The window in scene coordinates. */
  visibleBounds: Bounds;
  space: DanceSpace;
  mirrorBallY: number;
};

/** Where the wall meets the floor. */
export const HORIZON_Y = -24;

const MIN_STAGE_WIDTH_CM = 200;
const MIN_STAGE_HEIGHT_CM = 250;
const MAX_SPACE_HEIGHT_CM = 225;
const EDGE_MARGIN_CM = 2;
/** The part of the stage's height that lies below the robot's feet. */
const FOREGROUND_FRACTION = 0.15;
const MIRROR_BALL_OFFSET_CM = 10;

/** `stage` is the part of the window that no control covers. */
export function computeDanceLayout(
  window: { width: number; height: number },
  stage: Bounds,
): DanceLayout {
  const stageWidth = stage.right - stage.left;
  const stageHeight = stage.bottom - stage.top;
  const scale = Math.min(stageWidth / MIN_STAGE_WIDTH_CM, stageHeight / MIN_STAGE_HEIGHT_CM);
  const x = stage.left + stageWidth / 2;
  const y = stage.bottom - FOREGROUND_FRACTION * stageHeight;
  const heightCm = Math.min(MAX_SPACE_HEIGHT_CM, (y - stage.top) / scale);
  return {
    view: { x, y, scale },
    visibleBounds: {
      left: -x / scale,
      top: -y / scale,
      right: (window.width - x) / scale,
      bottom: (window.height - y) / scale,
    },
    space: { radiusCm: stageWidth / 2 / scale - EDGE_MARGIN_CM, heightCm },
    mirrorBallY: -heightCm - MIRROR_BALL_OFFSET_CM,
  };
}
