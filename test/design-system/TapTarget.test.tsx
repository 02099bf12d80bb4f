import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TapTarget, ThemeScope } from '@/design-system';

import { renderInDesignSystem } from '../support/renderInDesignSystem';
import { pressButton } from '../support/userActions';

const COMPLETED_TAP = [State.BEGAN, State.ACTIVE, State.END];
const ABANDONED_TAP = [State.BEGAN, State.FAILED];

type Options = Partial<ComponentProps<typeof TapTarget>> & { theme?: 'child' | 'parent' };

function renderTapTarget({ theme = 'child', ...props }: Options = {}) {
  const onPress = jest.fn();
  const { feedback } = renderInDesignSystem(
    <ThemeScope theme={theme}>
      <TapTarget accessibilityLabel="Go" onPress={onPress} {...props} />
    </ThemeScope>,
  );
  return { onPress, feedback };
}

async function emitGestureStates(states: State[]) {
  await act(async () => {
    fireGestureHandler(
      getByGestureTestId('Go'),
      states.map((state) => ({ state })),
    );
  });
}

test('calls onPress once for a completed tap', async () => {
  const { onPress } = renderTapTarget();

  await emitGestureStates(COMPLETED_TAP);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('does not call onPress for an abandoned tap', async () => {
  const { onPress } = renderTapTarget();

  await emitGestureStates(ABANDONED_TAP);

  expect(onPress).not.toHaveBeenCalled();
});

test('plays a sound and a haptic on touch-down', async () => {
  const { feedback } = renderTapTarget();

  await emitGestureStates(ABANDONED_TAP);

  expect(feedback.playSound).toHaveBeenCalledTimes(1);
  expect(feedback.triggerHaptic).toHaveBeenCalledTimes(1);
});

test.each<Options>([{ isSilent: true }, { theme: 'parent' }])(
  'plays no sound with %j',
  async (options) => {
    const { feedback } = renderTapTarget(options);

    await emitGestureStates(COMPLETED_TAP);

    expect(feedback.playSound).not.toHaveBeenCalled();
  },
);

test.each(['accessibilityAction', 'accessibilityTap'])('calls onPress for %s', (eventName) => {
  const { onPress } = renderTapTarget();

  fireEvent(screen.getByRole('button', { name: 'Go' }), eventName);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('ignores presses and screen reader activation while disabled', async () => {
  const { onPress } = renderTapTarget({ isDisabled: true });

  await pressButton('Go');
  fireEvent(screen.getByRole('button', { disabled: true }), 'accessibilityAction');

  expect(onPress).not.toHaveBeenCalled();
});
