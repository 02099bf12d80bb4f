import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { getItem } from '@/domain/arrays';

import { uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { renderRobotDetail } from '../../support/showroom';
import { pressButton, queryButton } from '../../support/userActions';

afterEach(uninstallFakeFrameClock);

function getNameField() {
  return screen.getByLabelText('Robot name');
}

async function typeName(text: string): Promise<void> {
  await pressButton(/^Rename/);
  await fireEventAsync.changeText(getNameField(), text);
}

test.each([
  ['composed', ' Zo\u00EB '],
  ['decomposed', ' Zoe\u0308 '],
])('saves a %s name trimmed and normalized', async (_form, text) => {
  await renderRobotDetail();
  await typeName(text);

  await pressButton('Save');

  expect(queryButton('Rename Zo\u00EB')).toBeOnTheScreen();
});

test.each([
  ['   ', /needs a name/],
  ['Captain Wobblebottoms', /up to 20 characters/],
  ['Bolt 🤖', /can't have 🤖/],
])('refuses "%s", names the cause and keeps the text', async (text, expectedMessage) => {
  await renderRobotDetail();
  await typeName(text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getNameField()).toHaveProp('value', text);
});

test('rolls a name that is neither in use nor already in the field', async () => {
  await renderRobotDetail({ robotCount: 1, robotFields: { name: 'Clanky' } });
  await typeName('Sprocket');
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0.001);

  await pressButton('Surprise name');
  randomSpy.mockRestore();

  expect(getNameField()).toHaveDisplayValue('Widget');
});

test('repeats the spoken prompt for the dice after a refusal in icons mode', async () => {
  const { services } = await renderRobotDetail({ readingMode: 'icons' });
  await typeName('🤖');

  await pressButton('Save');

  const expectedPrompt = expect.stringMatching(/^Press the yellow dice/);
  expect(services.speech.spokenTexts).toEqual([expectedPrompt, expectedPrompt]);
});

test('keeps a name from another device when the untouched field is saved', async () => {
  const { stores, listRobots } = await renderRobotDetail();
  await pressButton('Rename Robot 1');
  await act(async () => stores.robots.renameRobot(getItem(listRobots(), 0).id, 'Zippy'));

  await pressButton('Save');

  expect(queryButton('Rename Zippy')).toBeOnTheScreen();
});

describe('closing the dialog', () => {
  test('asks nothing when the name is unchanged', async () => {
    await renderRobotDetail();
    await pressButton('Rename Robot 1');

    await pressButton('Close');

    expect(queryButton('Rename Robot 1')).toBeOnTheScreen();
  });

  test.each([
    ['New name', 'Rename Zippy'],
    ['Old name', 'Rename Robot 1'],
  ])('asks about typed text and applies the answer "%s"', async (answer, expectedLabel) => {
    await renderRobotDetail();
    await typeName('Zippy');
    await pressButton('Close');

    await pressButton(answer);

    expect(queryButton(expectedLabel)).toBeOnTheScreen();
  });

  test('returns to the typed text when the question is closed', async () => {
    await renderRobotDetail();
    await typeName('Zippy');
    await pressButton('Close');

    await pressButton('Close');

    expect(getNameField()).toHaveDisplayValue('Zippy');
  });
});

describe('on a full disk', () => {
  async function renameOnFullDisk() {
    const app = await renderRobotDetail();
    app.services.storage.setWriteError(new Error('disk full'));
    await typeName('Zippy');
    await pressButton('Save');
    return app;
  }

  test('shows "Couldn\'t save" and keeps the name in memory', async () => {
    await renameOnFullDisk();

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(queryButton('Rename Zippy')).toBeOnTheScreen();
  });

  test('stores the name on retry', async () => {
    const { services, restartApp } = await renameOnFullDisk();
    services.storage.setWriteError(null);

    await pressButton('Try saving again');
    await restartApp({ route: { name: 'Showroom', params: {} } });

    expect(queryButton('Zippy, pedestal 1')).toBeOnTheScreen();
  });
});
