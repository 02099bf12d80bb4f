import {
  createArenaState,
  getCountdownNumber,
  reduceArenaState,
  type ArenaAction,
} from '@/features/arena/arenaState';
import type { TestRecording } from '@/features/arena/testRecording';

const TICK: ArenaAction = { type: 'tick' };
// The reducer stores a recording without reading it.
const RECORDING = {} as TestRecording;
const SET_RECORDING: ArenaAction = { type: 'setRecording', recording: RECORDING };

function applyDuringCountdown(actions: ArenaAction[]) {
  return actions.reduce(reduceArenaState, createArenaState('flat', 'countdown'));
}

test('holds the countdown at 1 while the simulation is unfinished', () => {
  const state = applyDuringCountdown([TICK, TICK, TICK]);

  expect(getCountdownNumber(state)).toBe(1);
});

test('starts the run when the simulation finishes after the countdown', () => {
  const state = applyDuringCountdown([TICK, TICK, TICK, SET_RECORDING]);

  expect(state.phase).toBe('run');
});

test('ignores a second start during the countdown', () => {
  const state = applyDuringCountdown([SET_RECORDING, TICK, { type: 'start' }, TICK, TICK]);

  expect(state.phase).toBe('run');
});

test('continues when the selected arena is selected again', () => {
  const state = applyDuringCountdown([{ type: 'selectArena', arenaId: 'flat' }]);

  expect(state.phase).toBe('countdown');
});

test.each<ArenaAction>([
  SET_RECORDING,
  { type: 'applyCue', cue: { type: 'badge', badgeId: 'walked', stepIndex: 0 } },
  { type: 'endHintSearch', recording: RECORDING, hint: null },
  { type: 'requestHint' },
  { type: 'playReplay' },
])('ignores a late $type after another arena was selected', (lateAction) => {
  const state = applyDuringCountdown([{ type: 'selectArena', arenaId: 'gap' }, lateAction]);

  expect(state).toEqual(createArenaState('gap', 'ready'));
});

test('ignores a pause that arrives after the replay was closed', () => {
  const resultState = { ...createArenaState('flat', 'ready'), phase: 'result' } as const;

  const state = reduceArenaState(resultState, { type: 'pauseReplay', timeS: 10 });

  expect(state.replay).toBeNull();
});
