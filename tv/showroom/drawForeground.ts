import type { SkCanvas } from '@shopify/react-native-skia';

import { getItem } from '@/domain/arrays';
import { DEGREES_PER_RADIAN, FULL_TURN_RAD } from '@/domain/math';
import { computeBeat } from '@/rendering/dance/beatClock';
import { blendPostures, reducePostureMotion } from '@/rendering/dance/dancePosture';
import { drawDancer, type Dancer } from '@/rendering/dance/dancer';
import {
  computeSpecialMoveProgress,
  computeTimelinePosture,
  type DanceTimeline,
} from '@/rendering/dance/danceTimeline';
import { drawNotes, drawSparkleBurst } from '@/rendering/dance/particles';
import { STATIC_ART_STATE } from '@/rendering/drawing/artState';
import type { Lighting } from '@/rendering/drawing/drawing';
import { renderDrawing } from '@/rendering/drawing/renderDrawing';
import { computeIdlePosture } from '@/rendering/poses/idleAnimation';
import type { SlotArt } from '@/rendering/showroom/drawShowroom';
import { drawStandingRobot } from '@/rendering/showroom/standingRobot';

import type { ForegroundArt } from './foregroundArt';

type ForegroundScene = {
  art: ForegroundArt;
  lighting: Lighting;
  /** The robot of the current or the latest dance. */
  dancingRobot: { slot: number; dancer: Dancer } | undefined;
  isMotionReduced: boolean;
};

export type ForegroundFrame = {
  focusPosition: number;
  /** 1 while a pedestal has the focus, and 0 while the switch has it. */
  focusLevel: number;
  /** Blends from the idle motion at 0 to the dance at 1. */
  danceLevel: number;
  timeline: DanceTimeline;
  danceTimeS: number;
};

const UNFOCUSED_ROBOT_SCALE = 0.84;
const FOCUSED_ROBOT_SCALE = 1.08;
const DIMMING_OPACITY = { day: 0.8, night: 0.35 };
const SPOTLIGHT_OPACITY = { day: 0.46, night: 0.22 };
const BEAM_OPACITY = 0.42;
const BEAM_LAMP_XS = [-330, -130, 130, 330];
const BEAM_SWING_DEG = 20;
const BEATS_PER_SWING = 4;
const NOTE_OFFSET_CM = 84;
/** Fits on the top face of a pedestal. */
const DANCER_SHADOW_WIDTH_CM = 84;

/** Draws the spotlight. During a dance it also dims the hall and sweeps colored beams across it. */
export function drawStageLights(
  canvas: SkCanvas,
  scene: ForegroundScene,
  frame: ForegroundFrame,
): void {
  'worklet';
  const { art, lighting } = scene;
  if (frame.danceLevel > 0) {
    art.dimmingPaint.setAlphaf(DIMMING_OPACITY[lighting] * frame.danceLevel);
    canvas.drawPaint(art.dimmingPaint);
    const beat = scene.isMotionReduced ? 0 : computeBeat(frame.timeline.clock, frame.danceTimeS);
    for (let index = 0; index < BEAM_LAMP_XS.length; index++) {
      const lampX = getItem(BEAM_LAMP_XS, index);
      const paint = getItem(art.beamPaints, index);
      const aimDeg = Math.atan2(lampX / 2, -art.ceilingY) * DEGREES_PER_RADIAN;
      const swing = Math.sin(FULL_TURN_RAD * (beat / BEATS_PER_SWING + index / 2));
      paint.setAlphaf(BEAM_OPACITY * frame.danceLevel);
      canvas.save();
      canvas.translate(lampX, art.ceilingY);
      canvas.rotate(aimDeg + BEAM_SWING_DEG * swing, 0, 0);
      canvas.drawPath(art.beamPath, paint);
      canvas.restore();
    }
  }
  const spotlightLevel = Math.max(frame.focusLevel, frame.danceLevel);
  art.spotlightPaint.setAlphaf(SPOTLIGHT_OPACITY[lighting] * spotlightLevel);
  canvas.drawPath(art.spotlightPath, art.spotlightPaint);
}

function drawDancingRobot(
  canvas: SkCanvas,
  { art, isMotionReduced }: ForegroundScene,
  { timeline, danceTimeS, danceLevel }: ForegroundFrame,
  dancer: Dancer,
  idleTimeS: number,
): void {
  'worklet';
  const fullPosture = computeTimelinePosture(timeline, danceTimeS);
  const dancePosture = isMotionReduced ? reducePostureMotion(fullPosture) : fullPosture;
  if (!isMotionReduced && danceLevel === 1) {
    drawNotes(canvas, art.particles, NOTE_OFFSET_CM, computeBeat(timeline.clock, danceTimeS));
    drawSparkleBurst(canvas, art.particles, computeSpecialMoveProgress(timeline, danceTimeS));
  }
  const posture = blendPostures(computeIdlePosture(idleTimeS), dancePosture, danceLevel);
  drawDancer(canvas, dancer, posture, idleTimeS);
}

/** Draws a pedestal and its robot. The focus rings the pedestal and enlarges the robot. */
export function drawFocusableSlot(
  canvas: SkCanvas,
  scene: ForegroundScene,
  frame: ForegroundFrame,
  { slot, pedestal, robot, idleTimeS }: SlotArt,
): void {
  'worklet';
  const { art, dancingRobot } = scene;
  const proximity = Math.max(0, 1 - Math.abs(slot - frame.focusPosition));
  if (proximity > 0) {
    for (const paint of art.ringPaints) {
      paint.setAlphaf(proximity * frame.focusLevel);
      canvas.drawPath(art.ringPath, paint);
    }
  }
  renderDrawing(canvas, pedestal, STATIC_ART_STATE);
  if (!robot) {
    return;
  }

  const emphasis = proximity * Math.max(frame.focusLevel, frame.danceLevel);
  const scale = UNFOCUSED_ROBOT_SCALE + emphasis * (FOCUSED_ROBOT_SCALE - UNFOCUSED_ROBOT_SCALE);
  canvas.save();
  canvas.scale(scale, scale);
  if (dancingRobot?.slot === slot && frame.danceLevel > 0) {
    // The standing robot's scale avoids a change of size when the dance starts.
    const dancer = {
      ...dancingRobot.dancer,
      scale: robot.scale,
      shadowWidthCm: DANCER_SHADOW_WIDTH_CM,
    };
    drawDancingRobot(canvas, scene, frame, dancer, idleTimeS);
  } else {
    drawStandingRobot(canvas, robot, idleTimeS, {});
  }
  canvas.restore();
}
