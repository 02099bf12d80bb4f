import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import type { ReadingMode, Robot } from '@/domain/records';
import { createTombstone } from '@/domain/robotRules';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { getCurrentTimestamp } from '@/domain/timestamps';
import { createStores } from '@/state/createStores';

import { TvApp } from '../../tv/app/TvApp';
import type { TvRouteParams } from '../../tv/app/tvRoutes';
import type { TvServices } from '../../tv/services/TvServices';
import { unwrapResult } from '../fakes/cloud/cloudResults';
import { createFakeAudioPlayback } from '../fakes/createFakeAudioPlayback';
import { createFakeCloud } from '../fakes/createFakeCloud';
import { createFakeFocusEngine } from '../fakes/createFakeFocusEngine';
import { createFakeStoreServices } from '../fakes/createFakeStoreServices';
import { createFakeTokenStore } from '../fakes/createFakeTokenStore';
import { advanceTime, installFakeFrameClock } from './fakeFrameClock';
import { createTestProfile, createTestRobots } from './recordFactories';
import { pressButton, setWindowSize } from './userActions';

export const TV_EMAIL = 'parent@family.test';
export const TV_WINDOW_SIZE = { width: 960, height: 540 };

export function createFakeTvServices() {
  return {
    ...createFakeStoreServices(),
    audioPlayback: createFakeAudioPlayback(),
    focusEngine: createFakeFocusEngine(),
    languageTags: ['en-GB'],
  } satisfies TvServices;
}

export async function launchTvApp(services: TvServices) {
  const stores = createStores(services, 'downloadOnly');
  const navigationRef = createNavigationContainerRef<TvRouteParams>();
  setWindowSize(TV_WINDOW_SIZE);
  await renderAsync(<TvApp services={services} stores={stores} navigationRef={navigationRef} />);
  return {
    stores,
    pressBack: () => act(async () => navigationRef.goBack()),
    /** Runs one sync cycle, as the poll does. */
    runSync: () =>
      act(async () => {
        stores.sync.requestRun();
        await stores.sync.waitUntilIdle();
      }),
  };
}

type AccountOptions = {
  isSignedIn?: boolean;
  nicknames?: string[];
  /** The first profile owns "Robot 1", "Robot 2" and so on. */
  robotCount?: number;
  robotFields?: Partial<Robot>;
  readingMode?: ReadingMode;
};

/** Fills a fake cloud account and installs a fake frame clock at noon. */
export async function seedTvAccount(options: AccountOptions = {}) {
  const { isSignedIn = true, nicknames = ['Mia', 'Theo'], readingMode = 'text' } = options;
  installFakeFrameClock(250);
  jest.setSystemTime(new Date('2026-06-01T12:00'));
  const cloud = createFakeCloud();
  const phoneApi = cloud.createApi();
  const { token } = cloud.signIn(TV_EMAIL);
  const profiles = nicknames.map((nickname) => createTestProfile({ nickname, readingMode }));
  const robotFields = { parts: SAMPLE_BUILDS.walker, ...options.robotFields };
  const robots = profiles
    .slice(0, 1)
    .flatMap(({ id }) =>
      createTestRobots(options.robotCount ?? 3, { ...robotFields, profileId: id }),
    );
  await Promise.all(profiles.map((profile) => unwrapResult(phoneApi.putProfile(token, profile))));
  await Promise.all(robots.map((robot) => unwrapResult(phoneApi.putRobot(token, robot))));
  const credentials = isSignedIn ? { ...cloud.signIn(TV_EMAIL), email: TV_EMAIL } : null;
  const services = {
    ...createFakeTvServices(),
    cloudApi: cloud.createApi(),
    tokenStore: createFakeTokenStore(credentials),
  };

  return {
    cloud,
    phoneApi,
    token,
    profiles,
    robots,
    services,
    deleteCloudRobot: (robot: Robot) =>
      unwrapResult(phoneApi.putRobot(token, createTombstone(robot, getCurrentTimestamp()))),
    getLastFocusRequest: () => services.focusEngine.requestedLabels.at(-1),
  };
}

export async function renderTvApp(options?: AccountOptions) {
  const account = await seedTvAccount(options);
  return { ...account, ...(await launchTvApp(account.services)) };
}

export async function renderTvShowroom(options?: AccountOptions) {
  const app = await renderTvApp(options);
  await pressButton('Mia');
  // Reanimated starts its mappers from a timer.
  await advanceTime(1);
  return app;
}

/** Reports that the remote has moved the focus to the control. */
export async function focusControl(name: string, role = 'button'): Promise<void> {
  await fireEventAsync(screen.getByRole(role, { name }), 'focus');
}

export async function submitTvEmail(email: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByPlaceholderText('name@example.com'), email);
  await pressButton('Send code');
}

export async function pressDigits(digits: string): Promise<void> {
  for (const digit of digits) {
    await pressButton(digit);
  }
}
