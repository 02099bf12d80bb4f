import { getItem } from '@/domain/arrays';
import { measureRmsDb, type PcmClip } from '@/services/audio/processing/pcm';

export const CENTER_BAR_INDEX = 10;
export const METER_BAR_COUNT = 2 * CENTER_BAR_INDEX + 1;

/** Each step outwards keeps this fraction of a level. */
const OUTWARD_DECAY = 0.92;
/** Keeps a silent clip flat. */
const MIN_FULL_SCALE_DB = -60;

export function createSilentLevels(): number[] {
  return new Array<number>(METER_BAR_COUNT).fill(0);
}

/** Puts `level` in the center bar and moves the earlier levels one bar outwards. */
export function appendInputLevel(barLevels: readonly number[], level: number): number[] {
  return barLevels.map((_, index) => {
    const innerIndex = index + Math.sign(CENTER_BAR_INDEX - index);
    return index === CENTER_BAR_INDEX ? level : OUTWARD_DECAY * getItem(barLevels, innerIndex);
  });
}

/** Returns the RMS amplitude of each of `METER_BAR_COUNT` equal intervals, relative to the loudest. */
export function computeWaveformLevels({ samples }: PcmClip): number[] {
  const getStartIndex = (barIndex: number) =>
    Math.floor((samples.length * barIndex) / METER_BAR_COUNT);
  const levelsDb = Array.from({ length: METER_BAR_COUNT }, (_, barIndex) =>
    measureRmsDb(samples.subarray(getStartIndex(barIndex), getStartIndex(barIndex + 1))),
  );
  const loudestDb = Math.max(MIN_FULL_SCALE_DB, ...levelsDb);
  return levelsDb.map((levelDb) => 10 ** ((levelDb - loudestDb) / 20));
}
