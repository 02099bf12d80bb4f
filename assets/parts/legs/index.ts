import legsKart from './legs-kart.json';
import legsOstrich from './legs-ostrich.json';
import legsPiston from './legs-piston.json';
import legsSpring from './legs-spring.json';
import legsTentacles from './legs-tentacles.json';
import legsTreads from './legs-treads.json';

/** In tray order. */
export const LEGS_PARTS: unknown[] = [
  legsPiston,
  legsOstrich,
  legsSpring,
  legsKart,
  legsTreads,
  legsTentacles,
];
