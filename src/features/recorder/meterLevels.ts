import { getItem } from '@/domain/arrays';
import { measurePeak, type PcmClip } from '@/services/audio/processing/pcm';

export const CENTER_BAR_INDEX = 10;
export const BAR_COUNT = 2 * CENTER_BAR_INDEX + 1;

/** Each step outwards keeps this fraction of a level. */
const OUTWARD_DECAY = 0.92;

export function createSilentLevels(): number[] {
  return new Array<number>(BAR_COUNT).fill(0);
}

/** Puts `level` in the center bar and moves the earlier levels one bar outwards. */
export function appendInputLevel(barLevels: readonly number[], level: number): number[] {
  return barLevels.map((_, index) => {
    const innerIndex = index + Math.sign(CENTER_BAR_INDEX - index);
    return index === CENTER_BAR_INDEX ? level : OUTWARD_DECAY * getItem(barLevels, innerIndex);
  });
}

/** Returns the peak of each of `BAR_COUNT` equal intervals. */
export function computeWaveformLevels({ samples }: PcmClip): number[] {
  const getStartIndex = (barIndex: number) => Math.floor((samples.length * barIndex) / BAR_COUNT);
  return Array.from({ length: BAR_COUNT }, (_, barIndex) =>
    measurePeak(samples.subarray(getStartIndex(barIndex), getStartIndex(barIndex + 1))),
  );
}
