// This import must be first, to observe the worklets that the others create.
import {
  createdWorkletNames,
  listDeclaredWorkletNames,
  MODULE_PATHS,
  takeCreatedWorklets,
} from './workletRegistry';

import { renderArenaRun } from '../support/arena';
import { advanceTime, uninstallFakeFrameClock } from '../support/fakeFrameClock';
import { findWorkletViolations } from '../support/findWorkletViolations';
import { stubSlowSearch } from '../support/stubSlowSearch';
import { renderTvApp, renderTvShowroom } from '../support/tv';
import { pressButton } from '../support/userActions';
import { renderScreenState, SCREEN_STATES } from './screenStates';

jest.mock('@/simulation/diagnosis/searchHint', () => ({
  searchHint: jest.fn(jest.requireActual('@/simulation/diagnosis/searchHint').searchHint),
}));

test('module-level worklets capture only worklets and plain data', () => {
  MODULE_PATHS.forEach((modulePath) => jest.requireActual(modulePath));

  expect(findWorkletViolations(takeCreatedWorklets())).toEqual([]);
});

describe('inline worklets capture only worklets and plain data', () => {
  afterEach(uninstallFakeFrameClock);

  test.each(SCREEN_STATES)('in $title', async (state) => {
    await renderScreenState(state, 'icons');

    expect(findWorkletViolations(takeCreatedWorklets())).toEqual([]);
  });

  test('in the hint search', async () => {
    stubSlowSearch();
    await renderArenaRun();

    await pressButton('Give me a hint');

    expect(findWorkletViolations(takeCreatedWorklets())).toEqual([]);
  });

  test('in the TV sign-in', async () => {
    await renderTvApp({ isSignedIn: false });

    expect(findWorkletViolations(takeCreatedWorklets())).toEqual([]);
  });

  test('in the TV showroom during a dance', async () => {
    await renderTvShowroom();

    await pressButton(/^Robot 1/);
    await advanceTime(500);

    expect(findWorkletViolations(takeCreatedWorklets())).toEqual([]);
  });
});

// When this fails, add a state that creates the named worklet to SCREEN_STATES.
test('the preceding tests have created every worklet in src/ and tv/', () => {
  expect([...createdWorkletNames].sort()).toEqual([...new Set(listDeclaredWorkletNames())].sort());
});
