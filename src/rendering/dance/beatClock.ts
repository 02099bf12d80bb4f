import { getBeatCount, type ChoreographyId } from './choreography';

/** Maps the time of a frame clock to a beat of one music loop. */
export type BeatClock = {
  choreographyId: ChoreographyId;
  beatsPerSecond: number;
  anchorTimeS: number;
  anchorBeat: number;
  /** How far the music was ahead at `anchorTimeS`. The clock makes this up gradually. */
  errorBeats: number;
};

/** A correction changes the tempo by this fraction, which keeps the fastest loop below 3 Hz. */
export const MAX_SLEW_RATIO = 0.2;

export function computeBeat(clock: BeatClock, timeS: number): number {
  'worklet';
  const elapsedBeats = (timeS - clock.anchorTimeS) * clock.beatsPerSecond;
  const correctionBeats = Math.min(Math.abs(clock.errorBeats), MAX_SLEW_RATIO * elapsedBeats);
  return clock.anchorBeat + elapsedBeats + Math.sign(clock.errorBeats) * correctionBeats;
}

export function createBeatClock(
  choreographyId: ChoreographyId,
  beatsPerMinute: number,
  startTimeS: number,
): BeatClock {
  const beatsPerSecond = beatsPerMinute / 60;
  return { choreographyId, beatsPerSecond, anchorTimeS: startTimeS, anchorBeat: 0, errorBeats: 0 };
}

/** Returns a clock that has the same beat at `timeS` and converges on the music's `positionS`. */
export function correctBeatClock(clock: BeatClock, positionS: number, timeS: number): BeatClock {
  const loopBeatCount = getBeatCount(clock.choreographyId);
  const anchorBeat = computeBeat(clock, timeS);
  const offsetBeats = positionS * clock.beatsPerSecond - anchorBeat;
  const errorBeats = offsetBeats - loopBeatCount * Math.round(offsetBeats / loopBeatCount);
  return { ...clock, anchorTimeS: timeS, anchorBeat, errorBeats };
}
