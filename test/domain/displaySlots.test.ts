import fc from 'fast-check';

import { assignDisplaySlots } from '@/domain/displaySlots';
import { findFreeShowroomSlot } from '@/domain/robotRules';
import { addMilliseconds } from '@/domain/timestamps';

import { createTestRobot, createTestRobots, TEST_TIMESTAMP } from '../support/recordFactories';

const robotsArbitrary = fc.array(
  fc
    .tuple(fc.nat(6), fc.nat(2))
    .map(([showroomSlot, delayMs]) =>
      createTestRobot({ showroomSlot, createdAt: addMilliseconds(TEST_TIMESTAMP, delayMs) }),
    ),
);

test('gives a duplicated slot to the earliest robot and the lowest free one to the other', () => {
  const laterRobot = createTestRobot({ showroomSlot: 3, createdAt: '2026-03-15T09:00:00.000Z' });
  const earlierRobot = createTestRobot({ showroomSlot: 3 });
  const firstRobot = createTestRobot({ showroomSlot: 0 });

  const robots = assignDisplaySlots([laterRobot, earlierRobot, firstRobot]);

  expect(robots).toEqual([firstRobot, { ...laterRobot, showroomSlot: 1 }, earlierRobot]);
});

test('displays the robots of two full showrooms on 120 slots', () => {
  const robots = assignDisplaySlots([...createTestRobots(60), ...createTestRobots(60)]);

  expect(robots.map((robot) => robot.showroomSlot)).toEqual([...Array(120).keys()]);
});

test('does not depend on the order in which a device received the robots', () => {
  const property = fc.property(robotsArbitrary, (robots) => {
    expect(assignDisplaySlots([...robots].reverse())).toEqual(assignDisplaySlots(robots));
  });

  fc.assert(property, { seed: 1 });
});

test('moves no robot when a new one takes the free slot', () => {
  const property = fc.property(robotsArbitrary, (robots) => {
    const newRobot = createTestRobot({ showroomSlot: findFreeShowroomSlot(robots) });
    const otherRobots = assignDisplaySlots([...robots, newRobot]).filter(
      (robot) => robot !== newRobot,
    );
    expect(otherRobots).toEqual(assignDisplaySlots(robots));
  });

  fc.assert(property, { seed: 1 });
});
