import {
  countPedestals,
  dampOverscroll,
  getScrollRange,
  getSnapSlot,
} from '@/features/showroom/scrollPositions';
import { computeShowroomLayout } from '@/rendering/showroom/showroomLayout';

import { createTestRobot } from '../../support/recordFactories';

const PHONE_LAYOUT = computeShowroomLayout({ width: 390, top: 127, bottom: 722 });
const TV_LAYOUT = computeShowroomLayout({ width: 1920, top: 180, bottom: 900 });
const RANGE = { min: 0, max: 20 };

test.each([
  { slots: [], expectedCount: 2 },
  { slots: [0, 7], expectedCount: 9 },
  { slots: [59], expectedCount: 60 },
  { slots: [63], expectedCount: 64 },
])('has $expectedCount pedestals for robots in slots $slots', ({ slots, expectedCount }) => {
  const robots = slots.map((showroomSlot) => createTestRobot({ showroomSlot }));

  expect(countPedestals(robots, PHONE_LAYOUT)).toBe(expectedCount);
});

test('keeps the end pedestals at the edges of a wide viewport', () => {
  expect(getScrollRange(10, TV_LAYOUT)).toEqual({ min: 2, max: 7 });
});

test.each([
  { gesture: 'a tiny drag', position: 5.1, velocity: 0, expectedSlot: 5 },
  { gesture: 'a short slow drag', position: 5.2, velocity: 0, expectedSlot: 6 },
  { gesture: 'a short drag backwards', position: 4.8, velocity: 0, expectedSlot: 4 },
  { gesture: 'a fling', position: 5.5, velocity: 12, expectedSlot: 8 },
  { gesture: 'a fling past the start', position: 4, velocity: -40, expectedSlot: 0 },
])('snaps $gesture from slot 5 to slot $expectedSlot', ({ position, velocity, expectedSlot }) => {
  expect(getSnapSlot({ startPosition: 5, position, velocity }, RANGE)).toBe(expectedSlot);
});

test('limits a drag past the end to less than half a slot', () => {
  const position = dampOverscroll(100, RANGE);

  expect(position).toBeGreaterThan(RANGE.max);
  expect(position).toBeLessThan(RANGE.max + 0.5);
});
