import type { Page } from '@playwright/test';

import type { ArenaId } from '@/domain/records';

import { matchLabel } from '../matchLabel';
import type { Scenario } from '../Scenario';
import { advanceScene, installClock, pauseClock, tapAndAdvance } from '../steppedClock';

type Steps = NonNullable<Scenario['runSteps']>;

/** Covers the countdown and the run. */
const TEST_DURATION_MS = 13_500;

const GO_LABEL = matchLabel(({ arena }) => arena.go);
const HINT_LABEL = matchLabel(({ arena }) => arena.hint.request);
const PICKER_LABEL = matchLabel(({ arena }) => arena.arenaPicker);
const REPLAY_LABEL = matchLabel(({ arena }) => arena.replay.open);
const SWAP_LABEL = matchLabel(({ arena }) => arena.swapPart);
const SAVE_LABEL = matchLabel(({ builder }) => builder.save);
const TEST_LABEL = matchLabel(({ robotDetail }) => robotDetail.test);
const HINTED_LABEL = matchLabel(({ builder }) => builder.hintedPart.label);
const LEGS_SOCKET_LABEL = matchLabel(({ builder }) => `${builder.sockets.legs}: .*`);
const FLIP_LABEL = matchLabel(({ builder }) => builder.flipPart);

async function showHint(page: Page) {
  await tapAndAdvance(page, GO_LABEL, TEST_DURATION_MS);
  await tapAndAdvance(page, HINT_LABEL);
}

const showReplay: Steps = async (page, captureFrame) => {
  await tapAndAdvance(page, GO_LABEL, TEST_DURATION_MS);
  await captureFrame('explanation');
  await tapAndAdvance(page, HINT_LABEL);
  await captureFrame('hint');
  await tapAndAdvance(page, PICKER_LABEL);
  await captureFrame('picker');
  await tapAndAdvance(page, REPLAY_LABEL, 2000);
};

async function showHintedTile(page: Page) {
  await showHint(page);
  await tapAndAdvance(page, SWAP_LABEL, 250);
}

// A capture of the Builder would resize its tray and scroll the hinted tile out of view.
const followHint: Steps = async (page, captureFrame) => {
  await showHintedTile(page);
  await tapAndAdvance(page, HINTED_LABEL);
  await tapAndAdvance(page, SAVE_LABEL);
  await tapAndAdvance(page, TEST_LABEL);
  await captureFrame('countdown');
  await advanceScene(page, 2500);
  await captureFrame('run');
  await advanceScene(page, 8500);
};

const showSearch: Steps = async (page) => {
  await tapAndAdvance(page, GO_LABEL);
  // The countdown has simulated the run. Dropping later chunks leaves the search unfinished.
  await page.evaluate(`{
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, ...options) =>
      callback.name === 'advanceTask' ? 0 : startTimer(callback, ...options);
    undefined;
  }`);
  await advanceScene(page, TEST_DURATION_MS);
  await tapAndAdvance(page, HINT_LABEL);
};

const showFlipHint: Steps = async (page) => {
  await advanceScene(page, 0);
  await tapAndAdvance(page, LEGS_SOCKET_LABEL);
  await tapAndAdvance(page, FLIP_LABEL);
  await tapAndAdvance(page, SAVE_LABEL);
  await tapAndAdvance(page, TEST_LABEL);
  await showHint(page);
};

function createScenario(name: string, query: Scenario['query'], runSteps: Steps): Scenario {
  return {
    name,
    query: { sample: true, ...query },
    preparePage: installClock,
    async runSteps(page, captureFrame) {
      await pauseClock(page);
      await runSteps(page, captureFrame);
    },
  };
}

function createArenaQuery(profile: string, robot: string, arena: ArenaId): Scenario['query'] {
  return { screen: 'Arena', profile, robot, arena };
}

export const SCENARIOS: Scenario[] = [
  createScenario('replay', createArenaQuery('Mia', 'Wobble', 'flat'), showReplay),
  createScenario('icons', createArenaQuery('Theo', 'Beep', 'gap'), showReplay),
  createScenario('tile', createArenaQuery('Mia', 'Dash', 'gap'), showHintedTile),
  createScenario('loop', createArenaQuery('Mia', 'Dash', 'gap'), followHint),
  createScenario('none', createArenaQuery('Mia', 'Wobble', 'sky'), showHint),
  createScenario('searching', createArenaQuery('Mia', 'Blub', 'stairs'), showSearch),
  createScenario('flip', { screen: 'Builder', profile: 'Mia', robot: 'Rumble' }, showFlipHint),
];
