import { screen } from '@testing-library/react-native';

import { UNDO_DURATION_MS } from '@/domain/robotRules';

import { advanceTime, uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { deleteRobot, renderRobotDetail, renderShowroom } from '../../support/showroom';
import { pressButton, queryButton } from '../../support/userActions';

const SHOWROOM_ROUTE = { name: 'Showroom', params: {} } as const;

afterEach(uninstallFakeFrameClock);

test('keeps the robot when the confirmation is declined', async () => {
  const { listRobots } = await renderRobotDetail({ robotCount: 1 });
  await pressButton('Delete robot');

  await pressButton('Keep');

  expect(listRobots()).toMatchObject([{ deleted: false }]);
});

test('speaks the question and the undo prompt without the name', async () => {
  const { services } = await renderShowroom({ readingMode: 'icons' });

  await deleteRobot('Robot 1');

  expect(services.speech.spokenTexts).toEqual([
    'Put this robot in the bin? Press the green heart to keep it.',
    'Want your robot back? Press the green arrow.',
  ]);
});

test('restores a robot from its empty pedestal', async () => {
  await renderShowroom();
  await deleteRobot('Robot 1');

  await pressButton('Bring back Robot 1');

  expect(queryButton('Robot 1, pedestal 1')).toBeOnTheScreen();
  expect(queryButton('Undo')).toBeNull();
});

test('frees the pedestal and hides the toast after 10 s', async () => {
  await renderShowroom();
  await deleteRobot('Robot 1');

  await advanceTime(UNDO_DURATION_MS);

  expect(queryButton('Build a robot for pedestal 1')).toBeOnTheScreen();
  expect(queryButton('Undo')).toBeNull();
});

test('counts a deleted robot towards the limit until its 10 s end', async () => {
  await renderShowroom({ robotCount: 60 });
  await deleteRobot('Robot 1');
  expect(queryButton('Showroom full')).toBeOnTheScreen();

  await advanceTime(UNDO_DURATION_MS);

  expect(queryButton('New robot')).toBeOnTheScreen();
});

describe('the full dialog during an undo period', () => {
  async function deleteAndOpenDialog(robotCount: number) {
    await renderShowroom({ robotCount });
    await deleteRobot('Robot 1');
    await pressButton('Showroom full');
  }

  test('asks to wait for the slot that is being freed', async () => {
    await deleteAndOpenDialog(60);

    expect(screen.getByRole('alert', { name: /^Nearly ready/ })).toBeOnTheScreen();
  });

  test('closes when the slot is free', async () => {
    await deleteAndOpenDialog(60);

    await advanceTime(UNDO_DURATION_MS);

    expect(queryButton('OK')).toBeNull();
  });

  test('asks for another deletion when the profile had 61 robots', async () => {
    await deleteAndOpenDialog(61);

    expect(screen.getByRole('alert', { name: /To make room/ })).toBeOnTheScreen();
  });
});

test('keeps the toast on another screen', async () => {
  await renderShowroom();
  await deleteRobot('Robot 1');

  await pressButton('Robot 2, pedestal 2');

  expect(screen.getByText('Robot 1 deleted')).toBeOnTheScreen();
});

describe('two deletions in a row', () => {
  test('can both be undone from the toast', async () => {
    const { listRobots } = await renderShowroom({ robotCount: 2 });
    await deleteRobot('Robot 1');
    await deleteRobot('Robot 2');

    await pressButton('Undo');
    await pressButton('Undo');

    expect(listRobots()).toMatchObject([{ deleted: false }, { deleted: false }]);
  });

  test('have separate deadlines', async () => {
    await renderShowroom();
    await deleteRobot('Robot 1');
    await advanceTime(4000);
    await deleteRobot('Robot 2');

    await advanceTime(6000);

    expect(queryButton('Bring back Robot 1')).toBeNull();
    expect(queryButton('Bring back Robot 2')).toBeOnTheScreen();
  });
});

describe('a restart during the undo period', () => {
  test('offers the undo again', async () => {
    const { restartApp } = await renderShowroom();
    await deleteRobot('Robot 1');
    await restartApp({ route: SHOWROOM_ROUTE });

    await pressButton('Undo');

    expect(queryButton('Robot 1, pedestal 1')).toBeOnTheScreen();
  });

  test('does not extend the period', async () => {
    const { restartApp } = await renderShowroom();
    await deleteRobot('Robot 1');
    await advanceTime(4000);
    await restartApp({ route: SHOWROOM_ROUTE });

    await advanceTime(6000);

    expect(queryButton('Build a robot for pedestal 1')).toBeOnTheScreen();
  });
});
