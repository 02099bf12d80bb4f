import { getItem } from '@/domain/arrays';
import type { Mechanism } from '@/domain/mechanisms';
import { PART_CATALOG } from '@/domain/partCatalog';
import type { PartDef } from '@/domain/partDef';
import { getBodyTransform } from '@/domain/poses/pose';
import { buildSkeleton } from '@/domain/skeleton';
import { createPlacements, type PartPlacement } from '@/domain/slots';

import { clearSocket, fillSocket, recordSimulation } from '../support/simulationFixtures';
import {
  measureDistanceAtGap,
  measureDistanceInWind,
  measureFallSpeed,
  measureFootLiftBeforeStairs,
  measureGroundForce,
  measureTiltAfterPush,
  measureTowingDistance,
  measureWindlessDistance,
} from './experiments';

const WALKER = createPlacements({ torso: 'torso-tank', legs: 'legs-piston' });
const KART = createPlacements({ torso: 'torso-tank', legs: 'legs-kart' });
/** Its wheels roll freely, and its torso does not roll without them. */
const CART = createPlacements({ torso: 'torso-boiler', legs: 'legs-yacht' });
const UNICYCLE = createPlacements({ torso: 'torso-tank', legs: 'legs-unicycle' });

type Effect = {
  claim: string;
  isClaimedBy: (part: PartDef) => boolean;
  build: PartPlacement[];
  measureValue: (parts: readonly PartPlacement[]) => number;
  /** The smallest change of the measured value that counts; negative for a decrease. */
  minChange: number;
};

function hasMechanism(isMatch: (mechanism: Mechanism) => boolean) {
  return (part: PartDef) => part.mechanisms.some(isMatch);
}

const EFFECTS: Effect[] = [
  {
    claim: 'moves the robot',
    isClaimedBy: (part) => part.slot === 'legs',
    build: CART,
    measureValue: measureDistanceInWind,
    minChange: 1,
  },
  {
    claim: 'lifts more than it weighs',
    isClaimedBy: (part) =>
      part.thrust > 0 ||
      part.mechanisms.some(
        (mechanism) => mechanism.type === 'windSurface' && mechanism.liftRatio > 0,
      ),
    build: KART,
    measureValue: measureGroundForce,
    minChange: -2,
  },
  {
    claim: 'pushes forwards',
    isClaimedBy: hasMechanism(({ type }) => type === 'forwardThrust'),
    build: CART,
    measureValue: measureWindlessDistance,
    minChange: 0.5,
  },
  {
    claim: 'catches the breeze',
    isClaimedBy: (part) =>
      part.slot !== 'legs' &&
      part.mechanisms.some(
        (mechanism) => mechanism.type === 'windSurface' && mechanism.sailArea > 0,
      ),
    build: KART,
    measureValue: measureDistanceInWind,
    minChange: 0.15,
  },
  {
    claim: 'slows a fall',
    isClaimedBy: hasMechanism(
      (mechanism) => mechanism.type === 'windSurface' && mechanism.canopyArea > 0,
    ),
    build: KART,
    measureValue: measureFallSpeed,
    minChange: -0.5,
  },
  {
    claim: 'makes the legs faster',
    isClaimedBy: hasMechanism((mechanism) => mechanism.type === 'gearbox' && mechanism.ratio > 1),
    build: WALKER,
    measureValue: measureWindlessDistance,
    minChange: 0.1,
  },
  {
    claim: 'makes the legs slower',
    isClaimedBy: hasMechanism((mechanism) => mechanism.type === 'gearbox' && mechanism.ratio < 1),
    build: WALKER,
    measureValue: measureWindlessDistance,
    minChange: -0.1,
  },
  {
    claim: 'makes the legs faster in wind',
    isClaimedBy: hasMechanism(({ type }) => type === 'turbine'),
    build: WALKER,
    measureValue: measureDistanceInWind,
    minChange: 0.25,
  },
  {
    claim: 'makes the legs stronger',
    isClaimedBy: hasMechanism(
      (mechanism) =>
        mechanism.type === 'torqueBoost' || (mechanism.type === 'gearbox' && mechanism.ratio < 1),
    ),
    build: KART,
    measureValue: measureTowingDistance,
    minChange: 0.25,
  },
  {
    claim: 'reduces leaning',
    isClaimedBy: (part) =>
      part.slot !== 'legs' &&
      part.mechanisms.some(({ type }) => type === 'uprightSpring' || type === 'tiltSensor'),
    build: UNICYCLE,
    measureValue: measureTiltAfterPush,
    minChange: -0.02,
  },
  {
    claim: 'lifts the feet before a step',
    isClaimedBy: hasMechanism(({ type }) => type === 'stepSensor'),
    build: WALKER,
    measureValue: measureFootLiftBeforeStairs,
    minChange: 0.02,
  },
  {
    claim: 'makes the legs jump the gap',
    isClaimedBy: hasMechanism(({ type }) => type === 'gapSensor'),
    build: WALKER,
    measureValue: measureDistanceAtGap,
    minChange: 1.5,
  },
];

describe.each(EFFECTS)('a part that $claim', ({ isClaimedBy, build, measureValue, minChange }) => {
  test.each(PART_CATALOG.filter(isClaimedBy))(
    '$id does so, against the robot without it',
    (part) => {
      const change = measureValue(fillSocket(build, part)) - measureValue(clearSocket(build, part));

      expect(change / minChange).toBeGreaterThanOrEqual(1);
    },
  );
});

const DRIVEN_BODIES = PART_CATALOG.flatMap((part) =>
  part.mechanisms.flatMap((mechanism) => {
    if (mechanism.type === 'oscillation') {
      return { part, bodyName: mechanism.body, amplitudeDeg: mechanism.amplitude };
    }
    if (mechanism.type === 'pressureWave') {
      const { bodies } = getItem(mechanism.chains, 0);
      const tipName = getItem(bodies, bodies.length - 1);
      return { part, bodyName: tipName, amplitudeDeg: mechanism.amplitude };
    }
    return [];
  }),
);

test.each(DRIVEN_BODIES)('$part.id swings its $bodyName', ({ part, bodyName, amplitudeDeg }) => {
  const parts = fillSocket(KART, part);
  const skeleton = buildSkeleton(parts);
  const bodyIndex = skeleton.bodies.findIndex(
    (body) => body.definition.name === bodyName && part.bodies.includes(body.definition),
  );
  const { parentIndex } = getItem(skeleton.bodies, bodyIndex);

  const jointAngles = recordSimulation(parts, { stepCount: 180 }).frames.map(
    (frame) =>
      getBodyTransform(frame, bodyIndex).angle - getBodyTransform(frame, parentIndex).angle,
  );

  const rangeDeg = ((Math.max(...jointAngles) - Math.min(...jointAngles)) * 180) / Math.PI;
  expect(rangeDeg).toBeGreaterThan(1.8 * amplitudeDeg);
});
