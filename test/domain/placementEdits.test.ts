import { getPart } from '@/domain/partCatalog';
import {
  findTapTarget,
  flipPart,
  movePart,
  placePart,
  removePart,
  subtractPlacements,
} from '@/domain/placementEdits';

import { createTestPlacement } from '../support/recordFactories';

const HEAD = createTestPlacement('head', 'head-screen');
const OTHER_HEAD = createTestPlacement('head', 'head-dome');
const LEFT_CLAW = createTestPlacement('armL', 'arm-claw');
const RIGHT_CLAW = createTestPlacement('armR', 'arm-claw');
const RIGHT_MAGNET = createTestPlacement('armR', 'arm-magnet');
const UNKNOWN_LEFT_ARM = createTestPlacement('armL', 'arm-from-a-newer-version');
const DRILL = getPart('arm-drill');

describe('placePart', () => {
  test('fills an empty slot', () => {
    expect(placePart([HEAD], LEFT_CLAW)).toEqual([HEAD, LEFT_CLAW]);
  });

  test('replaces the placement in a filled slot', () => {
    expect(placePart([HEAD], OTHER_HEAD)).toEqual([OTHER_HEAD]);
  });

  test('keeps an unknown part in another slot', () => {
    expect(placePart([UNKNOWN_LEFT_ARM], RIGHT_CLAW)).toContain(UNKNOWN_LEFT_ARM);
  });

  test('replaces an unknown part in the same slot', () => {
    expect(placePart([UNKNOWN_LEFT_ARM], LEFT_CLAW)).toEqual([LEFT_CLAW]);
  });
});

test('removing the torso leaves the other parts in their slots', () => {
  const parts = [HEAD, createTestPlacement('torso', 'torso-boiler'), LEFT_CLAW];

  expect(removePart(parts, 'torso')).toEqual([HEAD, LEFT_CLAW]);
});

describe('movePart', () => {
  test('empties the source and replaces the placement in the destination', () => {
    expect(movePart([LEFT_CLAW, RIGHT_MAGNET], 'armL', 'armR')).toEqual([RIGHT_CLAW]);
  });

  test('keeps the flip', () => {
    const parts = [{ ...LEFT_CLAW, flipped: true }];

    expect(movePart(parts, 'armL', 'armR')).toEqual([{ ...RIGHT_CLAW, flipped: true }]);
  });

  test('changes nothing when the source is empty', () => {
    expect(movePart([RIGHT_MAGNET], 'armL', 'armR')).toEqual([RIGHT_MAGNET]);
  });
});

describe('flipPart', () => {
  test('flips only the given slot', () => {
    expect(flipPart([HEAD, LEFT_CLAW], 'head')).toEqual([{ ...HEAD, flipped: true }, LEFT_CLAW]);
  });

  test('restores a part that is flipped twice', () => {
    expect(flipPart(flipPart([HEAD], 'head'), 'head')).toEqual([HEAD]);
  });
});

describe('findTapTarget', () => {
  test.each([
    { state: 'both slots are empty', parts: [], expectedSlot: 'armR' },
    { state: 'the first slot is filled', parts: [RIGHT_CLAW], expectedSlot: 'armL' },
    {
      state: 'the other slot has an unknown part',
      parts: [UNKNOWN_LEFT_ARM],
      expectedSlot: 'armR',
    },
    {
      state: 'both slots are filled, one by an unknown part',
      parts: [RIGHT_CLAW, UNKNOWN_LEFT_ARM],
      expectedSlot: 'armL',
    },
  ])('returns $expectedSlot when $state', ({ parts, expectedSlot }) => {
    expect(findTapTarget(parts, DRILL)).toBe(expectedSlot);
  });

  test('alternates between two filled slots', () => {
    const parts = [RIGHT_CLAW, LEFT_CLAW];

    const slots = [parts, placePart(parts, RIGHT_MAGNET)].map((build) =>
      findTapTarget(build, DRILL),
    );

    expect(slots).toEqual(['armR', 'armL']);
  });

  test('skips a slot that already has the part', () => {
    expect(findTapTarget([LEFT_CLAW, RIGHT_MAGNET], getPart('arm-claw'))).toBe('armR');
  });

  test('returns undefined when the part fills every matching slot', () => {
    expect(findTapTarget([LEFT_CLAW, RIGHT_CLAW], getPart('arm-claw'))).toBeUndefined();
  });
});

describe('subtractPlacements', () => {
  test('returns the parts that the other build replaces or lacks', () => {
    const parts = [HEAD, LEFT_CLAW, RIGHT_CLAW];

    expect(subtractPlacements(parts, [OTHER_HEAD, LEFT_CLAW])).toEqual([HEAD, RIGHT_CLAW]);
  });

  test('ignores a flip', () => {
    expect(subtractPlacements([HEAD], flipPart([HEAD], 'head'))).toEqual([]);
  });
});
