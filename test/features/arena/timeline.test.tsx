import { getItem } from '@/domain/arrays';
import { getBodyTransform } from '@/domain/poses/pose';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { createPlacements } from '@/domain/slots';
import type { Timeline } from '@/features/arena/playback/timeline';
import { sampleScene } from '@/features/arena/scene/sampleScene';
import { STEPS_PER_SECOND } from '@/physics';
import { computeColliderBounds } from '@/rendering/poses/poseGeometry';
import { runArenaTest } from '@/simulation/runArenaTest';

import { createTestPlayback } from './createTestPlayback';

const { walker, hopper, flyer, tracked, topHeavy } = SAMPLE_BUILDS;
const LEGLESS_PARTS = createPlacements({ head: 'head-screen', torso: 'torso-boiler' });
/** After the end of a run and of any celebration. */
const RESTING_TIME_S = 20;

function listEffectIds({ cues }: Timeline) {
  return cues.flatMap((cue) => (cue.type === 'sound' ? [cue.effectId] : []));
}

describe('poses', () => {
  test('are interpolated between simulated steps', () => {
    const { scene, playback } = createTestPlayback(hopper, 'flat');
    const { samples } = runArenaTest(hopper, 'flat');

    const { pose } = sampleScene(scene, playback, 300.5 / STEPS_PER_SECOND);

    const expectedX = (getItem(samples, 300).torsoX + getItem(samples, 301).torsoX) / 2;
    expect(getBodyTransform(pose, 0).x).toBeCloseTo(expectedX, 5);
  });

  test('start from the idle pose', () => {
    const { scene, timeline } = createTestPlayback(walker, 'flat');

    const { pose } = sampleScene(scene, { timeline, startTimeS: 7 }, 7);

    expect(pose).toEqual(sampleScene(scene, null, 7).pose.map((value) => expect.closeTo(value, 6)));
  });

  test.each(Object.entries(SAMPLE_BUILDS))(
    'keep the final distance of the %s build',
    (_, parts) => {
      const { scene, playback } = createTestPlayback(parts, 'flat');
      const { samples } = runArenaTest(parts, 'flat');

      const { pose } = sampleScene(scene, playback, RESTING_TIME_S);

      expect(getBodyTransform(pose, 0).x).toBeCloseTo(
        getItem(samples, samples.length - 1).torsoX,
        2,
      );
    },
  );

  test('end with a hopper standing on the ground', () => {
    const { scene, playback } = createTestPlayback(hopper, 'flat');

    const { pose } = sampleScene(scene, playback, RESTING_TIME_S);

    expect(computeColliderBounds(scene.robot.rig, pose).bottom).toBeCloseTo(0);
  });

  test('end with a flyer in the air', () => {
    const { scene, playback } = createTestPlayback(flyer, 'sky');

    const { pose } = sampleScene(scene, playback, RESTING_TIME_S);

    expect(computeColliderBounds(scene.robot.rig, pose).bottom).toBeLessThan(-50);
  });
});

describe('cues', () => {
  test('alternate left and right footsteps', () => {
    const { timeline } = createTestPlayback(walker, 'flat');

    expect(listEffectIds(timeline).slice(0, 4)).toEqual([
      'stepLeft',
      'stepRight',
      'stepLeft',
      'stepRight',
    ]);
  });

  test('include the take-offs of a hopper', () => {
    expect(listEffectIds(createTestPlayback(hopper, 'flat').timeline)).toContain('hop');
  });

  test('include no footsteps for treads', () => {
    expect(listEffectIds(createTestPlayback(tracked, 'flat').timeline)).toEqual([]);
  });

  test('have a tumble before the tipped badge', () => {
    const { cues } = createTestPlayback(topHeavy, 'flat').timeline;

    expect(cues.filter((cue) => cue.type !== 'sound').slice(-3)).toMatchObject([
      { type: 'tumble' },
      { type: 'badge', badgeId: 'tipped' },
      { type: 'end' },
    ]);
  });

  test('include no thrust sound for balloons', () => {
    const parts = createPlacements({ torso: 'torso-egg', back: 'back-balloons' });

    const { cues } = createTestPlayback(parts, 'sky').timeline;

    expect(cues.map((cue) => cue.type)).not.toContain('thrust');
  });
});

describe('effects', () => {
  test.each([
    { source: 'feet', parts: walker },
    { source: 'treads', parts: tracked },
  ])('raise dust from $source', ({ parts }) => {
    expect(createTestPlayback(parts, 'flat').timeline.dustPuffs.length).toBeGreaterThan(10);
  });

  test('raise no dust from a robot that stands still', () => {
    expect(createTestPlayback(LEGLESS_PARTS, 'flat').timeline.dustPuffs).toEqual([]);
  });

  test('move the breeze at the simulated wind speed', () => {
    const { scene, playback } = createTestPlayback(walker, 'flat');
    const getWindM = (stepIndex: number) =>
      sampleScene(scene, playback, stepIndex / STEPS_PER_SECOND).artState.wind;

    const speedMps = (getWindM(200) - getWindM(199)) * STEPS_PER_SECOND;

    expect(speedMps).toBeCloseTo(
      getItem(runArenaTest(walker, 'flat').samples, 200).windSpeedMps,
      3,
    );
  });

  test.each([
    { description: 'a tipped', parts: topHeavy, expectedLevel: 1 },
    { description: 'an upright', parts: walker, expectedLevel: 0 },
  ])('give $description robot stars at level $expectedLevel', ({ parts, expectedLevel }) => {
    const { scene, playback } = createTestPlayback(parts, 'flat');

    expect(sampleScene(scene, playback, RESTING_TIME_S).tippedLevel).toBe(expectedLevel);
  });
});
