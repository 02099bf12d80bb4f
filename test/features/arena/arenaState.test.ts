import {
  createArenaState,
  getCountdownNumber,
  reduceArenaState,
  type ArenaAction,
} from '@/features/arena/arenaState';
import type { Timeline } from '@/features/arena/playback/timeline';

const TICK: ArenaAction = { type: 'tick' };
// The reducer stores a timeline without reading it.
const SET_TIMELINE: ArenaAction = { type: 'setTimeline', timeline: {} as Timeline };

function applyDuringCountdown(actions: ArenaAction[]) {
  return actions.reduce(reduceArenaState, createArenaState('flat', 'countdown'));
}

test('holds the countdown at 1 while the simulation is unfinished', () => {
  const state = applyDuringCountdown([TICK, TICK, TICK]);

  expect(getCountdownNumber(state)).toBe(1);
});

test('starts the run when the simulation finishes after the countdown', () => {
  const state = applyDuringCountdown([TICK, TICK, TICK, SET_TIMELINE]);

  expect(state.phase).toBe('run');
});

test('ignores a second start during the countdown', () => {
  const state = applyDuringCountdown([SET_TIMELINE, TICK, { type: 'start' }, TICK, TICK]);

  expect(state.phase).toBe('run');
});

test('continues when the selected arena is selected again', () => {
  const state = applyDuringCountdown([{ type: 'selectArena', arenaId: 'flat' }]);

  expect(state.phase).toBe('countdown');
});

test.each<ArenaAction>([
  SET_TIMELINE,
  { type: 'applyCue', cue: { type: 'badge', badgeId: 'walked', stepIndex: 0 } },
])('ignores a late $type after another arena was selected', (lateAction) => {
  const state = applyDuringCountdown([{ type: 'selectArena', arenaId: 'gap' }, lateAction]);

  expect(state).toEqual(createArenaState('gap', 'ready'));
});
