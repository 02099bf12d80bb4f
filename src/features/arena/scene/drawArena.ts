import type { SkCanvas } from '@shopify/react-native-skia';

import { CENTIMETERS_PER_METER } from '@/domain/colliders';
import type { Bounds } from '@/rendering/bounds';
import { STATIC_ART_STATE } from '@/rendering/drawing/artState';
import { drawLandscape } from '@/rendering/landscape/drawLandscape';
import { drawConfettiBurst, drawConfettiShower } from '@/rendering/landscape/effects/confetti';
import { drawContactShadow } from '@/rendering/landscape/effects/contactShadow';
import { drawDownwash, drawDust } from '@/rendering/landscape/effects/dust';
import { drawOrbitingStars } from '@/rendering/landscape/effects/orbitingStars';
import { drawFlag } from '@/rendering/landscape/flag';
import { drawSprites } from '@/rendering/landscape/sprites';
import { composeTransform, getBodyTransform } from '@/rendering/poses/pose';
import { drawRobot } from '@/rendering/robot/drawRobot';

import { computeColliderBounds } from '../playback/poseGeometry';
import type { Playback } from '../playback/timeline';
import type { ArenaScene } from './arenaScene';
import { computeCamera, type Viewport } from './camera';
import { sampleScene, type SceneSample } from './sampleScene';

/** Height of the stars above the middle of the head. */
const STAR_ORBIT_HEIGHT_CM = 46;

function drawTippedStars(canvas: SkCanvas, scene: ArenaScene, sample: SceneSample): void {
  'worklet';
  const { bodyIndex, offset } = scene.headTop;
  const headCenter = composeTransform(
    getBodyTransform(sample.pose, bodyIndex),
    offset.x / 2,
    offset.y / 2,
    0,
  );
  drawOrbitingStars(canvas, scene.effects, {
    x: headCenter.x * CENTIMETERS_PER_METER,
    y: -headCenter.y * CENTIMETERS_PER_METER - STAR_ORBIT_HEIGHT_CM,
    scale: sample.tippedLevel,
    timeS: scene.isMotionReduced ? 0 : sample.artState.time,
  });
}

function drawCelebration(
  canvas: SkCanvas,
  scene: ArenaScene,
  playback: Playback,
  visibleBounds: Bounds,
  timeS: number,
): void {
  'worklet';
  const { finishTimeS, motion } = playback.timeline;
  const runTimeS = timeS - playback.startTimeS;
  if (finishTimeS !== null) {
    drawConfettiBurst(canvas, scene.effects, scene.flag.x, scene.flag.topY, runTimeS - finishTimeS);
    drawConfettiShower(canvas, scene.effects, visibleBounds, runTimeS - motion.durationS);
  }
}

/** Draws the frame at `timeS` in layout points. It keeps no state, so times may come in any order. */
export function drawArena(
  canvas: SkCanvas,
  scene: ArenaScene,
  playback: Playback | null,
  viewport: Viewport,
  timeS: number,
): void {
  'worklet';
  const { landscape, effects } = scene;
  const sample = sampleScene(scene, playback, timeS);
  const camera = computeCamera(scene.framing, sample.cameraTarget, viewport);
  const { transform, visibleBounds } = camera;
  const robotBounds = computeColliderBounds(scene.robot.rig, sample.pose);
  const sceneryState = scene.isMotionReduced ? STATIC_ART_STATE : sample.artState;
  const hasParticles = playback !== null && !scene.isMotionReduced;

  canvas.save();
  canvas.translate(transform.x, transform.y);
  canvas.scale(transform.scale, transform.scale);

  drawLandscape(canvas, landscape, camera, sceneryState);
  drawContactShadow(canvas, effects, landscape.spans, robotBounds);
  drawSprites(canvas, scene.markers, visibleBounds, sceneryState);
  drawFlag(canvas, scene.flag, visibleBounds, sceneryState);
  drawSprites(canvas, scene.hoopFarHalves, visibleBounds, sceneryState);
  if (hasParticles) {
    drawDust(canvas, effects, playback.timeline.dustPuffs, timeS - playback.startTimeS);
    drawDownwash(canvas, effects, landscape.spans, {
      sourceBounds: robotBounds,
      strength: sample.downwashLevel,
      timeS,
    });
  }

  drawRobot(canvas, scene.robot, sample.pose, sample.artState);

  drawSprites(canvas, scene.hoopNearHalves, visibleBounds, sceneryState);
  drawSprites(canvas, landscape.foreground, visibleBounds, sceneryState);
  drawTippedStars(canvas, scene, sample);
  if (hasParticles) {
    drawCelebration(canvas, scene, playback, visibleBounds, timeS);
  }
  canvas.restore();
}
