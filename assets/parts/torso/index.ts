import torsoAccordion from './torso-accordion.json';
import torsoBathtub from './torso-bathtub.json';
import torsoBeetle from './torso-beetle.json';
import torsoBlimp from './torso-blimp.json';
import torsoBoiler from './torso-boiler.json';
import torsoBox from './torso-box.json';
import torsoClockwork from './torso-clockwork.json';
import torsoDrum from './torso-drum.json';
import torsoEgg from './torso-egg.json';
import torsoGumball from './torso-gumball.json';
import torsoRibcage from './torso-ribcage.json';
import torsoSafe from './torso-safe.json';
import torsoTank from './torso-tank.json';
import torsoWasher from './torso-washer.json';

/** In tray order. */
export const TORSO_PARTS: unknown[] = [
  torsoBoiler,
  torsoGumball,
  torsoBathtub,
  torsoBeetle,
  torsoWasher,
  torsoDrum,
  torsoBlimp,
  torsoClockwork,
  torsoEgg,
  torsoAccordion,
  torsoBox,
  torsoTank,
  torsoRibcage,
  torsoSafe,
];
