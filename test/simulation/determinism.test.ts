import { listPartsForSlot } from '@/domain/partCatalog';

import { runScript } from '../../scripts/hermes/runScript';

const SCRIPT_PATH = 'test/simulation/printFrameHashes.ts';

test('the frames of a robot on each legs part are bit-identical on Hermes and Node', () => {
  const expectedLines = runScript(SCRIPT_PATH, 'node').trim().split('\n');

  const hermesLines = runScript(SCRIPT_PATH, 'hermes').trim().split('\n');

  expect(hermesLines).toHaveLength(listPartsForSlot('legs').length);
  expect(hermesLines).toEqual(expectedLines);
});
