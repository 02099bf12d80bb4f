import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import type { Robot } from '@/domain/records';
import { computeBeat, type BeatClock } from '@/rendering/dance/beatClock';
import { reducePostureMotion } from '@/rendering/dance/dancePosture';
import { drawDancer, recordDancer, type Dancer } from '@/rendering/dance/dancer';
import {
  computeCrossfadeFraction,
  computeSpecialMoveProgress,
  computeTimelinePosture,
  type DanceTimeline,
} from '@/rendering/dance/danceTimeline';
import { drawSparkleBurst } from '@/rendering/dance/particles';
import type { Graphics } from '@/rendering/graphics';
import type { MusicId } from '@/services/audio/musicLoops';

import type { DanceLayout } from './danceLayout';
import { drawRoom, recordRoomArt, type RoomArt } from './roomArt';
import { BOOGIE_THEME } from './themes/boogieTheme';
import { CALYPSO_THEME } from './themes/calypsoTheme';
import { DISCO_THEME } from './themes/discoTheme';
import { SURF_THEME } from './themes/surfTheme';

type DanceScene = {
  layout: DanceLayout;
  dancer: Dancer;
  rooms: Record<MusicId, RoomArt>;
  crossfadePaint: SkPaint;
};

type DanceFrame = { timeline: DanceTimeline; timeS: number; isMotionReduced: boolean };

/** The room stays at this beat under Reduce Motion. */
const STATIC_ROOM_BEAT = 1;

export function recordDanceScene(
  graphics: Graphics,
  robot: Pick<Robot, 'parts' | 'colorScheme'>,
  layout: DanceLayout,
): DanceScene {
  return {
    layout,
    dancer: recordDancer(graphics, robot, layout.space),
    rooms: {
      drum: recordRoomArt(graphics, layout, CALYPSO_THEME),
      piano: recordRoomArt(graphics, layout, BOOGIE_THEME),
      guitar: recordRoomArt(graphics, layout, SURF_THEME),
      rocket: recordRoomArt(graphics, layout, DISCO_THEME),
    },
    crossfadePaint: graphics.Skia.Paint(),
  };
}

/** Draws one frame in window coordinates. */
export function drawDanceScene(
  canvas: SkCanvas,
  { layout, dancer, rooms, crossfadePaint }: DanceScene,
  { timeline, timeS, isMotionReduced }: DanceFrame,
): void {
  'worklet';
  const drawClockRoom = (clock: BeatClock) => {
    const beat = isMotionReduced ? STATIC_ROOM_BEAT : computeBeat(clock, timeS);
    drawRoom(canvas, rooms[clock.choreographyId], layout, beat);
  };

  canvas.save();
  canvas.translate(layout.view.x, layout.view.y);
  canvas.scale(layout.view.scale, layout.view.scale);
  drawClockRoom(timeline.clock);
  const crossfadeFraction = computeCrossfadeFraction(timeline, timeS);
  const { previousClock } = timeline.crossfade;
  if (crossfadeFraction < 1 && previousClock.choreographyId !== timeline.clock.choreographyId) {
    crossfadePaint.setAlphaf(1 - crossfadeFraction);
    canvas.saveLayer(crossfadePaint);
    drawClockRoom(previousClock);
    canvas.restore();
  }

  const posture = computeTimelinePosture(timeline, timeS);
  if (isMotionReduced) {
    drawDancer(canvas, dancer, reducePostureMotion(posture), 0);
  } else {
    const { particles } = rooms[timeline.clock.choreographyId];
    drawSparkleBurst(canvas, particles, computeSpecialMoveProgress(timeline, timeS));
    drawDancer(canvas, dancer, posture, timeS);
  }
  canvas.restore();
}
