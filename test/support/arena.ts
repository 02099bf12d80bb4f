import type { ArenaId, ReadingMode } from '@/domain/records';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import type { PartPlacement } from '@/domain/slots';
import { COUNTDOWN_TICK_MS } from '@/features/arena/hooks/useArenaTest';

import { createFakeServices } from '../fakes/createFakeServices';
import { advanceTime, installFakeFrameClock } from './fakeFrameClock';
import { createTestProfile, createTestRobot } from './recordFactories';
import { renderApp } from './renderApp';

export const COUNTDOWN_DURATION_MS = 3 * COUNTDOWN_TICK_MS;
/** Includes a few frames for the last cue to reach the JavaScript thread. */
export const RUN_DURATION_MS = 10_750;

type ArenaOptions = {
  parts?: readonly PartPlacement[];
  arenaId?: ArenaId;
  shouldStart?: boolean;
  readingMode?: ReadingMode;
  languageTag?: string;
  frameDurationMs?: number;
  hasPreviousScreens?: boolean;
};

/** Opens the Test Arena of one saved robot, on a fake frame clock. */
export async function renderArena({
  parts = SAMPLE_BUILDS.walker,
  readingMode = 'text',
  languageTag = 'en-GB',
  frameDurationMs,
  hasPreviousScreens,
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
    hasPreviousScreens,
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
