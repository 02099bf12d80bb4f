import { ARENAS } from '@/simulation/environment/arenas';
import { evaluateOutcome, type RecordedMotion } from '@/simulation/evaluateOutcome';
import type { StepSample } from '@/simulation/stepSample';

const WEIGHT_N = 98;
const ZERO_FORCES = { thrustN: 0, forwardThrustN: 0, airForceX: 0, airForceY: 0 };

function createSamples(count: number, fields: Partial<StepSample> = {}): StepSample[] {
  return Array.from({ length: count }, () => ({
    torsoX: 0,
    torsoTiltRad: 0,
    isTippedOver: false,
    hasLostBalance: false,
    isAirborne: false,
    legMotorLoad: 0,
    centerOfMass: { x: 0, y: 1, velocityX: 0, velocityY: 0 },
    windSpeedMps: 0,
    forces: ZERO_FORCES,
    contacts: [],
    ...fields,
  }));
}

function createThrustSamples(count: number, thrustN: number, torsoX = 0): StepSample[] {
  return createSamples(count, { forces: { ...ZERO_FORCES, thrustN }, torsoX });
}

function evaluateSamples(samples: StepSample[], fields: Partial<RecordedMotion> = {}) {
  return evaluateOutcome({
    arenaId: 'flat',
    legsGait: 'walk',
    weightN: WEIGHT_N,
    samples,
    ...fields,
  });
}

test.each([
  { legsGait: 'walk', torsoX: 1, expected: true },
  { legsGait: 'run', torsoX: 1, expected: true },
  { legsGait: 'walk', torsoX: 0.999, expected: false },
  { legsGait: 'hop', torsoX: 3, expected: false },
  { legsGait: 'none', torsoX: 3, expected: false },
] as const)(
  'walked is $expected for gait $legsGait at $torsoX m',
  ({ legsGait, torsoX, expected }) => {
    const { outcome } = evaluateSamples(createSamples(1, { torsoX }), { legsGait });

    expect(outcome.walked).toBe(expected);
  },
);

test.each([
  { torsoX: 4, expected: true },
  { torsoX: 3.999, expected: false },
])('ran is $expected at $torsoX m with any gait', ({ torsoX, expected }) => {
  const { outcome } = evaluateSamples(createSamples(1, { torsoX }), { legsGait: 'none' });

  expect(outcome.ran).toBe(expected);
});

test('distanceM is the final displacement, not the farthest', () => {
  const samples = [...createSamples(1, { torsoX: 2 }), ...createSamples(1, { torsoX: 0.5 })];

  expect(evaluateSamples(samples).outcome).toMatchObject({ distanceM: 0.5, walked: false });
});

test('distanceM is 0 for a robot that moves backwards', () => {
  expect(evaluateSamples(createSamples(1, { torsoX: -2 })).outcome.distanceM).toBe(0);
});

test.each([
  { stepCount: 120, thrustN: WEIGHT_N + 0.001, expected: true },
  { stepCount: 119, thrustN: 2 * WEIGHT_N, expected: false },
  { stepCount: 600, thrustN: WEIGHT_N + 1e-9, expected: false },
])('flew is $expected after $stepCount steps at $thrustN N', ({ stepCount, thrustN, expected }) => {
  expect(evaluateSamples(createThrustSamples(stepCount, thrustN)).outcome.flew).toBe(expected);
});

test.each([
  { phaseLengths: [19, 19], expected: true },
  { phaseLengths: [19, 18], expected: false },
  { phaseLengths: [200], expected: false },
])(
  'hopped is $expected for airborne phases of $phaseLengths steps',
  ({ phaseLengths, expected }) => {
    const samples = phaseLengths.flatMap((length) => [
      ...createSamples(length, { isAirborne: true }),
      ...createSamples(1),
    ]);

    expect(evaluateSamples(samples).outcome.hopped).toBe(expected);
  },
);

test.each([
  { phaseLengths: [61], expected: true },
  { phaseLengths: [60, 60], expected: false },
])('tipped is $expected for tipped phases of $phaseLengths steps', ({ phaseLengths, expected }) => {
  const samples = phaseLengths.flatMap((length) => [
    ...createSamples(length, { isTippedOver: true }),
    ...createSamples(1),
  ]);

  expect(evaluateSamples(samples).outcome.tipped).toBe(expected);
});

test('awards a distance badge at the first step beyond its threshold', () => {
  const samples = [...createSamples(7), ...createSamples(3, { torsoX: 1.5 })];

  expect(evaluateSamples(samples).badgeStepIndices.walked).toBe(7);
});

test('a robot that slides past the flag while tipped over does not reach it', () => {
  const samples = createSamples(1, { torsoX: ARENAS.flat.finishX, isTippedOver: true });

  expect(evaluateSamples(samples).hasReachedFinish).toBe(false);
});

test.each([
  { thrustN: 2 * WEIGHT_N, expected: true },
  { thrustN: 0, expected: false },
])('reaching the sky flag is $expected with $thrustN N of thrust', ({ thrustN, expected }) => {
  const samples = createThrustSamples(120, thrustN, ARENAS.sky.finishX);

  expect(evaluateSamples(samples, { arenaId: 'sky' }).hasReachedFinish).toBe(expected);
});
