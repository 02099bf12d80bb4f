import { act, cleanupAsync } from '@testing-library/react-native';

import type { ArenaId, ReadingMode } from '@/domain/records';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import type { PartPlacement } from '@/domain/slots';
import { COUNTDOWN_TICK_MS } from '@/features/arena/hooks/useArenaTest';

import { createFakeServices } from '../fakes/createFakeServices';
import { createTestProfile, createTestRobot } from './recordFactories';
import { renderApp } from './renderApp';

export const COUNTDOWN_DURATION_MS = 3 * COUNTDOWN_TICK_MS;
/** Includes a few frames for the last cue to reach the JavaScript thread. */
export const RUN_DURATION_MS = 10_750;

/** React runs effects only between steps, so the step divides `COUNTDOWN_TICK_MS`. */
const TIME_STEP_MS = 250;
/** Each frame draws the whole scene, so a low rate keeps the tests fast. */
const DEFAULT_FRAME_DURATION_MS = 125;

function installFakeFrameClock(frameDurationMs = DEFAULT_FRAME_DURATION_MS): void {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) =>
    Number(setTimeout(() => callback(performance.now()), frameDurationMs));
}

/** Call it after each test that rendered the Arena. */
export async function uninstallFakeFrameClock(): Promise<void> {
  await cleanupAsync();
  // Reanimated unregisters a frame callback from a timer, and never restarts its loop otherwise.
  await act(() => jest.runOnlyPendingTimersAsync());
  jest.useRealTimers();
}

export async function advanceTime(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, durationMs - elapsedMs)));
  }
}

type ArenaOptions = {
  parts?: readonly PartPlacement[];
  arenaId?: ArenaId;
  shouldStart?: boolean;
  readingMode?: ReadingMode;
  languageTag?: string;
  frameDurationMs?: number;
};

/** Opens the Test Arena of one saved robot, on a fake frame clock. */
export async function renderArena({
  parts = SAMPLE_BUILDS.walker,
  readingMode = 'text',
  languageTag = 'en-GB',
  frameDurationMs,
  ...routeParams
}: ArenaOptions = {}) {
  installFakeFrameClock(frameDurationMs);
  const profile = createTestProfile({ readingMode });
  const robot = createTestRobot({ profileId: profile.id, parts });
  const app = await renderApp({
    services: createFakeServices({ languageTags: [languageTag] }),
    profiles: [profile],
    robots: [robot],
    route: { name: 'Arena', params: { robotId: robot.id, ...routeParams } },
  });
  const getLastTest = () => app.stores.recordStore.getState().profiles[0]?.robots[0]?.lastTest;
  return { ...app, robot, getLastTest };
}

/** Opens the Test Arena and plays a run for `runDurationMs`, by default to its result. */
export async function renderArenaRun(options: ArenaOptions = {}, runDurationMs = RUN_DURATION_MS) {
  const arena = await renderArena({ ...options, shouldStart: true });
  await advanceTime(COUNTDOWN_DURATION_MS + runDurationMs);
  return arena;
}
