import { screen } from '@testing-library/react-native';

import { getItem } from '@/domain/arrays';
import type { ArenaId, ReadingMode, Robot } from '@/domain/records';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import type { AppRoute } from '@/navigation/routes';

import { advanceTime, installFakeFrameClock } from './fakeFrameClock';
import { createTestProfile, createTestRobots, createTestSound } from './recordFactories';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

/** Long enough for a scroll to reach its slot. */
export const SCROLL_DURATION_MS = 750;

type Options = {
  /** The robots are named "Robot 1", "Robot 2" and so on. */
  robotCount?: number;
  robotFields?: Partial<Robot>;
  readingMode?: ReadingMode;
  /** A local time of day. */
  time?: string;
  frameDurationMs?: number;
};

async function renderProfile(options: Options, getRoute: (robots: Robot[]) => AppRoute) {
  const { robotCount = 3, robotFields, readingMode = 'text', time = '12:00' } = options;
  installFakeFrameClock(options.frameDurationMs);
  jest.setSystemTime(new Date(`2026-06-01T${time}`));
  const profile = createTestProfile({ readingMode });
  const fields = { profileId: profile.id, parts: SAMPLE_BUILDS.walker, ...robotFields };
  const robots = createTestRobots(robotCount, fields);
  const sounds = robots.filter((robot) => robot.soundId).map((robot) => createTestSound(robot));
  const app = await renderApp({
    profiles: [profile, createTestProfile({ nickname: 'Theo', avatarColor: 1 })],
    robots,
    sounds,
    route: getRoute(robots),
  });
  // Reanimated starts its mappers from a timer.
  await advanceTime(1);
  const listRobots = () =>
    app.stores.recordStore.getState().profiles.flatMap((data) => data.robots);
  return { ...app, profile, sounds, listRobots };
}

/** Opens Mia's Showroom on a fake frame clock. A second profile, Theo, has no robots. */
export function renderShowroom({ focusSlot, ...options }: Options & { focusSlot?: number } = {}) {
  return renderProfile(options, () => ({ name: 'Showroom', params: { focusSlot } }));
}

/** Opens Robot Detail above the Showroom that `renderShowroom` describes. */
export function renderRobotDetail(options: Options & { slot?: number; arenaId?: ArenaId } = {}) {
  return renderProfile(options, (robots) => ({
    name: 'RobotDetail',
    params: { robotId: getItem(robots, options.slot ?? 0).id, arenaId: options.arenaId },
  }));
}

/** Returns the Showroom's scroll position as a screen reader announces it. */
export function getScrollText(): string {
  return screen.getByRole('adjustable', { name: 'Showroom' }).props['aria-valuetext'];
}

/** Opens a robot from the Showroom, deletes it and returns. */
export async function deleteRobot(name: string): Promise<void> {
  await pressButton(new RegExp(`^${name}, pedestal`));
  await pressButton('Delete robot');
  await pressButton('Delete');
}
