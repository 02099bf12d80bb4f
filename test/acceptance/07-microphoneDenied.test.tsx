import { screen } from '@testing-library/react-native';

import { getPart } from '@/domain/partCatalog';
import { createPlacements } from '@/domain/sampleBuilds';

import { createFakeMicrophone } from '../fakes/createFakeMicrophone';
import { createFakeServices } from '../fakes/createFakeServices';
import { installFakeFrameClock, uninstallFakeFrameClock } from '../support/fakeFrameClock';
import { createTestProfile, createTestRobot } from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

beforeEach(() => installFakeFrameClock());
afterEach(uninstallFakeFrameClock);

test.each(['denied', 'blocked'] as const)(
  'with the microphone %s, the Recorder shows the denial and Dance plays the default sound',
  async (permission) => {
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
    expect(screen.getByLabelText("I can't hear you")).toBeOnTheScreen();
    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Dance');
    await pressButton('Sprocket is dancing');

    const defaultVoice = { defaultVoiceId: getPart('head-dino').voice, recordingPath: null };
    expect(services.audioPlayback.state.playedVoices).toEqual([defaultVoice, defaultVoice]);
  },
);
