import type { SkCanvas } from '@shopify/react-native-skia';

import type { Posture } from '@/domain/poses/posture';

import { STATIC_ART_STATE } from '../drawing/artState';
import type { Drawing } from '../drawing/drawing';
import { renderDrawing } from '../drawing/renderDrawing';
import { LANDSCAPE_TILE_WIDTH_CM } from './landscapeShapes';
import type { Backdrop } from './recordBackdrop';
import type { Exhibit } from './recordExhibits';
import { getVisibleRadius, SLOT_WIDTH_CM, type ShowroomLayout } from './showroomLayout';
import { drawStandingRobot, type StandingRobot } from './standingRobot';

/** The scene, recorded for one lighting. */
export type ShowroomArt = { backdrop: Backdrop; exhibits: readonly Exhibit[] };

/** A posture that is added to the idle motion of the robot in `slot`. */
export type SlotPosture = { slot: number; posture: Posture };

export type SlotArt = { slot: number; pedestal: Drawing; robot?: StandingRobot; idleTimeS: number };

/** Worklets that take over everything in front of the wall. */
export type ShowroomForeground = {
  /** Draws behind the pedestals, with the origin under the spotlight. */
  drawLights: (canvas: SkCanvas) => void;
  /** Draws a pedestal and its robot at the origin. */
  drawSlotArt: (canvas: SkCanvas, art: SlotArt) => void;
};

type ShowroomFrame = {
  layout: ShowroomLayout;
  pedestalCount: number;
  /** The empty slot that shows the outline of a robot. */
  placeholderSlot: number | null;
  scrollPosition: number;
  spotlightPosition: number;
  slotPosture: SlotPosture | null;
  timeS: number;
  foreground?: ShowroomForeground;
};

/** Distance of each plant from the outermost pedestal, in slots. */
const PLANT_OFFSET = 0.64;
/** Multiples of the golden ratio's fractional part are far apart for consecutive slots. */
const IDLE_OFFSET_STEP = 0.618;
/** Ends before the first blink, so every robot has open eyes while the clock is stopped at 0. */
const MAX_IDLE_OFFSET_S = 3.4;

function renderDrawingAt(canvas: SkCanvas, drawing: Drawing, xCm: number, timeS: number): void {
  'worklet';
  canvas.save();
  canvas.translate(xCm, 0);
  renderDrawing(canvas, drawing, { ...STATIC_ART_STATE, time: timeS });
  canvas.restore();
}

function getSlotX(frame: ShowroomFrame, slot: number): number {
  'worklet';
  return (slot - frame.scrollPosition) * SLOT_WIDTH_CM;
}

function drawLandscape(canvas: SkCanvas, backdrop: Backdrop, frame: ShowroomFrame): void {
  'worklet';
  const rightCm = frame.layout.width / frame.layout.scale / 2;
  const tileWidthCm = LANDSCAPE_TILE_WIDTH_CM;
  canvas.drawPicture(backdrop.sky);
  renderDrawingAt(canvas, backdrop.sunOrMoon, 0, frame.timeS);
  for (const { tile, parallax, driftCmPerS } of backdrop.landscape) {
    const offsetCm = parallax * getSlotX(frame, 0) + driftCmPerS * frame.timeS;
    const firstTileX = offsetCm - Math.ceil((offsetCm + rightCm) / tileWidthCm) * tileWidthCm;
    for (let x = firstTileX; x < rightCm; x += tileWidthCm) {
      renderDrawingAt(canvas, tile, x, frame.timeS);
    }
  }
}

function drawInterior(canvas: SkCanvas, backdrop: Backdrop, frame: ShowroomFrame): void {
  'worklet';
  const { scrollPosition, timeS } = frame;
  const radius = getVisibleRadius(frame.layout);
  // The garland of the section after the last visible one reaches into the viewport.
  for (let slot = Math.ceil(scrollPosition - radius); slot < scrollPosition + radius + 1; slot++) {
    renderDrawingAt(canvas, backdrop.section, getSlotX(frame, slot), timeS);
  }
  for (const position of [-PLANT_OFFSET, frame.pedestalCount - 1 + PLANT_OFFSET]) {
    if (Math.abs(position - scrollPosition) < radius) {
      renderDrawingAt(canvas, backdrop.plant, getSlotX(frame, position), timeS);
    }
  }
  canvas.save();
  canvas.translate(getSlotX(frame, frame.spotlightPosition), 0);
  canvas.drawPicture(backdrop.spotlight);
  frame.foreground?.drawLights(canvas);
  canvas.restore();
}

function drawSlotArt(canvas: SkCanvas, art: SlotArt, slotPosture: SlotPosture | null): void {
  'worklet';
  renderDrawing(canvas, art.pedestal, STATIC_ART_STATE);
  if (art.robot) {
    const addedPosture = slotPosture?.slot === art.slot ? slotPosture.posture : {};
    drawStandingRobot(canvas, art.robot, art.idleTimeS, addedPosture);
  }
}

function drawSlot(canvas: SkCanvas, art: ShowroomArt, frame: ShowroomFrame, slot: number): void {
  'worklet';
  const exhibit = art.exhibits.find((candidate) => candidate.slot === slot);
  const pedestal = exhibit?.pedestal ?? art.backdrop.emptyPedestal;
  const idleTimeS = frame.timeS + ((slot * IDLE_OFFSET_STEP) % 1) * MAX_IDLE_OFFSET_S;
  const slotArt = { slot, pedestal, robot: exhibit?.robot, idleTimeS };
  canvas.save();
  canvas.translate(getSlotX(frame, slot), 0);
  if (exhibit) {
    canvas.drawPicture(art.backdrop.backlight);
  }
  if (frame.foreground) {
    frame.foreground.drawSlotArt(canvas, slotArt);
  } else {
    drawSlotArt(canvas, slotArt, frame.slotPosture);
  }
  if (slot === frame.placeholderSlot) {
    renderDrawing(canvas, art.backdrop.placeholder, STATIC_ART_STATE);
  }
  canvas.restore();
}

/** Draws the visible part of the scene in viewport points. */
export function drawShowroom(canvas: SkCanvas, art: ShowroomArt, frame: ShowroomFrame): void {
  'worklet';
  const { layout, scrollPosition } = frame;
  const radius = getVisibleRadius(layout);
  const firstSlot = Math.max(0, Math.ceil(scrollPosition - radius));
  const lastSlot = Math.min(frame.pedestalCount - 1, Math.floor(scrollPosition + radius));
  canvas.save();
  canvas.translate(layout.width / 2, layout.originY);
  canvas.scale(layout.scale, layout.scale);
  drawLandscape(canvas, art.backdrop, frame);
  drawInterior(canvas, art.backdrop, frame);
  for (let slot = firstSlot; slot <= lastSlot; slot++) {
    drawSlot(canvas, art, frame, slot);
  }
  canvas.restore();
}
