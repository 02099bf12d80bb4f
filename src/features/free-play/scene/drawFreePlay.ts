import type { SkCanvas } from '@shopify/react-native-skia';

import { STATIC_ART_STATE } from '@/rendering/drawing/artState';
import { computeCamera, type Viewport } from '@/rendering/landscape/camera';
import { drawLandscape } from '@/rendering/landscape/drawLandscape';
import { drawContactShadow } from '@/rendering/landscape/effects/contactShadow';
import { drawDownwash, drawDust } from '@/rendering/landscape/effects/dust';
import { drawOrbitingStars, getOrbitCenter } from '@/rendering/landscape/effects/orbitingStars';
import { computeColliderBounds } from '@/rendering/poses/poseGeometry';
import { drawRobot } from '@/rendering/robot/drawRobot';

import { drawScenery, drawSparkles } from '../scenery/drawScenery';
import { computeArtState, type Frame } from '../session/frame';
import { drawTrampoline, drawUpdraft } from './equipment';
import type { FreePlayScene } from './freePlayScene';

/** Draws `frame` in layout points. */
export function drawFreePlay(
  canvas: SkCanvas,
  scene: FreePlayScene,
  frame: Frame,
  viewport: Viewport,
): void {
  'worklet';
  const { landscape, effects, isMotionReduced } = scene;
  const { pose, timeS, drivers } = frame;
  const camera = computeCamera(scene.framing, frame.camera, viewport);
  const robotBounds = computeColliderBounds(scene.robot.rig, pose);
  const artState = computeArtState(frame, isMotionReduced);
  const sceneryState = isMotionReduced ? STATIC_ART_STATE : artState;

  canvas.save();
  canvas.translate(camera.transform.x, camera.transform.y);
  canvas.scale(camera.transform.scale, camera.transform.scale);

  drawLandscape(canvas, landscape, camera, sceneryState);
  drawUpdraft(canvas, scene.airChevron, sceneryState.time);
  drawScenery(canvas, scene, frame, camera.visibleBounds, sceneryState);
  drawTrampoline(canvas, scene.trampoline, frame);
  drawContactShadow(canvas, effects, landscape.spans, robotBounds);
  if (!isMotionReduced) {
    const downwash = { sourceBounds: robotBounds, strength: drivers.downwashLevel, timeS };
    drawDust(canvas, effects, frame.dustPuffs, timeS);
    drawDownwash(canvas, effects, landscape.spans, downwash);
  }

  drawRobot(canvas, scene.robot, pose, artState);

  drawOrbitingStars(canvas, effects, {
    ...getOrbitCenter(pose, scene.headTop),
    scale: drivers.fallenLevel,
    timeS: sceneryState.time,
  });
  drawSparkles(canvas, scene, frame);
  canvas.restore();
}
