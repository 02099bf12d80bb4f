import { findPlacement } from '@/domain/placementEdits';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { createPlacements } from '@/domain/slots';
import { explainDiagnosis, getChangeType } from '@/features/arena/explanation';

import { FAILING_ROBOTS } from '../../simulation/diagnosis/failingRobots';

const { walker } = SAMPLE_BUILDS;

test.each(FAILING_ROBOTS.filter(({ cause }) => cause !== 'noLegs'))(
  'pictures the part in the $slot socket for $cause',
  ({ parts, cause, slot }) => {
    const placement = findPlacement(parts, slot);

    const explanation = explainDiagnosis(parts, { cause, slot });

    expect(explanation).toMatchObject({
      id: cause,
      part: { id: placement?.partId },
      isFlipped: placement?.flipped,
      isMissing: false,
    });
  },
);

test('pictures missing legs for a robot without legs', () => {
  const parts = createPlacements({ head: 'head-screen', torso: 'torso-egg' });

  const explanation = explainDiagnosis(parts, { cause: 'noLegs', slot: 'legs' });

  expect(explanation).toMatchObject({ id: 'noLegs', part: { slot: 'legs' }, isMissing: true });
});

test('pictures a missing flying part, and not a heavy part, for a robot without any lift', () => {
  const explanation = explainDiagnosis(walker, { cause: 'tooHeavyToLift', slot: 'torso' });

  expect(explanation).toMatchObject({ id: 'noLift', part: { gait: 'fly' }, isMissing: true });
});

test.each([
  { partId: 'back-wings', slot: 'back', flipped: false, expectedType: 'add' },
  { partId: 'legs-pony', slot: 'legs', flipped: false, expectedType: 'swap' },
  { partId: 'legs-piston', slot: 'legs', flipped: true, expectedType: 'flip' },
] as const)('classifies $partId on the walker as $expectedType', ({ expectedType, ...change }) => {
  expect(getChangeType(walker, change)).toBe(expectedType);
});
