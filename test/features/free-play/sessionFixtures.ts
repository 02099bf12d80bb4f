import type { Point } from '@/domain/shapes';
import type { Cue } from '@/features/free-play/session/cues';
import { handleSceneTouch, type TrackedTouch } from '@/features/free-play/session/input';
import { advanceSession, type FreePlaySession } from '@/features/free-play/session/session';
import { computeCamera } from '@/rendering/landscape/camera';

export const VIEWPORT = {
  width: 390,
  height: 844,
  stage: { left: 0, top: 119, right: 390, bottom: 710 },
};

/** Window points at the start. */
export const ROBOT_POINT: Point = [195, 510];
export const CLOUD_POINT: Point = [170, 330];

const FRAME_DURATION_MS = 50;

/** Returns the cues of that time. */
export function runSession(session: FreePlaySession, durationMs: number): Cue[] {
  return Array.from({ length: durationMs / FRAME_DURATION_MS }).flatMap(
    () => advanceSession(session, FRAME_DURATION_MS).cues,
  );
}

export function sendTouch(
  session: FreePlaySession,
  phase: TrackedTouch['phase'],
  point: Point,
  id = 0,
) {
  handleSceneTouch(session, VIEWPORT, { phase, id, point });
}

/** Converts scene coordinates to a window point. */
export function getWindowPoint({ framing, frame }: FreePlaySession, [x, y]: Point): Point {
  const { transform } = computeCamera(framing, frame.camera, VIEWPORT);
  return [transform.x + x * transform.scale, transform.y + y * transform.scale];
}
