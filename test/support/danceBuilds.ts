import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { createPlacements } from '@/domain/slots';

/** One robot for each kind of body that a choreography has to suit. */
export const DANCE_BUILDS = {
  biped: SAMPLE_BUILDS.walker,
  winged: SAMPLE_BUILDS.flyer,
  tentacled: SAMPLE_BUILDS.tentacled,
  wheeled: createPlacements({
    head: 'head-dino',
    torso: 'torso-drum',
    armL: 'arm-umbrella',
    armR: 'arm-crab',
    legs: 'legs-kart',
    back: 'back-key',
  }),
  armless: createPlacements({ head: 'head-owl', torso: 'torso-egg', legs: 'legs-stilts' }),
  legless: createPlacements({ head: 'head-cat', torso: 'torso-washer' }),
};
