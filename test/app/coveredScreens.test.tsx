import { act, screen } from '@testing-library/react-native';

import { MAX_SOUND_DURATION_MS } from '@/domain/records';
import { ProfilePickerScreen } from '@/features/profiles/screens/ProfilePickerScreen';

import { advanceTime, uninstallFakeFrameClock } from '../support/fakeFrameClock';
import { renderScreenState, SCREEN_STATES } from './screenStates';

/** The longest finite animation shows the playback position of a recording. */
const ANIMATION_TIMEOUT_MS = MAX_SOUND_DURATION_MS;

const COVERABLE_STATES = SCREEN_STATES.filter(({ isAboveNavigator }) => !isAboveNavigator);

async function pushStaticScreen(): Promise<void> {
  const { navigation } = screen.UNSAFE_getByType(ProfilePickerScreen).props;
  await act(async () => navigation.push('PrivacyNotice'));
  await advanceTime(ANIMATION_TIMEOUT_MS);
}

async function countFrameRequests(): Promise<number> {
  const requestSpy = jest.spyOn(globalThis, 'requestAnimationFrame');
  await advanceTime(500);
  const requestCount = requestSpy.mock.calls.length;
  requestSpy.mockRestore();
  return requestCount;
}

afterEach(uninstallFakeFrameClock);

test('a focused scene requests frames', async () => {
  await renderScreenState({ title: 'Showroom', route: { name: 'Showroom', params: {} } }, 'icons');

  expect(await countFrameRequests()).toBeGreaterThan(0);
});

test.each(COVERABLE_STATES)('$title stops its animation and audio when covered', async (state) => {
  const { audioPlayback, speech } = (await renderScreenState(state, 'icons')).services;

  await pushStaticScreen();

  expect({
    frameRequestCount: await countFrameRequests(),
    musicId: audioPlayback.state.activeMusicId,
    isThrustActive: audioPlayback.state.isThrustActive,
    spokenText: speech.getActiveText(),
  }).toEqual({ frameRequestCount: 0, musicId: null, isThrustActive: false, spokenText: null });
});
