import { createPlacements, type PartPlacement } from './slots';

/** Complete robots for illustrations. */
export const SAMPLE_BUILDS = {
  walker: createPlacements({
    head: 'head-screen',
    torso: 'torso-boiler',
    armL: 'arm-claw',
    armR: 'arm-magnet',
    legs: 'legs-piston',
    extra1: 'extra-antenna',
  }),
  runner: createPlacements({
    head: 'head-goggle',
    torso: 'torso-tank',
    armL: 'arm-claw',
    armR: 'arm-claw',
    legs: 'legs-ostrich',
  }),
  hopper: createPlacements({
    head: 'head-stalks',
    torso: 'torso-egg',
    armL: 'arm-paddle',
    armR: 'arm-paddle',
    legs: 'legs-spring',
  }),
  flyer: createPlacements({
    head: 'head-goggle',
    torso: 'torso-egg',
    armL: 'arm-paddle',
    armR: 'arm-paddle',
    legs: 'legs-spring',
    back: 'back-wings',
    extra1: 'extra-rotor',
  }),
  tentacled: createPlacements({
    head: 'head-dome',
    torso: 'torso-tank',
    armL: 'arm-tentacle',
    armR: 'arm-tentacle',
    legs: 'legs-tentacles',
    extra1: 'extra-pinwheel',
  }),
  tracked: createPlacements({
    head: 'head-stalks',
    torso: 'torso-ribcage',
    armL: 'arm-claw',
    armR: 'arm-drill',
    legs: 'legs-treads',
    back: 'back-sail',
  }),
  wheeled: createPlacements({
    head: 'head-dome',
    torso: 'torso-boiler',
    armL: 'arm-magnet',
    armR: 'arm-drill',
    legs: 'legs-kart',
    back: 'back-rocket',
  }),
  topHeavy: createPlacements({
    head: 'head-anvil',
    torso: 'torso-egg',
    armL: 'arm-claw',
    armR: 'arm-claw',
    legs: 'legs-ostrich',
  }),
} satisfies Record<string, PartPlacement[]>;
