import { SPACING, type PHONE_SIZES } from '@/design-system/tokens/dimensions';
import { clampValue } from '@/domain/math';
import type { Point } from '@/domain/shapes';
import { PART_SLOTS, type PartSlot } from '@/domain/slots';
import type { Bounds } from '@/rendering/bounds';

/** All lengths are in points. */
export type TrayLayout = {
  /** True in landscape, where the tray is at the side and scrolls vertically. */
  isVertical: boolean;
  /** The tabs and the tiles with their padding, in the window. */
  bounds: Bounds;
  padding: number;
  gap: number;
  /** Measured across the scroll axis. */
  tabThickness: number;
  /** Measured along the scroll axis. */
  tileLength: number;
  tileHeight: number;
  thumbnailSize: number;
  /** A line runs across the scroll axis. */
  tilesPerLine: number;
  /** Includes the line that is partly visible. */
  visibleLineCount: number;
};

type TrayOptions = {
  safeArea: Bounds;
  stage: Bounds;
  sizes: typeof PHONE_SIZES;
  isTablet: boolean;
  isLandscape: boolean;
  hasLabels: boolean;
};

/** This much of the next tile shows, which tells a child that the tray scrolls. */
const PARTIAL_TILE_FRACTION = 0.35;
const LABEL_HEIGHT = 22;
const SIDE_TRAY_COLUMN_COUNT = 2;

export function computeTrayLayout(options: TrayOptions): TrayLayout {
  const { safeArea, stage, sizes, isTablet, isLandscape: isVertical, hasLabels } = options;
  const padding = isTablet ? SPACING.md : SPACING.sm;
  const gap = isTablet ? SPACING.sm : SPACING.xs;
  const labelHeight = hasLabels ? LABEL_HEIGHT : 0;
  const tabThickness = isVertical ? sizes.mainAction : sizes.control;

  const trayLength = isVertical ? safeArea.bottom - safeArea.top : safeArea.right - safeArea.left;
  const listLength = trayLength - padding;
  const wholeLineCount = Math.floor(
    (listLength - PARTIAL_TILE_FRACTION * sizes.trayTile) / (sizes.trayTile + gap),
  );
  const tileLength = Math.floor(
    (listLength - wholeLineCount * gap) / (wholeLineCount + PARTIAL_TILE_FRACTION),
  );
  const tileHeight = isVertical ? tileLength : tileLength + labelHeight;
  // A column of the side tray is about `sizes.trayTile` wide.
  const pictureSize = isVertical ? Math.min(sizes.trayTile, tileLength - labelHeight) : tileLength;

  return {
    isVertical,
    bounds: isVertical
      ? { ...safeArea, left: stage.right }
      : { ...safeArea, top: safeArea.bottom - (tabThickness + gap + tileHeight + 2 * padding) },
    padding,
    gap,
    tabThickness,
    tileLength,
    tileHeight,
    thumbnailSize: pictureSize - 2 * SPACING.sm,
    tilesPerLine: isVertical ? SIDE_TRAY_COLUMN_COUNT : 1,
    visibleLineCount: wholeLineCount + 1,
  };
}

export function getTabCenter(tray: TrayLayout, slot: PartSlot): Point {
  const { bounds, padding, tabThickness } = tray;
  const left = bounds.left + padding;
  const top = bounds.top + padding;
  const fraction = (PART_SLOTS.indexOf(slot) + 0.5) / PART_SLOTS.length;
  return tray.isVertical
    ? [left + tabThickness / 2, top + fraction * (bounds.bottom - padding - top)]
    : [left + fraction * (bounds.right - padding - left), top + tabThickness / 2];
}

/** Assumes that the tray has not been scrolled. */
export function getFirstTileCenter(tray: TrayLayout): Point {
  const { bounds, padding, gap, tabThickness, tileLength, tileHeight, tilesPerLine } = tray;
  const left = bounds.left + padding;
  const top = bounds.top + padding;
  if (!tray.isVertical) {
    return [left + tileLength / 2, top + tabThickness + gap + tileHeight / 2];
  }
  const listLeft = left + tabThickness + gap;
  const columnWidth = (bounds.right - padding - listLeft) / tilesPerLine;
  return [listLeft + columnWidth / 2, top + tileHeight / 2];
}

/** Returns the line to scroll to, so that tile `tileIndex` of `tileCount` is near the middle. */
export function getCenteringScrollIndex(
  tray: TrayLayout,
  tileIndex: number,
  tileCount: number,
): number {
  const { tilesPerLine, visibleLineCount } = tray;
  const wholeLineCount = visibleLineCount - 1;
  const scrollIndex = Math.floor(tileIndex / tilesPerLine) - Math.floor((wholeLineCount - 1) / 2);
  const maxScrollIndex = Math.max(0, Math.ceil(tileCount / tilesPerLine) - wholeLineCount);
  return clampValue(scrollIndex, 0, maxScrollIndex);
}
