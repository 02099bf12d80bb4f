import { computeBeat, createBeatClock } from '@/rendering/dance/beatClock';
import { computeDancePosture } from '@/rendering/dance/choreography';
import {
  applyMusicPosition,
  computeTimelinePosture,
  createDanceTimeline,
  replaceClock,
  startSpecialMove,
} from '@/rendering/dance/danceTimeline';

import { listSamples, measurePostureDistance } from './sampling';

/** Two beats a second, in a loop of 24 s. */
const TIMELINE = createDanceTimeline(createBeatClock('piano', 120, 0));

test('follows the tempo without any position report', () => {
  expect(computeTimelinePosture(TIMELINE, 5.25)).toEqual(computeDancePosture('piano', 10.5));
});

test.each([
  { direction: 'behind', positionS: 0.8, expectedBeat: 5.6 },
  { direction: 'ahead', positionS: 1.2, expectedBeat: 6.4 },
])('converges on music that is $direction', ({ positionS, expectedBeat }) => {
  const { clock } = applyMusicPosition(TIMELINE, positionS, 1);

  expect(computeBeat(clock, 3)).toBeCloseTo(expectedBeat);
});

test('treats a position just before the end of the loop as a small delay', () => {
  const { clock } = applyMusicPosition(TIMELINE, 23.95, 24.05);

  expect(clock.errorBeats).toBeCloseTo(-0.2);
});

test('stays within a fiftieth of a beat for five minutes when the frame clock is 1% fast', () => {
  let timeline = TIMELINE;

  for (const musicTimeS of listSamples(0, 300, 0.5)) {
    timeline = applyMusicPosition(timeline, musicTimeS % 24, 1.01 * musicTimeS);
  }

  expect(Math.abs(computeBeat(timeline.clock, 1.01 * 300) - 600)).toBeLessThan(0.02);
});

test('joins music that resumes after a long pause within half a second', () => {
  const timeline = applyMusicPosition(TIMELINE, 2, 10);

  expect(computeTimelinePosture(timeline, 10.5)).toEqual(computeDancePosture('piano', 5));
});

test.each([
  { event: 'a small correction', timeline: applyMusicPosition(TIMELINE, 10.1, 10.3) },
  { event: 'a large correction', timeline: applyMusicPosition(TIMELINE, 2, 10.3) },
  {
    event: 'a change of music',
    timeline: replaceClock(TIMELINE, createBeatClock('drum', 100, 10.3)),
  },
  { event: 'the start of a special move', timeline: startSpecialMove(TIMELINE, 10.3) },
])('keeps the posture continuous at $event', ({ timeline }) => {
  const distance = measurePostureDistance(
    computeTimelinePosture(timeline, 10.3),
    computeTimelinePosture(TIMELINE, 10.3),
  );

  expect(distance).toBeCloseTo(0);
});

test('lets a special move finish before it starts another', () => {
  const timeline = startSpecialMove(TIMELINE, 1);

  expect(startSpecialMove(timeline, 1.5)).toBe(timeline);
});

test('takes the special moves in turn', () => {
  let timeline = TIMELINE;

  const indices = [0, 2, 4, 6].map((timeS) => {
    timeline = startSpecialMove(timeline, timeS);
    return timeline.specialMove.index;
  });

  expect(indices).toEqual([0, 1, 2, 0]);
});
