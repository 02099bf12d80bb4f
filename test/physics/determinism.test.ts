import { SCENES } from '../../bench/physics/scene';
import { runScript } from '../../scripts/hermes/runScript';
import { hashScene } from './hashScene';

/** Any change to the engine's arithmetic changes these, and may change a saved robot's result. */
const STORED_HASHES = ['biped 441e1bb', 'quadruped 7841860d', 'tentacles f47c195a'];

test('the benchmark scenes reproduce their stored hashes', () => {
  expect(SCENES.map(hashScene)).toEqual(STORED_HASHES);
});

test('the benchmark scenes are bit-identical on Node and Hermes', () => {
  const hermesOutput = runScript('test/physics/printSceneHashes.ts', 'hermes');

  expect(JSON.parse(hermesOutput)).toEqual(SCENES.map(hashScene));
});
