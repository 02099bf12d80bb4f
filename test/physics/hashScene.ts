import { createBoltlingsScene } from '../../bench/physics/boltlingsScene';
import { recordFrames, type Scene } from '../../bench/physics/scene';
import { hashFrames } from '../support/hashFrames';

/** Runs a benchmark scene and returns its name with a hash of every bit of every pose. */
export function hashScene(scene: Scene): string {
  const frames = recordFrames(scene, createBoltlingsScene(scene)).map((poses) =>
    poses.flatMap(({ x, y, angle }) => [x, y, angle]),
  );
  return `${scene.name} ${hashFrames(frames)}`;
}
