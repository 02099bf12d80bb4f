import armClaw from './arm-claw.json';
import armDrill from './arm-drill.json';
import armMagnet from './arm-magnet.json';
import armPaddle from './arm-paddle.json';
import armTentacle from './arm-tentacle.json';

/** In tray order. */
export const ARM_PARTS: unknown[] = [armClaw, armMagnet, armDrill, armPaddle, armTentacle];
