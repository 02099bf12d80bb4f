import backRocket from './back-rocket.json';
import backSail from './back-sail.json';
import backWings from './back-wings.json';

/** In tray order. */
export const BACK_PARTS: unknown[] = [backWings, backSail, backRocket];
