import type { ArenaId } from '@/domain/records';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { createPlacements, type PartPlacement } from '@/domain/slots';
import type { Diagnosis } from '@/simulation/diagnosis/diagnoseRun';

const UPPER_BODY = { head: 'head-screen', torso: 'torso-egg' };

/** One robot built to have each cause of failure. */
export const FAILING_ROBOTS: (Diagnosis & { arenaId: ArenaId; parts: PartPlacement[] })[] = [
  { cause: 'topHeavy', slot: 'head', arenaId: 'flat', parts: SAMPLE_BUILDS.topHeavy },
  {
    cause: 'lopsided',
    slot: 'armR',
    arenaId: 'flat',
    parts: createPlacements({ ...UPPER_BODY, armR: 'arm-dumbbell', legs: 'legs-unicycle' }),
  },
  {
    cause: 'legsTooWeak',
    slot: 'legs',
    arenaId: 'ramp',
    parts: createPlacements({ head: 'head-fishbowl', torso: 'torso-safe', legs: 'legs-kart' }),
  },
  {
    cause: 'feetSlipping',
    slot: 'legs',
    arenaId: 'ramp',
    parts: createPlacements({ ...UPPER_BODY, legs: 'legs-beetle' }),
  },
  {
    cause: 'stoppedByStep',
    slot: 'legs',
    arenaId: 'stairs',
    parts: createPlacements({ ...UPPER_BODY, legs: 'legs-kart' }),
  },
  { cause: 'fellInGap', slot: 'legs', arenaId: 'gap', parts: SAMPLE_BUILDS.walker },
  {
    cause: 'tooHeavyToLift',
    slot: 'torso',
    arenaId: 'sky',
    parts: createPlacements({ torso: 'torso-safe', legs: 'legs-piston', back: 'back-wings' }),
  },
  { cause: 'noLegs', slot: 'legs', arenaId: 'flat', parts: createPlacements(UPPER_BODY) },
  {
    cause: 'goingBackwards',
    slot: 'legs',
    arenaId: 'flat',
    parts: [
      ...createPlacements(UPPER_BODY),
      { partId: 'legs-piston', slot: 'legs', flipped: true },
    ],
  },
  {
    cause: 'tooSlow',
    slot: 'legs',
    arenaId: 'flat',
    parts: createPlacements({ ...UPPER_BODY, legs: 'legs-stompers' }),
  },
];
