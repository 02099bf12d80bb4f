import { act, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SHOWROOM_PALETTES } from '@/rendering/showroom/showroomPalettes';

import { emitAppStateChange } from '../../support/emitAppStateChange';
import { advanceTime, uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { createTestResult } from '../../support/recordFactories';
import { readScenePixels } from '../../support/sceneCanvas';
import { getScrollText, renderShowroom } from '../../support/showroom';
import { pressAndroidBackButton, pressButton, queryButton } from '../../support/userActions';

afterEach(uninstallFakeFrameClock);

function getNightSwitch() {
  return screen.getByRole('switch', { name: 'Night' });
}

function readWallColor(): string {
  return `#${readScenePixels('ShowroomScreen').toString('hex', 0, 3).toUpperCase()}`;
}

describe('a pedestal', () => {
  test('opens the Detail screen of its robot', async () => {
    await renderShowroom();

    await pressButton('Robot 2, pedestal 2');

    expect(queryButton('Rename Robot 2')).toBeOnTheScreen();
  });

  test('announces the earned badges', async () => {
    const lastTest = createTestResult({ walked: true, hopped: true });

    await renderShowroom({ robotFields: { lastTest } });

    expect(queryButton('Robot 1, pedestal 1')).toHaveProp('accessibilityHint', 'Walked, Hopped');
  });

  test('opens the Builder when it is the next free one', async () => {
    await renderShowroom({ robotCount: 1 });

    await pressButton('Build a robot for pedestal 2');

    expect(screen.getByTestId('BuilderScreen')).toBeOnTheScreen();
  });
});

test.each(['Mia', 'Robot 1'])('shows the name "%s" in icons mode', async (name) => {
  await renderShowroom({ readingMode: 'icons' });

  const showroom = within(screen.getByTestId('ShowroomScreen'));
  expect(showroom.getByText(name, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('hides labels in icons mode', async () => {
  await renderShowroom({ readingMode: 'icons' });

  expect(screen.queryByText('New robot')).toBeNull();
});

describe('an empty Showroom', () => {
  test('points an arrow at New robot', async () => {
    await renderShowroom({ robotCount: 0 });

    expect(screen.getByRole('img', { name: /^No robots yet/ })).toBeOnTheScreen();
  });

  test('speaks a prompt in icons mode', async () => {
    const { services } = await renderShowroom({ robotCount: 0, readingMode: 'icons' });

    expect(services.speech.getActiveText()).toMatch(/^No robots yet/);
  });
});

describe('the limit of 60 robots', () => {
  test('leaves New robot available at 59', async () => {
    await renderShowroom({ robotCount: 59 });

    expect(queryButton('New robot')).toBeOnTheScreen();
  });

  test('replaces New robot with an explanation of how to make room', async () => {
    await renderShowroom({ robotCount: 60 });

    await pressButton('Showroom full');

    expect(screen.getByText('To make room, tap a robot, then tap the bin.')).toBeOnTheScreen();
    expect(screen.queryByTestId('BuilderScreen')).toBeNull();
  });

  test('is spoken in icons mode', async () => {
    const { services } = await renderShowroom({ robotCount: 60, readingMode: 'icons' });

    await pressButton('Showroom full');

    expect(services.speech.getActiveText()).toMatch(/^Your showroom is full/);
  });
});

describe('the lighting', () => {
  test('turns to night at 19:00 while the screen is open', async () => {
    await renderShowroom({ time: '18:59:59' });
    expect(readWallColor()).toBe(SHOWROOM_PALETTES.day.wall);

    await advanceTime(2000);

    expect(readWallColor()).toBe(SHOWROOM_PALETTES.night.wall);
  });

  test('follows the clock after a return from the background', async () => {
    await renderShowroom({ time: '21:00' });

    jest.setSystemTime(new Date('2026-06-02T08:00'));
    await emitAppStateChange('active');

    expect(getNightSwitch()).not.toBeChecked();
  });

  test('fades through intermediate colors after the switch', async () => {
    await renderShowroom();

    await pressButton('Night', 'switch');
    await advanceTime(250);

    const { day, night } = SHOWROOM_PALETTES;
    expect([day.wall, night.wall]).not.toContain(readWallColor());
  });

  test('keeps the switch position when the clock reaches 19:00', async () => {
    await renderShowroom({ time: '18:59:59' });
    await pressButton('Night', 'switch');
    await pressButton('Night', 'switch');

    await advanceTime(2000);

    expect(getNightSwitch()).not.toBeChecked();
  });

  test('follows the clock again after a restart', async () => {
    const { restartApp } = await renderShowroom();
    await pressButton('Night', 'switch');

    await restartApp({ route: { name: 'Showroom', params: {} } });

    expect(getNightSwitch()).not.toBeChecked();
  });
});

describe('the profile drawer', () => {
  test('opens another profile at its first pedestal', async () => {
    await renderShowroom({ focusSlot: 2 });
    await pressButton('Switch profile');

    await pressButton('Theo');

    expect(getScrollText()).toBe('Pedestal 1 of 2');
  });

  test('leads to the Profile Picker', async () => {
    await renderShowroom();
    await pressButton('Switch profile');

    await pressButton('Start screen');

    expect(screen.getByTestId('ProfilePickerScreen')).toBeVisible();
  });
});

test('returns to the Profile Picker when the active profile is deleted', async () => {
  const { stores, profile } = await renderShowroom();

  await act(async () => stores.profiles.deleteProfile(profile.id));

  expect(screen.getByTestId('ProfilePickerScreen')).toBeVisible();
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    test('returns to the Profile Picker', async () => {
      await renderShowroom();

      await pressAndroidBackButton();

      expect(screen.getByTestId('ProfilePickerScreen')).toBeVisible();
    });

    test('closes an open drawer first', async () => {
      await renderShowroom();
      await pressButton('Switch profile');

      await pressAndroidBackButton();

      expect(queryButton('New robot')).toBeOnTheScreen();
    });
  });
}
