import { profileSchema, robotSchema, soundSchema, type Robot, type Sound } from '@/domain/records';

import {
  createTestPlacement,
  createTestProfile,
  createTestResult,
  createTestRobot,
  createTestSound,
} from '../support/recordFactories';

test.each<[string, Partial<Robot>]>([
  ['an id that is no UUID', { id: 'robot-1' }],
  ['an empty name', { name: '' }],
  ['a name of 21 characters', { name: 'a'.repeat(21) }],
  ['colorScheme 9', { colorScheme: 9 }],
  ['a negative showroomSlot', { showroomSlot: -1 }],
  ['two parts in one slot', { parts: [createTestPlacement('head'), createTestPlacement('head')] }],
  ['a distance that JSON cannot hold', { lastTest: createTestResult({ distanceM: Infinity }) }],
  ['a timestamp that is not in UTC', { updatedAt: '2026-03-14T09:00:00.000+02:00' }],
])('rejects a robot with %s', (_, fields) => {
  expect(robotSchema.safeParse(createTestRobot(fields)).success).toBe(false);
});

test('accepts a robot with a name of 20 characters and colorScheme 8', () => {
  const robot = createTestRobot({ name: 'a'.repeat(20), colorScheme: 8 });

  expect(robotSchema.parse(robot)).toEqual(robot);
});

test('accepts a deleted robot without parts', () => {
  const tombstone = createTestRobot({ deleted: true, parts: [] });

  expect(robotSchema.parse(tombstone)).toEqual(tombstone);
});

test('measures a nickname in code points', () => {
  const profile = createTestProfile({ nickname: '𠮷'.repeat(12) });

  expect(profileSchema.parse(profile)).toEqual(profile);
});

test('accepts a sound of exactly 5,000 ms', () => {
  const sound = createTestSound(createTestRobot(), { durationMs: 5000 });

  expect(soundSchema.parse(sound)).toEqual(sound);
});

test.each<[string, Partial<Sound>]>([
  ['more than 5,000 ms', { durationMs: 5001 }],
  ['an absolute path', { filePath: '/var/mobile/sound.wav' }],
  ['a path outside app storage', { filePath: 'profiles/../../sound.wav' }],
])('rejects a sound with %s', (_, fields) => {
  expect(soundSchema.safeParse(createTestSound(createTestRobot(), fields)).success).toBe(false);
});
