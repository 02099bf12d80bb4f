import { renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import type { Profile, Robot, Sound } from '@/domain/records';
import type { AppRoute } from '@/navigation/routes';
import { createStores, type Stores } from '@/state/createStores';

import { createNavigationState } from '../../dev/createNavigationState';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { recordCommit } from './commitCounter';
import { seedProfile } from './seedStorage';
import { TEST_INSETS } from './testInsets';

type LaunchOptions = {
  /** Defaults to the Profile Picker. */
  route?: AppRoute;
  /** False omits the screens that lead to `route`, which is faster, but Back then has no target. */
  hasPreviousScreens?: boolean;
  /** With a `route`, defaults to the first of `profiles`. */
  activeProfile?: Profile;
};

type RenderAppOptions = LaunchOptions & {
  services?: FakeServices;
  profiles?: Profile[];
  robots?: Robot[];
  sounds?: Sound[];
};

type RenderedApp = {
  services: FakeServices;
  stores: Stores;
  /** Unmounts the app and launches it with new stores on the same storage and files. */
  restartApp(options?: LaunchOptions): Promise<RenderedApp>;
};

/** Renders the real app on fakes. It has hydrated on return, unless storage is paused. */
export async function renderApp({
  services = createFakeServices(),
  profiles = [],
  robots = [],
  sounds = [],
  ...launchOptions
}: RenderAppOptions = {}): Promise<RenderedApp> {
  for (const profile of profiles) {
    const ownRobots = robots.filter((robot) => robot.profileId === profile.id);
    const ownSounds = sounds.filter((sound) => ownRobots.some(({ id }) => id === sound.robotId));
    seedProfile(services.storage, { profile, robots: ownRobots, sounds: ownSounds });
  }

  async function launchApp({
    route,
    hasPreviousScreens = true,
    activeProfile = route && profiles[0],
  }: LaunchOptions = {}): Promise<RenderedApp> {
    const stores = createStores(services);
    stores.session.selectProfile(activeProfile?.id ?? null);
    const navigationState =
      route && (hasPreviousScreens ? createNavigationState(route) : { routes: [route] });
    await renderAsync(
      <SafeAreaInsetsContext value={TEST_INSETS}>
        <Profiler id="app" onRender={recordCommit}>
          <App services={services} stores={stores} initialNavigationState={navigationState} />
        </Profiler>
      </SafeAreaInsetsContext>,
    );
    return { services, stores, restartApp };
  }

  async function restartApp(options?: LaunchOptions) {
    await screen.unmountAsync();
    return launchApp(options);
  }

  return launchApp(launchOptions);
}
