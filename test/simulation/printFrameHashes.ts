import { getItem } from '@/domain/arrays';
import { generateRandomParts } from '@/domain/generateRandomParts';
import { listPartsForSlot } from '@/domain/partCatalog';
import { ARENA_IDS } from '@/domain/records';
import { runArenaTest } from '@/simulation/runArenaTest';
import { createSeededRandom } from '@/simulation/seededRandom';

import { hashFrames } from '../support/hashFrames';
import { fillSocket } from '../support/simulationFixtures';

const nextRandom = createSeededRandom(1);

listPartsForSlot('legs').forEach((legs, index) => {
  const arenaId = getItem(ARENA_IDS, index % ARENA_IDS.length);
  const { frames } = runArenaTest(fillSocket(generateRandomParts(nextRandom), legs), arenaId);
  console.log(`${legs.id} ${arenaId} ${hashFrames(frames)}`);
});
