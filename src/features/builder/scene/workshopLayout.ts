import { PHONE_SIZES, SPACING } from '@/design-system/tokens/dimensions';
import type { Point } from '@/domain/shapes';
import type { Bounds, ViewTransform } from '@/rendering/bounds';

/** All lengths are in window points. */
export type WorkshopLayout = {
  width: number;
  height: number;
  /** The area between the header and the tray or the color strip. */
  stage: Bounds;
  /** The center of the turntable, which is the origin of the scene. */
  origin: Point;
  /** The size of the button column in each upper corner of the stage. */
  buttonColumn: { width: number; height: number };
  /** Sizes markers and the wall pattern: 1 on a phone, less on a short one, more on a tablet. */
  artScale: number;
};

type WindowLayout = { width: number; height: number; sizes: typeof PHONE_SIZES };

export const BUTTON_GAP = SPACING.sm;
const BUTTONS_PER_COLUMN = 2;
/** The stage height that markers need at full size. */
const REFERENCE_STAGE_HEIGHT = 420;
/** The camera always shows this area (cm), so that a small build is not magnified. */
const MIN_VISIBLE_BOUNDS: Bounds = { left: -45, top: -165, right: 45, bottom: 0 };
/** Room for the idle motion and for a small jump. */
const CAMERA_MARGINS = { side: SPACING.lg, button: SPACING.xxs, top: SPACING.md };

export function computeWorkshopLayout(
  { width, height, sizes }: WindowLayout,
  stage: Bounds,
): WorkshopLayout {
  // The part menu and the callout fit on the floor, below the robot's feet.
  const floorHeight = sizes.control + sizes.gutter;
  return {
    width,
    height,
    stage,
    origin: [(stage.left + stage.right) / 2, stage.bottom - floorHeight],
    buttonColumn: {
      // The right column is centered below the larger Save button.
      width: sizes.gutter + (sizes.largeControl + sizes.control) / 2,
      height: BUTTONS_PER_COLUMN * (sizes.control + BUTTON_GAP),
    },
    artScale: Math.min(
      sizes.control / PHONE_SIZES.control,
      (stage.bottom - stage.top) / REFERENCE_STAGE_HEIGHT,
    ),
  };
}

function computeMaxScale(bounds: Bounds, { stage, origin, buttonColumn }: WorkshopLayout): number {
  const halfWidthCm = Math.max(-bounds.left, bounds.right);
  // A body that hangs below the origin has no height to limit.
  const heightCm = Math.max(-bounds.top, Number.EPSILON);
  const halfWidth = stage.right - origin[0];
  const height = origin[1] - stage.top - CAMERA_MARGINS.top;
  const scaleBetweenColumns =
    (halfWidth - buttonColumn.width - CAMERA_MARGINS.button) / halfWidthCm;
  const scaleBelowColumns = (height - buttonColumn.height) / heightCm;
  return Math.min(
    (halfWidth - CAMERA_MARGINS.side) / halfWidthCm,
    height / heightCm,
    Math.max(scaleBetweenColumns, scaleBelowColumns),
  );
}

/** Returns the closest view that keeps all `contentBounds` (cm) clear of the edges and buttons. */
export function fitCamera(contentBounds: readonly Bounds[], layout: WorkshopLayout): ViewTransform {
  const maxScales = [MIN_VISIBLE_BOUNDS, ...contentBounds].map((bounds) =>
    computeMaxScale(bounds, layout),
  );
  return { x: layout.origin[0], y: layout.origin[1], scale: Math.min(...maxScales) };
}
