import { measureAccuracy } from '../../bench/physics/accuracy';
import { createBoltlingsScene } from '../../bench/physics/boltlingsScene';
import { recordFrames, SCENES } from '../../bench/physics/scene';

describe.each(SCENES)('the $name benchmark scene', (scene) => {
  const accuracy = measureAccuracy(scene, recordFrames(scene, createBoltlingsScene(scene)));
  const maxJointGapM = scene.name === 'tentacles' ? 0.03 : 0.02;

  test(`has no joint gap above ${maxJointGapM} m`, () => {
    expect(accuracy.maxJointGapM).toBeLessThanOrEqual(maxJointGapM);
  });

  test('has no penetration above 0.012 m', () => {
    expect(accuracy.maxPenetrationM).toBeLessThanOrEqual(0.012);
  });
});
