import backBalloons from './back-balloons.json';
import backButterfly from './back-butterfly.json';
import backCape from './back-cape.json';
import backDragon from './back-dragon.json';
import backFlywheel from './back-flywheel.json';
import backKey from './back-key.json';
import backKite from './back-kite.json';
import backParachute from './back-parachute.json';
import backPistons from './back-pistons.json';
import backPropeller from './back-propeller.json';
import backRocket from './back-rocket.json';
import backSail from './back-sail.json';
import backShell from './back-shell.json';
import backTail from './back-tail.json';
import backWindmill from './back-windmill.json';
import backWings from './back-wings.json';

/** In tray order. */
export const BACK_PARTS: unknown[] = [
  backWings,
  backBalloons,
  backRocket,
  backTail,
  backButterfly,
  backKey,
  backCape,
  backDragon,
  backShell,
  backPropeller,
  backKite,
  backPistons,
  backParachute,
  backWindmill,
  backSail,
  backFlywheel,
];
