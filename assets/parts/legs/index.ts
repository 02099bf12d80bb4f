import legsBall from './legs-ball.json';
import legsBeetle from './legs-beetle.json';
import legsFlippers from './legs-flippers.json';
import legsFrog from './legs-frog.json';
import legsJets from './legs-jets.json';
import legsKart from './legs-kart.json';
import legsNoodles from './legs-noodles.json';
import legsOstrich from './legs-ostrich.json';
import legsPiston from './legs-piston.json';
import legsPony from './legs-pony.json';
import legsSkates from './legs-skates.json';
import legsSpring from './legs-spring.json';
import legsStilts from './legs-stilts.json';
import legsStompers from './legs-stompers.json';
import legsTable from './legs-table.json';
import legsTentacles from './legs-tentacles.json';
import legsTreads from './legs-treads.json';
import legsTruck from './legs-truck.json';
import legsUnicycle from './legs-unicycle.json';
import legsYacht from './legs-yacht.json';

/** In tray order. */
export const LEGS_PARTS: unknown[] = [
  legsPiston,
  legsPony,
  legsSkates,
  legsJets,
  legsFrog,
  legsTruck,
  legsTentacles,
  legsStompers,
  legsBall,
  legsBeetle,
  legsOstrich,
  legsUnicycle,
  legsTable,
  legsSpring,
  legsKart,
  legsFlippers,
  legsNoodles,
  legsTreads,
  legsStilts,
  legsYacht,
];
