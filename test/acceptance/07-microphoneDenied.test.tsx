import { screen } from '@testing-library/react-native';

import { getPart } from '@/domain/partCatalog';
import { createPlacements } from '@/domain/slots';
import type { MicrophonePermission } from '@/services/audio/Microphone';

import { createFakeMicrophone } from '../fakes/createFakeMicrophone';
import { createFakeServices } from '../fakes/createFakeServices';
import { installFakeFrameClock, uninstallFakeFrameClock } from '../support/fakeFrameClock';
import { createTestProfile, createTestRobot } from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

beforeEach(() => installFakeFrameClock());
afterEach(uninstallFakeFrameClock);

async function openRecorderFromDetail(permission: MicrophonePermission) {
  const profile = createTestProfile({ readingMode: 'icons' });
  const parts = createPlacements({ head: 'head-dino', torso: 'torso-egg' });
  const robot = createTestRobot({ profileId: profile.id, parts });
  const { services } = await renderApp({
    services: createFakeServices({ microphone: createFakeMicrophone({ permission }) }),
    profiles: [profile],
    robots: [robot],
    route: { name: 'RobotDetail', params: { robotId: robot.id } },
  });
  await pressButton('Edit');
  await pressButton('Record a sound');
  return services;
}

describe.each(['denied', 'blocked'] as const)('check 7: with the microphone %s', (permission) => {
  test('the Recorder shows the denial icon', async () => {
    await openRecorderFromDetail(permission);

    expect(screen.getByLabelText("I can't hear you")).toBeOnTheScreen();
  });

  test('the Dance Floor plays the default sound on opening and on a tap', async () => {
    const { audioPlayback } = await openRecorderFromDetail(permission);
    await pressButton('Back');
    await pressButton('Back');

    await pressButton('Dance');
    await pressButton('Sprocket is dancing');

    const defaultVoice = { defaultVoiceId: getPart('head-dino').voice, recordingPath: null };
    expect(audioPlayback.state.playedVoices).toEqual([defaultVoice, defaultVoice]);
  });
});
