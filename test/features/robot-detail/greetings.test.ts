import { computeGreetingPosture, GREETING_IDS } from '@/features/robot-detail/scene/greetings';

describe.each(GREETING_IDS)('the %s greeting', (greetingId) => {
  test.each([0, 1])('adds nothing to the idle posture at progress %d', (progress) => {
    const values = Object.values(computeGreetingPosture(greetingId, progress));

    expect(Math.max(...values.map(Math.abs))).toBeCloseTo(0);
  });
});
