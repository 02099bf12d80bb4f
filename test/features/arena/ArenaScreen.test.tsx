import { act, fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { truncateDistanceM } from '@/domain/truncateDistanceM';
import { COUNTDOWN_TICK_MS } from '@/features/arena/hooks/useArenaTest';
import { BuilderScreen } from '@/features/builder/screens/BuilderScreen';
import { runArenaTest } from '@/simulation/runArenaTest';

import {
  COUNTDOWN_DURATION_MS,
  renderArena,
  renderArenaRun,
  RUN_DURATION_MS,
} from '../../support/arena';
import { advanceTime, uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { pressButton, setWindowSize } from '../../support/userActions';

const { walker, flyer, topHeavy } = SAMPLE_BUILDS;

function getSelectedArena() {
  return screen.getByRole('radio', { checked: true });
}

afterEach(uninstallFakeFrameClock);

describe('before a run', () => {
  test('waits on flat ground until Go is pressed', async () => {
    await renderArena();

    await advanceTime(COUNTDOWN_DURATION_MS);

    expect(getSelectedArena()).toHaveAccessibleName('Flat ground');
    expect(screen.getByRole('button', { name: 'Go!' })).toBeOnTheScreen();
  });

  test('counts down 3, 2, 1 after Go', async () => {
    await renderArena();

    await pressButton('Go!');

    for (const expectedNumber of ['3', '2', '1']) {
      expect(screen.getByRole('timer')).toHaveTextContent(expectedNumber);
      await advanceTime(COUNTDOWN_TICK_MS);
    }
    expect(screen.queryByRole('timer')).toBeNull();
  });

  test("starts the route's arena at once with shouldStart", async () => {
    await renderArena({ arenaId: 'ramp', shouldStart: true });

    expect(getSelectedArena()).toHaveAccessibleName('Ramp');
    expect(screen.getByRole('timer')).toHaveTextContent('3');
  });
});

describe('during a run', () => {
  test('lights a badge when it is earned, and not before', async () => {
    await renderArenaRun({ parts: flyer }, 1500);
    expect(screen.queryByRole('img', { name: 'Flew' })).toBeNull();

    await advanceTime(1500);

    expect(screen.getByRole('img', { name: 'Flew' })).toBeOnTheScreen();
  });

  test('stores nothing when the screen is left', async () => {
    const { getLastTest } = await renderArenaRun({}, 9000);

    await pressButton('Back');
    await advanceTime(3000);

    expect(getLastTest()).toBeNull();
  });

  test('stores nothing when the parts of the robot are replaced', async () => {
    const { getLastTest, robot, stores } = await renderArenaRun({}, 9000);

    await act(async () => {
      stores.drafts.updateDraft(robot.id, { parts: flyer });
      stores.drafts.saveDraft(robot.id, robot.name);
    });
    await advanceTime(3000);

    expect(getLastTest()).toBeNull();
  });

  test('continues through a rotation', async () => {
    const { getLastTest } = await renderArenaRun({}, 9000);

    setWindowSize({ width: 1180, height: 820 });
    await advanceTime(2000);

    expect(getLastTest()).not.toBeNull();
  });

  test('closes when the robot is deleted', async () => {
    const { robot, stores } = await renderArenaRun({}, 1000);

    await act(async () => stores.robots.deleteRobot(robot.id));

    expect(screen.queryByTestId('ArenaScreen')).toBeNull();
  });
});

test.each(['Back', 'Swap part'])('ignores %s directly after Back', async (secondName) => {
  await renderArenaRun();
  const buttons = ['Back', secondName].map((name) => screen.getByRole('button', { name }));

  await act(async () => buttons.forEach((button) => fireEvent(button, 'accessibilityTap')));

  expect(screen.getByTestId('RobotDetailScreen')).toBeVisible();
});

describe('the scene picker', () => {
  test.each([
    { phase: 'countdown', elapsedMs: 1000 },
    { phase: 'run', elapsedMs: 5000 },
  ])('cancels the test in the $phase phase', async ({ elapsedMs }) => {
    const { getLastTest } = await renderArena({ shouldStart: true });
    await advanceTime(elapsedMs);

    await pressButton('Gap', 'radio');
    await advanceTime(COUNTDOWN_DURATION_MS + RUN_DURATION_MS - elapsedMs);

    expect(screen.getByRole('button', { name: 'Go!' })).toBeOnTheScreen();
    expect(getLastTest()).toBeNull();
  });

  test('ignores the second tap of a double tap on Retry', async () => {
    await renderArenaRun();

    await pressButton('Retry');
    await advanceTime(250);
    await pressButton('Stairs', 'radio');

    expect(getSelectedArena()).toHaveAccessibleName('Flat ground');
  });

  test('pauses a run while free play is open', async () => {
    const { getLastTest } = await renderArenaRun({}, 9000);

    await pressButton('Free play');
    await advanceTime(3000);

    expect(getLastTest()).toBeNull();
  });

  test('leads from a result to a test in another arena', async () => {
    const { getLastTest } = await renderArenaRun();

    await pressButton('Where to test');
    await pressButton('Stairs', 'radio');
    await pressButton('Go!');
    await advanceTime(COUNTDOWN_DURATION_MS + RUN_DURATION_MS);

    expect(getLastTest()).toMatchObject(runArenaTest(walker, 'stairs').outcome);
  });
});

describe('the result', () => {
  test("is stored as the robot's lastTest", async () => {
    const { getLastTest } = await renderArenaRun({ arenaId: 'ramp' });

    expect(getLastTest()).toMatchObject(runArenaTest(walker, 'ramp').outcome);
  });

  test.each([
    { languageTag: 'en-GB', separator: '.' },
    { languageTag: 'es-ES', separator: ',' },
  ])('shows the distance with one decimal in $languageTag', async ({ languageTag, separator }) => {
    const distanceM = truncateDistanceM(runArenaTest(walker, 'flat').outcome.distanceM);

    await renderArenaRun({ languageTag });

    expect(screen.getByText(`${distanceM.toFixed(1).replace('.', separator)} m`)).toBeOnTheScreen();
  });

  test.each([
    { behavior: 'celebrates a robot that reached', parts: flyer, bannerCount: 1 },
    { behavior: 'does not celebrate a robot that missed', parts: topHeavy, bannerCount: 0 },
  ])('$behavior the flag', async ({ parts, bannerCount }) => {
    await renderArenaRun({ parts, arenaId: 'gap' });

    expect(screen.queryAllByText('You made it!')).toHaveLength(bannerCount);
  });

  test('survives a rotation to the side panel', async () => {
    await renderArenaRun();

    setWindowSize({ width: 1180, height: 820 });

    expect(screen.getByRole('img', { name: 'Walked' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Swap part' })).toBeOnTheScreen();
  });

  test('is cleared by Retry', async () => {
    await renderArenaRun();

    await pressButton('Retry');
    await advanceTime(COUNTDOWN_DURATION_MS + 500);

    expect(screen.queryByRole('img', { name: 'Walked' })).toBeNull();
  });

  test('appears again after the run that Retry starts', async () => {
    await renderArenaRun();

    await pressButton('Retry');
    await advanceTime(COUNTDOWN_DURATION_MS + RUN_DURATION_MS);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('passes the arena and the responsible slot to the Builder on Swap part', async () => {
    const { robot } = await renderArena();
    await pressButton('Gap', 'radio');
    await pressButton('Go!');
    await advanceTime(COUNTDOWN_DURATION_MS + RUN_DURATION_MS);

    await pressButton('Swap part');

    expect(screen.UNSAFE_getByType(BuilderScreen).props.route.params).toEqual({
      robotId: robot.id,
      arenaId: 'gap',
      traySlot: 'legs',
    });
  });
});
