import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MAX_ROBOTS_PER_PROFILE } from '@/domain/robotRules';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { RobotDetailScreen } from '@/features/robot-detail/screens/RobotDetailScreen';

import {
  createTestPlacement,
  createTestProfile,
  createTestRobots,
} from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { pressAndroidBackButton, pressButton } from '../../support/userActions';
import { renderBuilder, tapTile } from './renderBuilder';

const { walker } = SAMPLE_BUILDS;
const NEW_ROBOT_ROUTE = { name: 'Builder', params: {} } as const;

jest.useFakeTimers();

function listDetailParams() {
  return screen.UNSAFE_queryAllByType(RobotDetailScreen).map(({ props }) => props.route.params);
}

describe('Save', () => {
  test('opens the Detail screen of a new robot', async () => {
    const { robotId } = await renderBuilder();
    await pressButton('Surprise robot');

    await pressButton('Save');

    expect(listDetailParams()).toEqual([{ robotId }]);
  });

  test('leaves the Showroom directly below the Detail screen', async () => {
    await renderBuilder();
    await pressButton('Surprise robot');
    await pressButton('Save');

    await pressButton('Back');

    expect(screen.getByTestId('ShowroomScreen')).toBeVisible();
  });

  test('returns to the open Detail screen with the arena', async () => {
    const { robotId } = await renderBuilder({ savedParts: walker, arenaId: 'stairs' });
    await tapTile('Legs', 'Clip-clop');

    await pressButton('Save');

    expect(listDetailParams()).toEqual([{ robotId, arenaId: 'stairs' }]);
    expect(screen.queryByTestId('BuilderScreen')).toBeNull();
  });

  test('saves once on a double tap', async () => {
    const { services, listSavedRobots } = await renderBuilder();
    await pressButton('Surprise robot');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent(saveButton, 'accessibilityTap');
      fireEvent(saveButton, 'accessibilityTap');
    });

    expect(listSavedRobots()).toHaveLength(1);
    expect(services.audioPlayback.state.playedEffectIds).toEqual(['snap', 'saved']);
  });

  test('explains a full showroom and keeps the draft', async () => {
    const profile = createTestProfile();
    const robots = createTestRobots(MAX_ROBOTS_PER_PROFILE, { profileId: profile.id });
    const { stores } = await renderApp({ profiles: [profile], robots, route: NEW_ROBOT_ROUTE });
    await pressButton('Surprise robot');

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: /full/ })).toBeOnTheScreen();
    expect(stores.drafts.getDesign(stores.drafts.getNewRobotId(profile.id)).parts).not.toEqual([]);
  });
});

describe('a refused save', () => {
  test('of a lone torso highlights the head, legs and back sockets', async () => {
    await renderBuilder();
    await tapTile('Bodies', 'Boiler');

    await pressButton('Save');

    const sockets = screen.getAllByRole('button', { name: /needs a part/ });
    expect(sockets.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Head: needs a part',
      'Legs: needs a part',
      'On the back: needs a part',
    ]);
  });

  test('of a lone torso opens the legs tab, even from the colors', async () => {
    await renderBuilder();
    await tapTile('Bodies', 'Boiler');
    await pressButton('Colours');

    await pressButton('Save');

    expect(screen.getByRole('tab', { name: 'Legs' })).toBeSelected();
  });

  test('is spoken each time in icons mode', async () => {
    const { services } = await renderBuilder({ readingMode: 'icons' });

    await pressButton('Save');
    await pressButton('Save');

    expect(services.speech.spokenTexts).toEqual(['I need a body!', 'I need a body!']);
  });

  test('is explained until the next edit', async () => {
    await renderBuilder();
    await pressButton('Save');
    const callout = screen.getByText('I need a body!');

    await tapTile('Bodies', 'Boiler');

    expect(callout).not.toBeOnTheScreen();
  });
});

describe('Back', () => {
  async function renderEditedRobot(readingMode: 'text' | 'icons' = 'text') {
    const builder = await renderBuilder({ savedParts: walker, readingMode });
    await tapTile('Heads', 'Kitty');
    return builder;
  }

  test('leaves at once without changes', async () => {
    await renderBuilder({ savedParts: walker });

    await pressButton('Back');

    expect(screen.getByTestId('RobotDetailScreen')).toBeVisible();
  });

  test('speaks the question in icons mode', async () => {
    const { services } = await renderEditedRobot('icons');

    await pressButton('Back');

    expect(services.speech.getActiveText()).toMatch(/keep your changes/);
  });

  test('then Keep saves the changes', async () => {
    const { listSavedRobots } = await renderEditedRobot();

    await pressButton('Back');
    await pressButton('Keep');

    expect(listSavedRobots()[0]?.parts).toContainEqual(createTestPlacement('head', 'head-cat'));
    expect(screen.getByTestId('RobotDetailScreen')).toBeVisible();
  });

  test('then Throw away restores the saved robot', async () => {
    const { getDesign } = await renderEditedRobot();

    await pressButton('Back');
    await pressButton('Throw away');

    expect(getDesign().parts).toEqual(walker);
    expect(screen.getByTestId('RobotDetailScreen')).toBeVisible();
  });

  test('then Close continues the edit', async () => {
    await renderEditedRobot();

    await pressButton('Back');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Head: Kitty' })).toBeOnTheScreen();
  });

  test('then Keep leaves an incomplete robot as a draft', async () => {
    const { getPartIds } = await renderBuilder();
    await tapTile('Heads', 'Kitty');

    await pressButton('Back');
    await pressButton('Keep');

    expect(getPartIds()).toEqual({ head: 'head-cat' });
    expect(screen.getByTestId('ShowroomScreen')).toBeVisible();
  });

  if (Platform.OS === 'android') {
    test('from the system button opens the dialog', async () => {
      await renderEditedRobot();

      await pressAndroidBackButton();

      expect(screen.getByRole('heading', { name: 'Keep your changes?' })).toBeOnTheScreen();
    });
  }
});

test('reopens a draft after a restart', async () => {
  const { restartApp } = await renderBuilder();
  await tapTile('Bodies', 'Boiler');

  await restartApp({ route: NEW_ROBOT_ROUTE });

  expect(screen.getByRole('button', { name: 'Boiler' })).toBeSelected();
});
