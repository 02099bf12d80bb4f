import { generateRandomParts } from '@/domain/generateRandomParts';
import { ARENA_IDS } from '@/domain/records';
import { runArenaTest } from '@/simulation/runArenaTest';
import { createSeededRandom } from '@/simulation/seededRandom';

import {
  computeDominanceMetric,
  computeLegsRates,
  computeOutcomeMetrics,
  listMissedMetrics,
} from '../../bench/behavior/metrics';

const SEED = 2;
const BUILD_COUNT = 200;

const nextRandom = createSeededRandom(SEED);
const runs = Array.from({ length: BUILD_COUNT }, () => generateRandomParts(nextRandom)).flatMap(
  (parts) =>
    ARENA_IDS.map((arenaId) => {
      const { outcome, hasReachedFinish } = runArenaTest(parts, arenaId);
      return { parts, outcome, hasReachedFinish };
    }),
);
const metrics = [...computeOutcomeMetrics(runs), computeDominanceMetric(computeLegsRates(runs))];
console.log(JSON.stringify(listMissedMetrics(metrics)));
