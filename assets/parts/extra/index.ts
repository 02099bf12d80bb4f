import extraAntenna from './extra-antenna.json';
import extraPinwheel from './extra-pinwheel.json';
import extraRotor from './extra-rotor.json';

/** In tray order. */
export const EXTRA_PARTS: unknown[] = [extraAntenna, extraRotor, extraPinwheel];
