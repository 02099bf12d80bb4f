import { getItem } from '@/domain/arrays';
import { CHOREOGRAPHIES, computeDancePosture, getBeatCount } from '@/rendering/dance/choreography';
import { BEATS_PER_MOVE } from '@/rendering/dance/moves/danceMove';
import { applySpecialMove, SPECIAL_MOVE_IDS } from '@/rendering/dance/specialMoves';
import { BEATS_PER_BAR, MUSIC_IDS, MUSIC_LOOPS } from '@/services/audio/musicLoops';

import { listSamples, measurePostureDistance } from './sampling';

describe.each(MUSIC_IDS)('the %s choreography', (musicId) => {
  const moves = CHOREOGRAPHIES[musicId];

  test('has as many beats as its loop', () => {
    expect(getBeatCount(musicId)).toBe(MUSIC_LOOPS[musicId].barCount * BEATS_PER_BAR);
  });

  test('has at least four moves that no other loop uses', () => {
    const otherMoves = MUSIC_IDS.filter((id) => id !== musicId).flatMap((id) => CHOREOGRAPHIES[id]);

    const ownMoves = new Set(moves.filter((move) => !otherMoves.includes(move)));

    expect(ownMoves.size).toBeGreaterThanOrEqual(4);
  });

  test('repeats the keyframes of each move a whole number of times', () => {
    const repeatCounts = moves.map(
      (move) => BEATS_PER_MOVE / (move.keyframes.length * move.beatsPerKeyframe),
    );

    expect(repeatCounts.filter((count) => !Number.isInteger(count))).toEqual([]);
  });

  test('arrives at the first keyframe of each move on its beat', () => {
    const expectedLeans = moves.map(({ keyframes }) =>
      expect.closeTo(getItem(keyframes, 0).torsoLean ?? 0),
    );

    const leans = moves.map(
      (_, index) => computeDancePosture(musicId, index * BEATS_PER_MOVE).torsoLean ?? 0,
    );

    expect(leans).toEqual(expectedLeans);
  });

  test('is continuous at every keyframe, also between moves and across the end of the loop', () => {
    const keyframeBeats = listSamples(0, getBeatCount(musicId) + 1, 0.5);

    const distances = keyframeBeats.map((beat) =>
      measurePostureDistance(
        computeDancePosture(musicId, beat - 1e-6),
        computeDancePosture(musicId, beat),
      ),
    );

    expect(Math.max(...distances)).toBeLessThan(1e-3);
  });
});

test.each(SPECIAL_MOVE_IDS)('the %s starts from the dance and returns to it', (moveId) => {
  const dancePosture = computeDancePosture('drum', 13.3);

  const distances = [0.0001, 0.9999].map((progress) =>
    measurePostureDistance(applySpecialMove(dancePosture, moveId, progress), dancePosture),
  );

  expect(Math.max(...distances)).toBeLessThan(1e-3);
});
