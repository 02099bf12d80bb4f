import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { COUNTDOWN_DURATION_MS, RUN_DURATION_MS } from '../support/arena';
import {
  advanceTime,
  installFakeFrameClock,
  uninstallFakeFrameClock,
} from '../support/fakeFrameClock';
import { createTestProfile } from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { activateControl, findActivationHandler, type HostElement } from '../support/screenReader';
import { emitLayoutEvents, renderScreenState, SCREEN_STATES } from './screenStates';

const HANDLER_NAMES = ['onAccessibilityAction', 'onAccessibilityTap', 'onChangeText', 'onClick'];

/** Their actions are also offered by `SocketAccessibilityTargets` and the drawer's Close button. */
const REDUNDANT_GESTURE_TEST_IDS = ['workshop', 'drawer-scrim'];

function isControl({ type, props }: HostElement): boolean {
  return typeof type === 'string' && HANDLER_NAMES.some((name) => props[name] !== undefined);
}

function listControlFaults(control: HostElement): string[] {
  const {
    accessible,
    accessibilityLabel,
    accessibilityRole,
    role = accessibilityRole,
  } = control.props;
  // The platform gives a text input its role and its activation.
  const isView = control.props.onChangeText === undefined;
  const isFaultyByDescription = {
    'has no label': !accessibilityLabel?.trim(),
    'has no role': isView && !role,
    'is not accessible': isView && !accessible,
    'cannot be activated': isView && role !== 'adjustable' && !findActivationHandler(control),
  };
  return Object.entries(isFaultyByDescription)
    .filter(([, isFaulty]) => isFaulty)
    .map(([description]) => `${role} "${accessibilityLabel}" ${description}`);
}

function listAccessibilityFaults(): string[] {
  const controls = screen.UNSAFE_root.findAll(isControl).filter(
    (control) => !isHiddenFromAccessibility(control),
  );
  const gestureFaults = screen.UNSAFE_root.findAllByType(GestureDetector)
    .filter((detector) => detector.findAll(isControl).length === 0)
    .map(({ props }) => props.gesture.config?.testId)
    .filter((testId) => !REDUNDANT_GESTURE_TEST_IDS.includes(testId))
    .map((testId) => `gesture "${testId}" contains no control`);
  const controlFaults = controls.length > 0 ? controls.flatMap(listControlFaults) : ['no control'];
  return [...controlFaults, ...gestureFaults];
}

afterEach(uninstallFakeFrameClock);

describe.each(['text', 'icons'] as const)('in %s mode', (readingMode) => {
  test.each(SCREEN_STATES)('every control of $title has a role and a label', async (state) => {
    await renderScreenState(state, readingMode);

    expect(listAccessibilityFaults()).toEqual([]);
  });
});

test('screen reader actions alone build a robot, test it and announce the result', async () => {
  installFakeFrameClock();
  await renderApp({ profiles: [createTestProfile({ nickname: 'Mia' })] });
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await activateControl('Mia');
  await activateControl('New robot');
  await emitLayoutEvents();
  await activateControl('Body: empty');
  await activateControl(/^Boiler/);
  await activateControl('Legs: empty');
  await activateControl(/^Plodders/);
  await activateControl('Save');
  await activateControl('Test');
  await activateControl('Go!');
  await advanceTime(COUNTDOWN_DURATION_MS + RUN_DURATION_MS);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('Your robot walked!'),
  );
});
