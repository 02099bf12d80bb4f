import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PHONE_SIZES } from '@/design-system/tokens/dimensions';

import { renderArenaRun } from '../../support/arena';
import { advanceTime } from '../../support/fakeFrameClock';
import { pressButton } from '../../support/userActions';

const THUMB_TRAVEL_WIDTH = 200;

export function getScrubber() {
  return screen.getByLabelText('Replay time');
}

/** Plays a test to its result and opens the replay. */
export async function renderReplay() {
  const arena = await renderArenaRun({ hasPreviousScreens: false });
  await pressButton('Slow replay');
  const layout = { width: THUMB_TRAVEL_WIDTH + PHONE_SIZES.control };
  await fireEventAsync(getScrubber(), 'layout', { nativeEvent: { layout } });
  await advanceTime(1);
  return arena;
}

/**
 * Puts a finger on the scrubber and holds it. A fraction is 0 at the start of the run and 1 at its
 * end.
 */
export async function startScrubbing(startFraction: number) {
  const { handlerTag } = getByGestureTestId('replay-scrubber');
  async function emitEvent(fraction: number, state: State, oldState?: State) {
    const x = PHONE_SIZES.control / 2 + fraction * THUMB_TRAVEL_WIDTH;
    await act(async () => {
      DeviceEventEmitter.emit('onGestureHandlerEvent', { handlerTag, x, state, oldState });
    });
    await advanceTime(250);
  }

  await emitEvent(startFraction, State.BEGAN, State.UNDETERMINED);
  return {
    moveTo: (fraction: number) => emitEvent(fraction, State.ACTIVE),
    release: () => emitEvent(startFraction, State.END, State.ACTIVE),
  };
}
