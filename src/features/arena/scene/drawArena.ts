import type { SkCanvas } from '@shopify/react-native-skia';

import type { Bounds } from '@/rendering/bounds';
import { STATIC_ART_STATE } from '@/rendering/drawing/artState';
import { computeCamera, type Viewport } from '@/rendering/landscape/camera';
import { drawLandscape } from '@/rendering/landscape/drawLandscape';
import { drawConfettiBurst, drawConfettiShower } from '@/rendering/landscape/effects/confetti';
import { drawContactShadow } from '@/rendering/landscape/effects/contactShadow';
import { drawDownwash, drawDust } from '@/rendering/landscape/effects/dust';
import { drawOrbitingStars, getOrbitCenter } from '@/rendering/landscape/effects/orbitingStars';
import { drawFlag } from '@/rendering/landscape/flag';
import { drawSprites } from '@/rendering/landscape/sprites';
import { computeColliderBounds } from '@/rendering/poses/poseGeometry';
import { drawRobot } from '@/rendering/robot/drawRobot';

import type { Playback } from '../playback/timeline';
import type { ArenaScene } from './arenaScene';
import { drawForceOverlay } from './forceOverlay';
import { drawPreviousRunOverlay } from './previousRunOverlay';
import { sampleScene, type SceneSample } from './sampleScene';

function drawTippedStars(canvas: SkCanvas, scene: ArenaScene, sample: SceneSample): void {
  'worklet';
  drawOrbitingStars(canvas, scene.effects, {
    ...getOrbitCenter(sample.pose, scene.headTop),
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

/**
 * Draws the frame at `timeS` in layout points. It keeps no state, so times may come in any order.
 */
export function drawArena(
  canvas: SkCanvas,
  scene: ArenaScene,
  playback: Playback | null,
  viewport: Viewport,
  timeS: number,
  hasForceOverlay = false,
): void {
  'worklet';
  const { landscape, effects } = scene;
  const sample = sampleScene(scene, playback, timeS);
  const camera = computeCamera(scene.framing, sample.cameraTarget, viewport);
  const { transform, visibleBounds } = camera;
  const robotBounds = computeColliderBounds(scene.robot.rig, sample.pose);
  const sceneryState = scene.isMotionReduced ? STATIC_ART_STATE : sample.artState;
  const hasParticles = playback !== null && !scene.isMotionReduced && !hasForceOverlay;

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

  drawPreviousRunOverlay(canvas, scene, playback, timeS);
  drawRobot(canvas, scene.robot, sample.pose, sample.artState);

  drawSprites(canvas, scene.hoopNearHalves, visibleBounds, sceneryState);
  drawSprites(canvas, landscape.foreground, visibleBounds, sceneryState);
  drawTippedStars(canvas, scene, sample);
  if (hasParticles) {
    drawCelebration(canvas, scene, playback, visibleBounds, timeS);
  }
  if (playback && hasForceOverlay) {
    const runTimeS = timeS - playback.startTimeS;
    drawForceOverlay(canvas, scene.forceOverlay, playback.timeline.forces, runTimeS);
  }
  canvas.restore();
}
