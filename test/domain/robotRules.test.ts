import {
  applyRobotEdit,
  applyTestResult,
  canSaveRobot,
  findFreeShowroomSlot,
  isShowroomFull,
  type RobotEdit,
} from '@/domain/robotRules';
import type { PlacementSlot } from '@/domain/slots';

import { generateTestId } from '../fakes/createFakeIdGenerator';
import {
  createTestPlacement,
  createTestResult,
  createTestRobot,
  createTestRobots,
} from '../support/recordFactories';

const NOW = '2026-03-15T12:00:00.000Z';
const TORSO = createTestPlacement('torso');
const ARM = createTestPlacement('armL');
const TESTED_ROBOT = createTestRobot({ parts: [TORSO, ARM], lastTest: createTestResult() });

test.each<[PlacementSlot[], boolean]>([
  [['torso', 'head'], true],
  [['torso', 'legs'], true],
  [['back', 'torso'], true],
  [[], false],
  [['torso'], false],
  [['head', 'legs', 'back'], false],
  [['torso', 'armL', 'armR', 'extra1', 'extra2'], false],
])('canSaveRobot of slots %j is %s', (slots, expected) => {
  const parts = slots.map((slot) => createTestPlacement(slot));

  expect(canSaveRobot(parts)).toBe(expected);
});

describe('applyRobotEdit', () => {
  test.each([
    ['swapped', [TORSO, { ...ARM, partId: 'other-arm' }]],
    ['moved', [TORSO, createTestPlacement('armR', ARM.partId)]],
    ['flipped', [TORSO, { ...ARM, flipped: true }]],
    ['added', [TORSO, ARM, createTestPlacement('head')]],
    ['removed', [TORSO]],
  ])('clears lastTest when a part is %s', (_, parts) => {
    expect(applyRobotEdit(TESTED_ROBOT, { parts }, NOW).lastTest).toBeNull();
  });

  test.each<[string, RobotEdit]>([
    ['name', { name: 'Widget' }],
    ['colorScheme', { colorScheme: 4 }],
    ['soundId', { soundId: generateTestId() }],
    ['placement order', { parts: [ARM, TORSO], colorScheme: 4 }],
  ])('keeps lastTest when the %s changes', (_, edit) => {
    expect(applyRobotEdit(TESTED_ROBOT, edit, NOW).lastTest).toEqual(TESTED_ROBOT.lastTest);
  });

  test('sets updatedAt to the time of the edit', () => {
    expect(applyRobotEdit(TESTED_ROBOT, { name: 'Widget' }, NOW).updatedAt).toBe(NOW);
  });

  test('returns the same robot for an edit that changes nothing', () => {
    expect(applyRobotEdit(TESTED_ROBOT, { parts: [ARM, TORSO] }, NOW)).toBe(TESTED_ROBOT);
  });
});

test('advances updatedAt by 1 ms for a test result', () => {
  const robot = createTestRobot({ updatedAt: '2026-03-14T09:00:00.000Z' });

  const testedRobot = applyTestResult(robot, createTestResult({ runAt: NOW }));

  expect(testedRobot.updatedAt).toBe('2026-03-14T09:00:00.001Z');
});

test.each([
  [[], 0],
  [[0, 1, 2], 3],
  [[3, 0, 2], 1],
])('the lowest slot that %j leaves free is %i', (occupiedSlots, expected) => {
  const robots = occupiedSlots.map((showroomSlot) => createTestRobot({ showroomSlot }));

  expect(findFreeShowroomSlot(robots)).toBe(expected);
});

test.each([
  [59, false],
  [60, true],
  [61, true],
])('isShowroomFull of %i robots is %s', (robotCount, expected) => {
  expect(isShowroomFull(createTestRobots(robotCount))).toBe(expected);
});
