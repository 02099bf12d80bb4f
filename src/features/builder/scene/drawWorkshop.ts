import type { SkCanvas } from '@shopify/react-native-skia';

import { getItem } from '@/domain/arrays';
import type { Point } from '@/domain/shapes';
import type { PlacementSlot } from '@/domain/slots';
import { STATIC_ART_STATE, type ArtState } from '@/rendering/drawing/artState';
import type { Drawing } from '@/rendering/drawing/drawing';
import { renderDrawing } from '@/rendering/drawing/renderDrawing';
import { drawBody } from '@/rendering/robot/drawRobot';
import type { BodyArt } from '@/rendering/robot/robotArt';

import { animateRobot, type RobotFrame } from './animateRobot';
import { addPoints, projectPoint, unprojectPoint } from './geometry';
import { isSlotDetached, type PartDrag } from './partDrag';
import { getMarkerPoint, getModelSocket, getMountPoint } from './robotModel';
import type { SceneTransition } from './sceneTransition';
import type { MarkerStyle, WorkshopArt } from './workshopArt';
import type { WorkshopView } from './workshopView';

type WorkshopFrame = {
  art: WorkshopArt;
  view: WorkshopView;
  transition: SceneTransition;
  /** Progress of `transition`, from 0 to 1. */
  progress: number;
  timeS: number;
  /** Eases towards `view.camera.scale`. */
  cameraScale: number;
  drags: readonly PartDrag[];
};

export const TRANSITION_DURATION_MS = 1600;

/** The pop and the sparkles take this first fraction of a transition. */
const POP_FRACTION = 0.42;
const POP_AMPLITUDE = 0.34;
const POP_CYCLE_COUNT = 1.5;
const PRESSED_SCALE = 1.06;
const SPARKLE_COUNT = 10;
/** Alternate sparkles travel these distances. */
const SPARKLE_DISTANCES_CM = [46, 32];
const OUTLINE_WIDTH_CM = 2.6;
const OUTLINE_COPY_COUNT = 10;

function drawAtPoint(
  canvas: SkCanvas,
  drawing: Drawing,
  point: Point,
  scale: number,
  artState: ArtState,
): void {
  'worklet';
  canvas.save();
  canvas.translate(point[0], point[1]);
  canvas.scale(scale, scale);
  renderDrawing(canvas, drawing, artState);
  canvas.restore();
}

function computeCirclePoint(turnFraction: number, radius: number): Point {
  'worklet';
  const angleRad = 2 * Math.PI * turnFraction;
  return [radius * Math.cos(angleRad), radius * Math.sin(angleRad)];
}

function computePartScale(frame: WorkshopFrame, slot: PlacementSlot): number {
  'worklet';
  const popProgress = frame.progress / POP_FRACTION;
  if (popProgress < 1 && frame.transition.changedSlots.includes(slot)) {
    const decay = (1 - popProgress) * (1 - popProgress);
    return 1 + POP_AMPLITUDE * decay * Math.sin(2 * Math.PI * POP_CYCLE_COUNT * popProgress);
  }
  return frame.drags.some((drag) => drag.fromSlot === slot) ? PRESSED_SCALE : 1;
}

function drawBodies(
  canvas: SkCanvas,
  frame: WorkshopFrame,
  robot: RobotFrame,
  bodies: readonly BodyArt[],
): void {
  'worklet';
  const { model } = frame.view;
  for (const body of bodies) {
    if (!isSlotDetached(frame.drags, body.slot)) {
      const scale = computePartScale(frame, body.slot);
      const pivot = getMountPoint(model, body.slot, robot.pose);
      canvas.save();
      canvas.translate(pivot[0] * (1 - scale), pivot[1] * (1 - scale));
      canvas.scale(scale, scale);
      drawBody(canvas, body, robot.pose, robot.artState);
      canvas.restore();
    } else if (body.slot === 'torso') {
      drawBody(canvas, model.placeholderTorso, robot.pose, robot.artState);
    }
  }
}

/** The outline is a silhouette of shifted copies, which is cheaper than an image filter. */
function drawSelectedPart(canvas: SkCanvas, frame: WorkshopFrame, robot: RobotFrame): void {
  'worklet';
  const bodies = frame.view.model.bodies.filter((body) => body.slot === frame.view.selectedSlot);
  canvas.saveLayer(frame.art.selectionPaint);
  for (let copyIndex = 0; copyIndex < OUTLINE_COPY_COUNT; copyIndex++) {
    const offset = computeCirclePoint(copyIndex / OUTLINE_COPY_COUNT, OUTLINE_WIDTH_CM);
    canvas.save();
    canvas.translate(offset[0], offset[1]);
    drawBodies(canvas, frame, robot, bodies);
    canvas.restore();
  }
  canvas.restore();
  drawBodies(canvas, frame, robot, bodies);
}

function drawTurntableAndRobot(canvas: SkCanvas, frame: WorkshopFrame, robot: RobotFrame): void {
  'worklet';
  const { art, view, cameraScale } = frame;
  canvas.save();
  canvas.translate(view.camera.x, view.camera.y);
  canvas.scale(cameraScale, cameraScale);
  renderDrawing(canvas, art.turntable, robot.artState);
  if (view.model.hoverHeightM > 0) {
    renderDrawing(canvas, art.hoverBeam, robot.artState);
  } else {
    // The shadow shrinks in proportion as the torso rises.
    const torsoPoint = getMountPoint(view.model, 'torso', robot.pose);
    const shadowScale = getMountPoint(view.model, 'torso', view.model.restPose)[1] / torsoPoint[1];
    drawAtPoint(canvas, art.contactShadow, [torsoPoint[0], 0], shadowScale, robot.artState);
  }
  canvas.scale(1 / robot.heightScale, robot.heightScale);
  drawBodies(canvas, frame, robot, view.model.bodies);
  if (view.selectedSlot) {
    drawSelectedPart(canvas, frame, robot);
  }
  canvas.restore();
}

function selectMarkerStyle(
  { view, drags }: WorkshopFrame,
  slot: PlacementSlot,
): MarkerStyle | null {
  'worklet';
  const isMatching = drags.some(
    ({ phase, sprites }) =>
      phase === 'moving' && sprites.some(({ placement }) => placement.slot === slot),
  );
  if (isMatching) {
    return 'matching';
  }
  if (view.pulsingSlots.includes(slot)) {
    return 'pulsing';
  }
  if (view.hintedSlot === slot) {
    return 'hinted';
  }
  return view.markedSlots.includes(slot) ? 'empty' : null;
}

/** An occupied socket shows only the halo. */
function drawMarker(
  canvas: SkCanvas,
  frame: WorkshopFrame,
  slot: PlacementSlot,
  point: Point,
  artState: ArtState,
): void {
  'worklet';
  const markerStyle = selectMarkerStyle(frame, slot);
  if (!markerStyle) {
    return;
  }
  const { halo, socket } = frame.art.markers[markerStyle];
  drawAtPoint(canvas, halo, point, 1, artState);
  if (!getModelSocket(frame.view.model, slot).dragSource || isSlotDetached(frame.drags, slot)) {
    drawAtPoint(canvas, socket, point, 1, artState);
  }
}

function drawSparkles(canvas: SkCanvas, frame: WorkshopFrame, center: Point): void {
  'worklet';
  const { sparkles } = frame.art;
  const popProgress = frame.progress / POP_FRACTION;
  const travelFraction = popProgress * (2 - popProgress);
  const scale = Math.sin(Math.PI * travelFraction);
  for (let index = 0; index < SPARKLE_COUNT; index++) {
    const distanceCm = getItem(SPARKLE_DISTANCES_CM, index % SPARKLE_DISTANCES_CM.length);
    const radius = travelFraction * distanceCm * frame.cameraScale;
    const point = addPoints(center, computeCirclePoint(index / SPARKLE_COUNT, radius));
    drawAtPoint(canvas, getItem(sparkles, index % sparkles.length), point, scale, STATIC_ART_STATE);
  }
}

/** Draws one frame in window points. */
export function drawWorkshop(canvas: SkCanvas, frame: WorkshopFrame): void {
  'worklet';
  const { art, view, transition, progress, timeS } = frame;
  const camera = { ...view.camera, scale: frame.cameraScale };
  const watchedDrag = frame.drags.find((drag) => drag.phase === 'moving');
  const robot = animateRobot(view.model, {
    timeS,
    reaction: transition.reaction,
    progress,
    gazeTarget: watchedDrag ? unprojectPoint(camera, watchedDrag.center) : null,
  });

  renderDrawing(canvas, art.backdrop, robot.artState);
  drawTurntableAndRobot(canvas, frame, robot);
  for (const { slot } of view.model.sockets) {
    const markerPoint = projectPoint(camera, getMarkerPoint(view.model, slot, robot.pose));
    drawMarker(canvas, frame, slot, markerPoint, robot.artState);
    if (progress < POP_FRACTION && transition.changedSlots.includes(slot)) {
      drawSparkles(canvas, frame, markerPoint);
    }
  }
}
