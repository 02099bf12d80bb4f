// The script that determinism.test.ts runs on Hermes.
import { SCENES } from '../../bench/physics/scene';
import { hashScene } from './hashScene';

console.log(JSON.stringify(SCENES.map(hashScene)));
