import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import Play from 'lucide-react-native/icons/play';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PrimaryButton } from '@/design-system';
import { AppStack } from '@/navigation/AppStack';
import { FORMAT_VERSION } from '@/state/persistence/rowFormat';
import { getProfileKey } from '@/state/persistence/storageKeys';

import { createFakeServices } from '../fakes/createFakeServices';
import { createTestProfile } from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('@/navigation/AppStack', () => ({ AppStack: jest.fn() }));

const INITIAL_SCREEN_LABEL = 'Initial screen';

const Stack = createNativeStackNavigator();

function InitialScreen() {
  return <PrimaryButton icon={Play} label={INITIAL_SCREEN_LABEL} onPress={jest.fn()} />;
}

function ThrowingScreen(): never {
  throw new Error('Render failure');
}

function TestStack() {
  return (
    <Stack.Navigator>
      <Stack.Screen name="ProfilePicker" component={InitialScreen} />
      <Stack.Screen name="ParentArea" component={ThrowingScreen} />
    </Stack.Navigator>
  );
}

function queryInitialScreen() {
  return screen.queryByRole('button', { name: INITIAL_SCREEN_LABEL });
}

beforeEach(() => {
  jest.mocked(hideSplashScreen).mockClear();
  jest.mocked(AppStack).mockImplementation(TestStack);
});

describe('providers', () => {
  test('mount the screens inside a gesture root', async () => {
    await renderApp();

    const gestureRoot = screen.UNSAFE_getByType(GestureHandlerRootView);

    expect(gestureRoot.findAllByType(PrimaryButton)).toHaveLength(1);
  });

  test.each([
    { readingMode: 'text', labelCount: 1 },
    { readingMode: 'icons', labelCount: 0 },
  ] as const)(
    'display $labelCount labels in $readingMode mode',
    async ({ readingMode, labelCount }) => {
      const profile = createTestProfile({ readingMode });

      await renderApp({ profiles: [profile], activeProfile: profile });

      expect(screen.queryAllByText(INITIAL_SCREEN_LABEL)).toHaveLength(labelCount);
    },
  );

  test('send press feedback to the services', async () => {
    const { services } = await renderApp();

    await act(async () => fireGestureHandler(getByGestureTestId(INITIAL_SCREEN_LABEL)));

    expect(services.audioPlayback.state.playedEffectIds).toEqual(['press']);
    expect(services.haptics.playedPatterns).toEqual(['press']);
  });
});

describe('startup', () => {
  async function renderWithPausedStorage() {
    const services = createFakeServices();
    const resumeStorage = services.storage.pause();
    await renderApp({ services });
    return { resumeStorage };
  }

  function renderWithReadError(languageTags = ['en']) {
    const services = createFakeServices({ languageTags });
    services.storage.setReadError(new Error('I/O error'));
    return renderApp({ services });
  }

  test('keeps the splash screen and mounts no screen during hydration', async () => {
    await renderWithPausedStorage();

    expect(hideSplashScreen).not.toHaveBeenCalled();
    expect(queryInitialScreen()).toBeNull();
  });

  test('replaces the splash screen with the initial screen after hydration', async () => {
    const { resumeStorage } = await renderWithPausedStorage();

    await act(async () => resumeStorage());

    expect(hideSplashScreen).toHaveBeenCalled();
    expect(queryInitialScreen()).toBeOnTheScreen();
  });

  test('replaces the splash screen with an explanation after a failed read', async () => {
    await renderWithReadError();

    expect(hideSplashScreen).toHaveBeenCalled();
    expect(screen.getByText(/couldn't read your robots/)).toBeOnTheScreen();
  });

  test('opens the initial screen when a retry succeeds', async () => {
    const { services } = await renderWithReadError();
    services.storage.setReadError(null);

    await pressButton('Try again');

    expect(queryInitialScreen()).toBeOnTheScreen();
  });

  test('asks for an update when a newer version wrote the data', async () => {
    const services = createFakeServices();
    const newerRow = JSON.stringify({ version: FORMAT_VERSION + 1 });
    services.storage.rows.set(getProfileKey(createTestProfile().id), newerRow);

    await renderApp({ services });

    expect(screen.getByRole('heading', { name: 'Boltlings needs an update' })).toBeOnTheScreen();
  });

  test("uses the device's language", async () => {
    await renderWithReadError(['es-MX']);

    expect(screen.getByRole('button', { name: 'Reintentar' })).toBeOnTheScreen();
  });
});

describe('a screen that throws', () => {
  let consoleErrorSpy: jest.SpyInstance;

  beforeEach(async () => {
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
    await renderApp({ route: { name: 'ParentArea' } });
  });

  afterEach(() => consoleErrorSpy.mockRestore());

  test('is replaced by the crash screen', () => {
    expect(screen.getByRole('heading', { name: 'Oops, a bolt came loose!' })).toBeOnTheScreen();
  });

  test('leaves a way back to the initial screen', async () => {
    await pressButton('Back to the start');

    expect(queryInitialScreen()).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  async function renderWithFailedSave() {
    const profile = createTestProfile({ readingMode: 'icons' });
    const app = await renderApp({ profiles: [profile], activeProfile: profile });
    app.services.storage.setWriteError(new Error('Disk full'));
    await act(async () => app.stores.profiles.editProfile(profile.id, { nickname: 'Ada' }));
    return app;
  }

  test('is reported in words even in icons mode', async () => {
    await renderWithFailedSave();

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  test('is spoken in icons mode', async () => {
    const { services } = await renderWithFailedSave();

    expect(services.speech.spokenTexts).toEqual([expect.stringContaining("couldn't save")]);
  });

  test('stays reported when the retry fails', async () => {
    await renderWithFailedSave();

    await pressButton('Try saving again');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  test('is no longer reported after a successful retry', async () => {
    const { services } = await renderWithFailedSave();
    services.storage.setWriteError(null);

    await pressButton('Try saving again');

    expect(screen.queryByText("Couldn't save")).toBeNull();
  });

  test('survives a restart after a successful retry', async () => {
    const { services, restartApp } = await renderWithFailedSave();
    services.storage.setWriteError(null);
    await pressButton('Try saving again');

    const { stores } = await restartApp();

    expect(stores.recordStore.getState().profiles[0]?.profile.nickname).toBe('Ada');
  });
});
