import type { SkCanvas } from '@shopify/react-native-skia';

import { FULL_TURN_RAD } from '@/domain/math';
import type { ShapeAnimation } from '@/domain/shapes';

import type { ArtState } from './artState';
import type { Drawing } from './drawing';

/** A closed eye remains visible as a line. */
const MIN_EYE_SCALE = 0.1;
const EXHAUST_FLICKER_HZ = 11;
const EXHAUST_FLICKER_AMPLITUDE = 0.16;

function applyCyclicAnimation(
  canvas: SkCanvas,
  animation: Extract<ShapeAnimation, { driver: string }>,
  state: ArtState,
): void {
  'worklet';
  const cycleCount = state[animation.driver] * animation.rate + (animation.phase ?? 0);
  const fraction = cycleCount - Math.floor(cycleCount);
  switch (animation.type) {
    case 'spin':
      canvas.rotate(fraction * 360, 0, 0);
      break;
    case 'rotor':
      canvas.scale(Math.cos(fraction * FULL_TURN_RAD), 1);
      break;
    case 'scroll':
      canvas.translate(animation.translate[0] * fraction, animation.translate[1] * fraction);
      break;
    case 'oscillate': {
      const sine = Math.sin(fraction * FULL_TURN_RAD);
      if (animation.translate) {
        canvas.translate(animation.translate[0] * sine, animation.translate[1] * sine);
      }
      if (animation.rotate) {
        canvas.rotate(animation.rotate * sine, 0, 0);
      }
      if (animation.scale) {
        canvas.scale(1 + animation.scale[0] * sine, 1 + animation.scale[1] * sine);
      }
    }
  }
}

function applyAnimation(
  canvas: SkCanvas,
  animation: ShapeAnimation,
  state: ArtState,
  compressionCm: number,
): void {
  'worklet';
  switch (animation.type) {
    case 'blink':
      canvas.scale(1, Math.max(MIN_EYE_SCALE, state.eyeOpenness));
      break;
    case 'gaze':
      canvas.translate(state.gazeX * animation.distance, state.gazeY * animation.distance);
      break;
    case 'compress':
      canvas.scale(1, 1 - compressionCm / animation.length);
      break;
    case 'exhaust': {
      const flicker = Math.sin(state.time * EXHAUST_FLICKER_HZ * FULL_TURN_RAD);
      const lengthScale = state.thrustLevel * (1 + EXHAUST_FLICKER_AMPLITUDE * flicker);
      canvas.scale(Math.sqrt(state.thrustLevel), lengthScale);
      break;
    }
    default:
      applyCyclicAnimation(canvas, animation, state);
  }
}

/** `compressionCm` is the travel of the slider that a `compress` animation follows. */
export function renderDrawing(
  canvas: SkCanvas,
  drawing: Drawing,
  state: ArtState,
  compressionCm = 0,
): void {
  'worklet';
  for (const node of drawing) {
    if (node.type === 'picture') {
      canvas.drawPicture(node.picture);
      continue;
    }
    canvas.save();
    canvas.translate(node.translate[0], node.translate[1]);
    canvas.rotate(node.rotate, 0, 0);
    canvas.scale(node.scale[0], node.scale[1]);
    if (node.clip) {
      canvas.clipPath(node.clip.path, node.clip.operation, true);
    }
    if (node.animation) {
      applyAnimation(canvas, node.animation, state, compressionCm);
    }
    renderDrawing(canvas, node.children, state, compressionCm);
    canvas.restore();
  }
}
