import armBalloon from './arm-balloon.json';
import armClaw from './arm-claw.json';
import armCrab from './arm-crab.json';
import armDigger from './arm-digger.json';
import armDrill from './arm-drill.json';
import armDryer from './arm-dryer.json';
import armDumbbell from './arm-dumbbell.json';
import armDuster from './arm-duster.json';
import armGlove from './arm-glove.json';
import armHose from './arm-hose.json';
import armLantern from './arm-lantern.json';
import armMagnet from './arm-magnet.json';
import armPaddle from './arm-paddle.json';
import armPlate from './arm-plate.json';
import armPlunger from './arm-plunger.json';
import armTelescope from './arm-telescope.json';
import armTentacle from './arm-tentacle.json';
import armUmbrella from './arm-umbrella.json';
import armVine from './arm-vine.json';
import armWhisk from './arm-whisk.json';

/** In tray order. */
export const ARM_PARTS: unknown[] = [
  armClaw,
  armBalloon,
  armCrab,
  armUmbrella,
  armPlunger,
  armVine,
  armDumbbell,
  armMagnet,
  armGlove,
  armDigger,
  armHose,
  armPlate,
  armDrill,
  armLantern,
  armDuster,
  armTelescope,
  armDryer,
  armTentacle,
  armWhisk,
  armPaddle,
];
