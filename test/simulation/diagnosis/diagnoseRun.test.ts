import { flipPart } from '@/domain/placementEdits';
import type { ArenaId } from '@/domain/records';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { createPlacements, type PartPlacement } from '@/domain/slots';
import { diagnoseRun } from '@/simulation/diagnosis/diagnoseRun';
import { runArenaTest } from '@/simulation/runArenaTest';

import { FAILING_ROBOTS } from './failingRobots';

function diagnoseBuild(parts: readonly PartPlacement[], arenaId: ArenaId) {
  return diagnoseRun(parts, runArenaTest(parts, arenaId));
}

test.each(FAILING_ROBOTS)('names $cause and the $slot part', ({ cause, slot, arenaId, parts }) => {
  expect(diagnoseBuild(parts, arenaId)).toEqual({ cause, slot });
});

test('returns null for a run that reaches the flag upright', () => {
  expect(diagnoseBuild(SAMPLE_BUILDS.runner, 'flat')).toBeNull();
});

test('does not name an obstacle that the robot never reached', () => {
  expect(diagnoseBuild(SAMPLE_BUILDS.topHeavy, 'gap')?.cause).toBe('topHeavy');
});

test('names the step that stops the leading wheel of flipped legs', () => {
  const parts = flipPart(createPlacements({ torso: 'torso-egg', legs: 'legs-yacht' }), 'legs');

  expect(diagnoseBuild(parts, 'stairs')?.cause).toBe('stoppedByStep');
});

test('names the off-center part that makes a hopper drift backwards', () => {
  const parts = createPlacements({
    torso: 'torso-beetle',
    legs: 'legs-ball',
    back: 'back-pistons',
  });

  expect(diagnoseBuild(parts, 'flat')).toEqual({ cause: 'lopsided', slot: 'back' });
});

test('names a known part as too heavy when the torso has an unknown partId', () => {
  const parts = createPlacements({ head: 'head-screen', torso: 'torso-from-a-later-version' });

  expect(diagnoseBuild(parts, 'sky')).toEqual({ cause: 'tooHeavyToLift', slot: 'head' });
});

test.each([
  { drive: 'treads', partIds: { legs: 'legs-treads', armL: 'arm-dryer' }, slot: 'legs' },
  { drive: 'wings', partIds: { legs: 'legs-frog', back: 'back-dragon' }, slot: 'back' },
  { drive: 'propeller', partIds: { legs: 'legs-yacht', back: 'back-propeller' }, slot: 'back' },
])('names the $drive among several flipped parts', ({ partIds, slot }) => {
  const parts = createPlacements({ torso: 'torso-egg', ...partIds }).map((placement) => ({
    ...placement,
    flipped: true,
  }));

  expect(diagnoseBuild(parts, 'flat')).toEqual({ cause: 'goingBackwards', slot });
});

test('names the flipped thruster of a flying robot that the wind carries forwards', () => {
  const parts = flipPart(createPlacements({ torso: 'torso-egg', extra1: 'extra-rotor' }), 'extra1');

  const run = runArenaTest(parts, 'sky');

  expect(run.outcome.distanceM).toBeGreaterThan(0);
  expect(diagnoseRun(parts, run)).toEqual({ cause: 'goingBackwards', slot: 'extra1' });
});

test('names the gap for a robot that oscillates at its edge', () => {
  const parts = createPlacements({ torso: 'torso-boiler', legs: 'legs-piston' });

  expect(diagnoseBuild(parts, 'gap')?.cause).toBe('fellInGap');
});
