import { screen, within } from '@testing-library/react-native';

import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { createPlacements } from '@/domain/slots';
import { truncateDistanceM } from '@/domain/truncateDistanceM';
import { BuilderScreen } from '@/features/builder/screens/BuilderScreen';
import { searchHint, type Hint } from '@/simulation/diagnosis/searchHint';
import { runArenaTest } from '@/simulation/runArenaTest';

import { COUNTDOWN_DURATION_MS, renderArenaRun, RUN_DURATION_MS } from '../../support/arena';
import { emitAppStateChange } from '../../support/emitAppStateChange';
import { advanceTime, uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { createTestResult } from '../../support/recordFactories';
import { stubSlowSearch } from '../../support/stubSlowSearch';
import { pressButton, setWindowSize } from '../../support/userActions';

jest.mock('@/simulation/diagnosis/searchHint', () => ({
  searchHint: jest.fn(jest.requireActual('@/simulation/diagnosis/searchHint').searchHint),
}));

const { flyer, runner, topHeavy } = SAMPLE_BUILDS;

function stubSearchResult(hint: Hint | null): void {
  jest.mocked(searchHint).mockImplementationOnce(function* () {
    return hint;
  });
}

afterEach(uninstallFakeFrameClock);

describe('the explanation', () => {
  test('names the responsible part and the cause', async () => {
    await renderArenaRun({ parts: topHeavy });

    expect(
      screen.getByRole('button', { name: 'Anvil: This part is heavy up high!' }),
    ).toBeOnTheScreen();
  });

  test('is spoken instead of written in icons mode', async () => {
    const { services } = await renderArenaRun({
      arenaId: 'sky',
      readingMode: 'icons',
      languageTag: 'es-ES',
    });

    expect(services.speech.getActiveText()).toContain('Necesita una pieza para volar.');
    expect(screen.queryByText('Necesita una pieza para volar.')).toBeNull();
  });

  test('is absent after a run that reached the flag', async () => {
    await renderArenaRun({ parts: flyer });

    expect(screen.queryByRole('button', { name: 'Give me a hint' })).toBeNull();
  });

  test('alternates with the scene picker on a phone', async () => {
    await renderArenaRun();
    expect(screen.queryByRole('radio', { name: 'Gap' })).toBeNull();

    await pressButton('Where to test');

    expect(screen.getByRole('radio', { name: 'Gap' })).toBeOnTheScreen();
    expect(screen.queryByText('It needs more speed.')).toBeNull();
  });

  test('appears together with the scene picker on a tablet', async () => {
    setWindowSize({ width: 820, height: 1180 });

    await renderArenaRun();

    expect(screen.getByRole('radio', { name: 'Gap' })).toBeOnTheScreen();
    expect(screen.getByText('It needs more speed.')).toBeOnTheScreen();
  });

  test('is replaced by the hint when it is tapped', async () => {
    await renderArenaRun({ parts: topHeavy });

    await pressButton(/^Anvil:/);

    expect(screen.getByText('Try this swap!')).toBeOnTheScreen();
  });
});

describe('the search', () => {
  test.each([
    { cause: 'the screen is left', interruptRun: () => pressButton('Back') },
    { cause: 'another arena is selected', interruptRun: () => pressButton('Ramp', 'radio') },
    {
      cause: 'the app enters the background',
      interruptRun: () => emitAppStateChange('background'),
    },
  ])('advances during the run until $cause', async ({ interruptRun }) => {
    const search = stubSlowSearch();
    await renderArenaRun({}, 250);
    const { stepCount } = search;
    expect(stepCount).toBeGreaterThan(1);

    await interruptRun();
    await advanceTime(250);

    expect(search.stepCount).toBe(stepCount);
  });

  test('shows that it is unfinished, and then its result without another tap', async () => {
    const search = stubSlowSearch();
    await renderArenaRun();
    await pressButton('Give me a hint');
    expect(screen.getByText('Let me think…')).toBeOnTheScreen();

    search.isFinished = true;
    await advanceTime(250);

    expect(screen.getByText('Tricky! Try two new parts.')).toBeOnTheScreen();
  });
});

describe('a hint', () => {
  test('is not passed to the Builder unless the child asked for it', async () => {
    await renderArenaRun({ parts: topHeavy });

    await pressButton('Swap part');

    expect(
      screen.UNSAFE_getByType(BuilderScreen).props.route.params.hintedPlacement,
    ).toBeUndefined();
  });

  test('opens the Builder at its part when it is tapped', async () => {
    await renderArenaRun({ parts: topHeavy });
    await pressButton('Give me a hint');

    await pressButton(/^Try this swap!/);

    expect(screen.getByRole('button', { name: /, hint$/ })).toBeOnTheScreen();
  });

  test('is spoken with its predicted result in icons mode', async () => {
    const { services } = await renderArenaRun({ readingMode: 'icons' });

    await pressButton('Give me a hint');

    expect(services.speech.getActiveText()).toMatch(/^Try .+ Then your robot reaches the flag!$/);
  });

  test('describes a flip as a flip', async () => {
    const change = { partId: 'legs-piston', slot: 'legs', flipped: false } as const;
    stubSearchResult({
      change,
      outcome: createTestResult({ distanceM: 3.19 }),
      hasReachedFinish: false,
    });
    await renderArenaRun({
      parts: [...createPlacements({ torso: 'torso-egg' }), { ...change, flipped: true }],
    });

    await pressButton('Give me a hint');

    const expectedName = 'Try flipping this! Plodders. Then your robot goes 3.1 metres.';
    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });
});

describe('following a hint through the Builder', () => {
  async function applyHintAndRetest() {
    await pressButton('Swap part');
    await pressButton(/, hint$/);
    await pressButton('Save');
    await pressButton('Test');
    await advanceTime(COUNTDOWN_DURATION_MS + RUN_DURATION_MS);
  }

  test('gives the predicted result', async () => {
    const { getLastTest } = await renderArenaRun({ parts: runner, arenaId: 'gap' });
    await pressButton('Give me a hint');
    const hintBubble = screen.getByRole('button', { name: /Then your robot reaches the flag!$/ });
    const predictedDistance: string = within(hintBubble).getByText(/ m$/).props.children;

    await applyHintAndRetest();

    expect(screen.getByText('You made it!')).toBeOnTheScreen();
    expect(screen.getByText(predictedDistance)).toBeOnTheScreen();
    expect(getLastTest()).toMatchObject({ arenaId: 'gap', tipped: false });
  });

  test('compares the result with the previous robot', async () => {
    const previousDistanceM = truncateDistanceM(runArenaTest(runner, 'gap').outcome.distanceM);
    await renderArenaRun({ parts: runner, arenaId: 'gap' });
    await pressButton('Give me a hint');

    await applyHintAndRetest();

    expect(
      screen.getByLabelText(`Before the swap: ${previousDistanceM.toFixed(1)} metres`),
    ).toBeOnTheScreen();
  });
});
