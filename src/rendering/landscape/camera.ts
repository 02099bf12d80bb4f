import type { Bounds, ViewTransform } from '../bounds';
import type { LandscapeView } from './drawLandscape';

/** Window size and `stage`, the part that no control covers, in points. */
export type Viewport = { width: number; height: number; stage: Bounds };

/** What the camera follows, in scene coordinates. */
export type CameraTarget = { centerX: number; groundY: number; robotTopY: number };

/** The size of the view for one robot. It is constant during a run. */
export type Framing = {
  minWidthCm: number;
  robotHeightCm: number;
  startTarget: CameraTarget;
};

type Camera = LandscapeView & { transform: ViewTransform };

const MIN_VIEW_WIDTH_CM = 235;
const SCENERY_WIDTH_CM = 165;
const SIDE_MARGIN_CM = 20;
const MIN_HEADROOM_CM = 26;
/** A wider stage shows more of the course instead of a larger robot. */
const MAX_FRAMED_WIDTH = 560;
/** The part of the stage's height that lies below the ground. */
const GROUND_FRACTION = 0.19;
/** The part of the spare height that stays above a robot that climbs. */
const HEADROOM_FRACTION = 0.24;
/** The height over which the camera changes from following the ground to following the robot. */
const TRANSITION_HEIGHT_CM = 40;

/** Returns how far the view can be centered ahead of `robotBounds` and still contain them. */
export function computeMaxLeadCm(minWidthCm: number, { left, right }: Bounds): number {
  return Math.max(0, (minWidthCm - (right - left)) / 2 - SIDE_MARGIN_CM);
}

/** `restBounds` are those of the robot standing at the start. */
export function computeFraming(restBounds: Bounds): Framing {
  const { left, right, top } = restBounds;
  const robotHeightCm = -top;
  // The last term fits the robot when it lies down.
  const minWidthCm = Math.max(
    MIN_VIEW_WIDTH_CM,
    right - left + SCENERY_WIDTH_CM,
    robotHeightCm + SCENERY_WIDTH_CM * 0.7,
  );
  const centerX = (left + right) / 2 + computeMaxLeadCm(minWidthCm, restBounds);
  return { minWidthCm, robotHeightCm, startTarget: { centerX, groundY: 0, robotTopY: top } };
}

/** A minimum with a continuous slope where `first` and `second` cross. */
function computeSmoothMinimum(first: number, second: number): number {
  'worklet';
  const overlap = Math.max(0, TRANSITION_HEIGHT_CM - Math.abs(first - second));
  return Math.min(first, second) - (overlap * overlap) / (4 * TRANSITION_HEIGHT_CM);
}

/** Keeps the ground near the bottom of the stage for as long as the robot fits above it. */
export function computeCamera(framing: Framing, target: CameraTarget, viewport: Viewport): Camera {
  'worklet';
  const { stage } = viewport;
  const stageHeight = stage.bottom - stage.top;
  const scale = Math.min(
    Math.min(stage.right - stage.left, MAX_FRAMED_WIDTH) / framing.minWidthCm,
    (stageHeight * (1 - GROUND_FRACTION)) / (framing.robotHeightCm + MIN_HEADROOM_CM),
  );
  const stageHeightCm = stageHeight / scale;
  const skyHeightCm = stageHeightCm * (1 - GROUND_FRACTION);
  const headroomCm = HEADROOM_FRACTION * (stageHeightCm - framing.robotHeightCm);
  const anchorY = computeSmoothMinimum(target.groundY, target.robotTopY - headroomCm + skyHeightCm);

  const x = (stage.left + stage.right) / 2 - target.centerX * scale;
  const y = stage.top + (skyHeightCm - anchorY) * scale;
  const visibleBounds = {
    left: -x / scale,
    top: -y / scale,
    right: (viewport.width - x) / scale,
    bottom: (viewport.height - y) / scale,
  };
  return { transform: { x, y, scale }, visibleBounds, anchorX: target.centerX, anchorY };
}
