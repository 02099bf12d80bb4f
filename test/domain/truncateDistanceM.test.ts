import { truncateDistanceM } from '@/domain/truncateDistanceM';

test.each([
  [0, 0],
  [0.96, 0.9],
  [1 - Number.EPSILON / 2, 0.9],
  [1, 1],
  [3.99, 3.9],
  [4 - 2 * Number.EPSILON, 3.9],
  [4, 4],
])('truncates %d m to %d m', (distanceM, expectedDistanceM) => {
  expect(truncateDistanceM(distanceM)).toBe(expectedDistanceM);
});
