import { createSeededRandom } from '@/simulation/seededRandom';

import { EXTREME_BUILDS, generateIrregularParts } from '../../../bench/behavior/builds';
import { measureRandomPlay } from './randomPlay';

const SEED = 11;
const IRREGULAR_BUILD_COUNT = 60;

const nextRandom = createSeededRandom(SEED);
const builds = [
  ...Object.values(EXTREME_BUILDS),
  ...Array.from({ length: IRREGULAR_BUILD_COUNT }, () => generateIrregularParts(nextRandom)),
];
console.log(
  JSON.stringify(builds.map((parts) => ({ parts, ...measureRandomPlay(parts, nextRandom) }))),
);
