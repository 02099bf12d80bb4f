import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getItem } from '@/domain/arrays';

export function listGateCardLabels(): string[] {
  return within(screen.getByTestId('gate-cards'))
    .getAllByRole('button')
    .map((card) => String(card.props.accessibilityLabel));
}

/** Reads the instruction, in any language, and returns the card that it names or another one. */
export function findGateCardLabel(isCorrect: boolean): string {
  const instruction = String(screen.getByTestId('gate-instruction').props.children);
  const labels = listGateCardLabels().filter(
    (label) => `${instruction} `.includes(` ${label} `) === isCorrect,
  );
  return getItem(labels, 0);
}

/** Answers with a screen reader's activate action, which needs no timers. */
export async function answerGateStep(isCorrect: boolean): Promise<void> {
  await screen.findByTestId('gate-instruction');
  await fireEventAsync(screen.getByLabelText(findGateCardLabel(isCorrect)), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
}

/** Answers both steps of the open gate correctly. */
export async function passParentGate(): Promise<void> {
  await answerGateStep(true);
  await answerGateStep(true);
}

export async function failParentGate(failureCount = 1): Promise<void> {
  for (let failureIndex = 0; failureIndex < failureCount; failureIndex += 1) {
    await answerGateStep(false);
    await answerGateStep(false);
  }
}

/** `fireGestureHandler` always completes a gesture, so it cannot leave a finger down. */
async function emitGestureState(cardLabel: string, oldState: State, state: State) {
  const { handlerTag } = getByGestureTestId(cardLabel);
  await act(async () => {
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state });
  });
}

export function touchCard(cardLabel: string): Promise<void> {
  return emitGestureState(cardLabel, State.UNDETERMINED, State.BEGAN);
}

export function releaseCard(cardLabel: string): Promise<void> {
  return emitGestureState(cardLabel, State.BEGAN, State.FAILED);
}
