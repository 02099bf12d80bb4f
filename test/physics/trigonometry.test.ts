import { acos, atan2, cos, sin } from '@/physics';

const ANGLES_RAD = Array.from({ length: 4001 }, (_, index) => (index - 2000) / 20);

function measureWorstError(computeError: (angleRad: number) => number): number {
  return Math.max(...ANGLES_RAD.map((angleRad) => Math.abs(computeError(angleRad))));
}

test('sin matches Math.sin', () => {
  expect(measureWorstError((angle) => sin(angle) - Math.sin(angle))).toBeLessThan(1e-12);
});

test('cos matches Math.cos', () => {
  expect(measureWorstError((angle) => cos(angle) - Math.cos(angle))).toBeLessThan(1e-12);
});

test('atan2 matches Math.atan2 in every quadrant', () => {
  const worstError = measureWorstError((angle) => {
    const x = 3 * Math.cos(angle);
    const y = 3 * Math.sin(angle);
    return atan2(y, x) - Math.atan2(y, x);
  });

  expect(worstError).toBeLessThan(1e-12);
});

test('acos matches Math.acos', () => {
  const worstError = measureWorstError(
    (angle) => acos(Math.cos(angle)) - Math.acos(Math.cos(angle)),
  );

  expect(worstError).toBeLessThan(1e-12);
});

test('the rotation by 0 is exact', () => {
  expect([cos(0), sin(0)]).toEqual([1, 0]);
});

test('atan2 of the zero vector is 0', () => {
  expect(atan2(0, 0)).toBe(0);
});

test('acos clamps a cosine outside [−1, 1]', () => {
  expect([acos(1.001), acos(-1.001)]).toEqual([0, Math.PI]);
});
