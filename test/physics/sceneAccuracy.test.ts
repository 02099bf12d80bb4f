import { measureAccuracy } from '../../bench/physics/accuracy';
import { createBoltlingsScene } from '../../bench/physics/boltlingsScene';
import { recordFrames, SCENES } from '../../bench/physics/scene';

test.each(SCENES)('the $name benchmark scene stays within its error limits', (scene) => {
  const accuracy = measureAccuracy(scene, recordFrames(scene, createBoltlingsScene(scene)));

  expect(accuracy.maxJointGapM).toBeLessThanOrEqual(scene.name === 'tentacles' ? 0.03 : 0.02);
  expect(accuracy.maxPenetrationM).toBeLessThanOrEqual(0.012);
});
