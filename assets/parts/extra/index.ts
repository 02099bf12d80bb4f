import extraAntenna from './extra-antenna.json';
import extraBalloon from './extra-balloon.json';
import extraBattery from './extra-battery.json';
import extraCogs from './extra-cogs.json';
import extraCrown from './extra-crown.json';
import extraDuck from './extra-duck.json';
import extraEars from './extra-ears.json';
import extraGyro from './extra-gyro.json';
import extraHat from './extra-hat.json';
import extraLamp from './extra-lamp.json';
import extraLevel from './extra-level.json';
import extraPinwheel from './extra-pinwheel.json';
import extraRadar from './extra-radar.json';
import extraRotor from './extra-rotor.json';
import extraWindsock from './extra-windsock.json';
import extraWorm from './extra-worm.json';

/** In tray order. */
export const EXTRA_PARTS: unknown[] = [
  extraAntenna,
  extraDuck,
  extraRotor,
  extraCrown,
  extraEars,
  extraBalloon,
  extraWorm,
  extraHat,
  extraPinwheel,
  extraBattery,
  extraGyro,
  extraRadar,
  extraCogs,
  extraLamp,
  extraWindsock,
  extraLevel,
];
