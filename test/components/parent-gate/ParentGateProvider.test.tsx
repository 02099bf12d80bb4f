import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useParentApproval } from '@/components/parent-gate/useParentApproval';
import { TapTarget } from '@/design-system';
import { AppStack } from '@/navigation/AppStack';

import {
  answerGateStep,
  failParentGate,
  findGateCardLabel,
  listGateCardLabels,
  passParentGate,
  releaseCard,
  touchCard,
} from '../../support/parentGate';
import { createTestProfile } from '../../support/recordFactories';
import { renderApp } from '../../support/renderApp';
import { pressAndroidBackButton, pressButton } from '../../support/userActions';

jest.mock('@/navigation/AppStack', () => ({ AppStack: jest.fn() }));

const Stack = createNativeStackNavigator();
const onResult = jest.fn();

function RequestScreen() {
  const requestParentApproval = useParentApproval();
  return (
    <TapTarget
      accessibilityLabel="Request"
      onPress={() => void requestParentApproval().then(onResult)}
    />
  );
}

async function openGate(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressButton('Request');
  return app;
}

const advanceTime = (durationMs: number) => act(async () => jest.advanceTimersByTime(durationMs));

async function holdCards(cardLabels: string[], durationMs = 2000) {
  for (const cardLabel of cardLabels) {
    await touchCard(cardLabel);
  }
  await advanceTime(durationMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  onResult.mockClear();
  jest.mocked(AppStack).mockImplementation(() => (
    <Stack.Navigator>
      <Stack.Screen name="ProfilePicker" component={RequestScreen} />
    </Stack.Navigator>
  ));
});

describe('a request', () => {
  test('needs a new pass after an approved one', async () => {
    await openGate();
    await passParentGate();

    await pressButton('Request');

    expect(screen.getByText('Step one of two')).toBeOnTheScreen();
    expect(onResult.mock.calls).toEqual([[true]]);
  });

  test('is approved only once when it is made twice', async () => {
    await renderApp();
    const { onAccessibilityTap } = screen.getByLabelText('Request').props;

    await act(async () => {
      onAccessibilityTap();
      onAccessibilityTap();
    });
    await passParentGate();

    expect(onResult.mock.calls).toEqual([[false], [true]]);
  });

  test('is declined without a failure when the gate is closed', async () => {
    const { stores } = await openGate();
    await answerGateStep(false);

    await pressButton('Close');

    expect(onResult.mock.calls).toEqual([[false]]);
    expect(stores.recordStore.getState().device.gate.failures).toBe(0);
  });

  test("is declined by Android's back button or VoiceOver's escape gesture", async () => {
    await openGate();

    await (Platform.OS === 'android'
      ? pressAndroidBackButton()
      : fireEventAsync(screen.getByText('Ask a grown-up'), 'accessibilityEscape'));

    expect(onResult.mock.calls).toEqual([[false]]);
  });
});

describe('a hold', () => {
  test('of two seconds on both named cards passes', async () => {
    await openGate();

    await holdCards([findGateCardLabel(true)]);
    await holdCards([findGateCardLabel(true)]);

    expect(onResult.mock.calls).toEqual([[true]]);
  });

  test('released early is no answer', async () => {
    await openGate();
    await holdCards([findGateCardLabel(true)], 1999);

    await releaseCard(findGateCardLabel(true));
    await advanceTime(2000);

    expect(screen.getByText('Step one of two')).toBeOnTheScreen();
  });

  test('on all twelve cards shows progress on one', async () => {
    await openGate();

    await holdCards(listGateCardLabels(), 1000);

    expect(screen.getAllByTestId('hold-progress')).toHaveLength(1);
  });

  test('on the named card does not count beside a later one', async () => {
    await openGate();

    await holdCards([findGateCardLabel(true), findGateCardLabel(false)]);
    await holdCards([findGateCardLabel(true)]);

    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  test('that continues does not answer the second step', async () => {
    await openGate();
    await holdCards(listGateCardLabels());

    await advanceTime(4000);

    expect(screen.getByText('Step two of two')).toBeOnTheScreen();
  });
});

describe('a failure', () => {
  test.each([true, false])('is not revealed after step one (correct: %s)', async (isCorrect) => {
    const { services } = await openGate();

    await answerGateStep(isCorrect);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(services.haptics.playedPatterns).toEqual(['impact']);
  });

  test.each([
    [1, "That wasn't right. Please try again."],
    [2, "That wasn't right. One more try before a short wait."],
  ])('number %d shows "%s"', async (failureCount, expectedMessage) => {
    await openGate();

    await failParentGate(failureCount);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('no longer counts after a pass', async () => {
    const { stores } = await openGate();
    await failParentGate(2);

    await passParentGate();

    expect(stores.recordStore.getState().device.gate.failures).toBe(0);
  });
});

describe('the lock', () => {
  test('replaces the cards with a countdown after three failures', async () => {
    await openGate();

    await failParentGate(3);

    expect(screen.getByRole('timer')).toHaveTextContent('30');
    expect(screen.queryByTestId('gate-cards')).toBeNull();
  });

  test('continues after a restart', async () => {
    const { restartApp } = await openGate();
    await failParentGate(3);
    await advanceTime(12_000);

    await restartApp();
    await pressButton('Request');

    expect(screen.getByRole('timer')).toHaveTextContent('18');
  });

  test('ends after 30 seconds', async () => {
    await openGate();
    await failParentGate(3);

    await advanceTime(30_000);

    expect(screen.getByText('Step one of two')).toBeOnTheScreen();
  });
});

describe('speech', () => {
  const profile = createTestProfile({ readingMode: 'icons' });

  test('asks for a grown-up in icons mode and omits the instructions', async () => {
    const { services } = await openGate({ profiles: [profile], activeProfile: profile });

    await answerGateStep(true);

    expect(services.speech.spokenTexts).toEqual(['Ask a grown-up']);
  });

  test('asks for a grown-up before a profile in icons mode has been chosen', async () => {
    const { services } = await openGate({ profiles: [profile] });

    expect(services.speech.spokenTexts).toEqual(['Ask a grown-up']);
  });

  test('of a screen reader announces the second instruction', async () => {
    await openGate();

    await answerGateStep(true);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(`Hold the ${findGateCardLabel(true)}`),
    );
  });
});
