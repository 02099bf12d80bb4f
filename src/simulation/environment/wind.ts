import { getItem } from '@/domain/arrays';

import { interpolateLinearly } from '../interpolation';
import { createSeededRandom } from '../seededRandom';

const GUST_SEED = 7;
const GUST_COUNT = 32;
const GUST_INTERVAL_STEPS = 75;
/** Gusts change the wind speed by at most this fraction. */
const GUST_AMPLITUDE = 0.3;

const nextRandom = createSeededRandom(GUST_SEED);
const GUST_FACTORS = Array.from(
  { length: GUST_COUNT },
  () => 1 + GUST_AMPLITUDE * (2 * nextRandom() - 1),
);

export function getWindSpeed(meanSpeedMps: number, stepIndex: number): number {
  const gustIndex = Math.floor(stepIndex / GUST_INTERVAL_STEPS);
  const gustFactor = interpolateLinearly(
    getItem(GUST_FACTORS, gustIndex % GUST_COUNT),
    getItem(GUST_FACTORS, (gustIndex + 1) % GUST_COUNT),
    stepIndex / GUST_INTERVAL_STEPS - gustIndex,
  );
  return meanSpeedMps * gustFactor;
}
