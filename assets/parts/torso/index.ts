import torsoBoiler from './torso-boiler.json';
import torsoEgg from './torso-egg.json';
import torsoRibcage from './torso-ribcage.json';
import torsoTank from './torso-tank.json';

/** In tray order. */
export const TORSO_PARTS: unknown[] = [torsoBoiler, torsoEgg, torsoTank, torsoRibcage];
