import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import type { Stores } from '@/state/createStores';

import { emitAppStateChange } from '../../support/emitAppStateChange';
import { passParentGate } from '../../support/parentGate';
import { createTestProfile, createTestRobots } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

// With real timers the picker's animation would run a frame every millisecond.
jest.useFakeTimers();

const PROFILE = createTestProfile({ nickname: 'Mia', avatarColor: 0 });
const CREATE_ROUTE = { name: 'ProfileEditor', params: {} } as const;

async function openExistingProfile(robotCount = 0) {
  const robots = createTestRobots(robotCount, { profileId: PROFILE.id });
  const app = await renderApp({ profiles: [PROFILE], robots, route: { name: 'ParentArea' } });
  await pressButton(/^Mia/);
  return app;
}

function typeNickname(text: string) {
  return fireEventAsync.changeText(screen.getByLabelText('Nickname'), text);
}

function listProfiles(stores: Stores) {
  return stores.recordStore.getState().profiles.map(({ profile }) => profile);
}

describe('creating a profile', () => {
  test('stores the nickname, avatar and reading mode', async () => {
    const { stores } = await renderApp({ route: CREATE_ROUTE });

    await typeNickname('Leo');
    await pressButton('Green dinosaur', 'radio');
    await pressButton('Pictures only', 'radio');
    await pressButton('Save');

    expect(listProfiles(stores)).toMatchObject([
      { nickname: 'Leo', avatarColor: 3, readingMode: 'icons' },
    ]);
  });

  test('preselects an unused avatar', async () => {
    await renderApp({ profiles: [PROFILE], route: CREATE_ROUTE });

    expect(screen.getByRole('radio', { name: 'Orange cat' })).toBeChecked();
  });

  test('names the profile that already has the chosen avatar', async () => {
    await renderApp({ profiles: [PROFILE], route: CREATE_ROUTE });

    await pressButton('Red teapot', 'radio');

    expect(screen.getByText('Mia has this robot too.')).toBeOnTheScreen();
  });

  test('stores one profile after a double tap on Save', async () => {
    const { stores } = await renderApp({ route: CREATE_ROUTE });
    await typeNickname('Leo');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(listProfiles(stores)).toHaveLength(1);
  });
});

describe('the nickname', () => {
  test.each([
    ['composed', ' Zo\u00EB '],
    ['decomposed', ' Zoe\u0308 '],
  ])('" Zoë " is accepted in %s form', async (_form, input) => {
    const { stores } = await renderApp({ route: CREATE_ROUTE });

    await typeNickname(input);
    await pressButton('Save');

    expect(listProfiles(stores)).toMatchObject([{ nickname: 'Zo\u00EB' }]);
  });

  test.each([
    ['  ', /Type a nickname/],
    ['Maximilianus1', /too long.+12 characters/],
    ['Leo 🤖', /can't include “🤖”/],
  ])('"%s" is refused with its cause and stays in the field', async (input, expectedMessage) => {
    const { stores } = await renderApp({ route: CREATE_ROUTE });

    await typeNickname(input);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Nickname')).toHaveProp('value', input);
    expect(listProfiles(stores)).toEqual([]);
  });

  test('shows no error before anything is typed', async () => {
    await renderApp({ route: CREATE_ROUTE });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('appears on the picker after an edit is saved', async () => {
    await openExistingProfile();

    await typeNickname('Mimi');
    await pressButton('Save');

    expect(screen.getByTestId('ProfilePickerScreen')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Mi/ })).toHaveAccessibleName('Mimi');
  });
});

test('keeps updatedAt when an unchanged profile is saved', async () => {
  const { stores } = await openExistingProfile();

  await pressButton('Save');

  expect(listProfiles(stores)).toEqual([PROFILE]);
});

test('keeps a field that another device changes during the edit', async () => {
  const { stores } = await openExistingProfile();
  await typeNickname('Mimi');
  await act(async () => stores.profiles.editProfile(PROFILE.id, { readingMode: 'icons' }));

  await pressButton('Save');

  expect(listProfiles(stores)).toMatchObject([{ nickname: 'Mimi', readingMode: 'icons' }]);
});

test('returns to the picker when another device deletes the profile', async () => {
  const { stores } = await openExistingProfile();
  await typeNickname('Mimi');

  await act(async () => stores.profiles.deleteProfile(PROFILE.id));

  expect(screen.getByTestId('ProfilePickerScreen')).toBeOnTheScreen();
});

describe('going back', () => {
  test('asks nothing when nothing has changed', async () => {
    await openExistingProfile();

    await pressButton('Back');

    expect(screen.getByTestId('ParentAreaScreen')).toBeOnTheScreen();
  });

  test('keeps typed text after "Keep editing"', async () => {
    await openExistingProfile();
    await typeNickname('Mimi');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Mimi');
  });

  test('leaves the profile unchanged after "Discard"', async () => {
    const { stores } = await openExistingProfile();
    await pressButton('Pictures only', 'radio');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByTestId('ParentAreaScreen')).toBeOnTheScreen();
    expect(listProfiles(stores)).toEqual([PROFILE]);
  });
});

describe('entering the background', () => {
  test('ends the visit when no text has been typed', async () => {
    await openExistingProfile();
    await pressButton('Purple owl', 'radio');

    await emitAppStateChange('background');

    expect(screen.getByTestId('ProfilePickerScreen')).toBeOnTheScreen();
  });

  describe('with typed text', () => {
    async function leaveAppAfterTyping() {
      const app = await openExistingProfile();
      await typeNickname('Mimi');
      await emitAppStateChange('background');
      return app;
    }

    test('keeps the text', async () => {
      await leaveAppAfterTyping();

      expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Mimi');
    });

    test('closes the parent area below the editor', async () => {
      await leaveAppAfterTyping();

      await pressButton('Back');
      await pressButton('Discard');

      expect(screen.getByTestId('ProfilePickerScreen')).toBeOnTheScreen();
    });

    test.each([
      ['keeps', 'closed', () => pressButton('Close'), [PROFILE]],
      ['deletes', 'passed', passParentGate, []],
    ])('%s the profile when a new gate is %s', async (_verb, _result, answerGate, expected) => {
      const { stores } = await leaveAppAfterTyping();
      await pressButton('Delete this builder');
      await pressButton('Delete');

      await answerGate();

      expect(listProfiles(stores)).toEqual(expected);
    });
  });
});

describe('deleting a profile', () => {
  test.each([
    [0, /removes the builder and any unfinished robot/],
    [1, /their robot, recordings and stickers/],
    [3, /their 3 robots, with all recordings and stickers/],
  ])('with %d robots first says what is removed', async (robotCount, expectedMessage) => {
    await openExistingProfile(robotCount);

    await pressButton('Delete this builder');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('changes nothing after "Keep"', async () => {
    const { stores } = await openExistingProfile();

    await pressButton('Delete this builder');
    await pressButton('Keep');

    expect(listProfiles(stores)).toEqual([PROFILE]);
  });

  test('removes it and returns to the parent area, also with unsaved changes', async () => {
    const { stores } = await openExistingProfile(3);
    await typeNickname('Mimi');

    await pressButton('Delete this builder');
    await pressButton('Delete');

    expect(screen.getByTestId('ParentAreaScreen')).toBeOnTheScreen();
    expect(listProfiles(stores)).toEqual([]);
  });
});
