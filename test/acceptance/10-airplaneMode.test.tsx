import { act, screen } from '@testing-library/react-native';

import { tapTile } from '../features/builder/renderBuilder';
import { COUNTDOWN_DURATION_MS, RUN_DURATION_MS } from '../support/arena';
import { renderWithCloud } from '../support/cloud';
import { advanceTime, uninstallFakeFrameClock } from '../support/fakeFrameClock';
import { createTestProfile } from '../support/recordFactories';
import { pressButton } from '../support/userActions';

afterEach(uninstallFakeFrameClock);

/** Ends on Robot Detail. */
async function buildRobotOffline() {
  const { services } = await renderWithCloud({
    isSignedIn: true,
    profiles: [createTestProfile()],
    route: { name: 'Showroom', params: {} },
  });
  await act(async () => services.networkMonitor.setConnected(false));
  services.cloudApi.setFault('network');
  services.cloudApi.requests.length = 0;
  await pressButton('New robot');
  await tapTile('Bodies', 'Boiler');
  await tapTile('Legs', 'Plodders');
  await pressButton('Save');
  return services;
}

describe('check 10: in airplane mode', () => {
  test('a robot is built, tested and danced without a request', async () => {
    const { audioPlayback, cloudApi } = await buildRobotOffline();

    await pressButton('Test');
    await pressButton('Go!');
    await advanceTime(COUNTDOWN_DURATION_MS + RUN_DURATION_MS);
    expect(screen.getByRole('img', { name: 'Walked' })).toBeOnTheScreen();
    await pressButton('Back');
    await pressButton('Dance');

    expect(screen.getByRole('button', { name: /is dancing$/ })).toBeOnTheScreen();
    expect(audioPlayback.state.activeMusicId).not.toBeNull();
    expect(cloudApi.requests).toEqual([]);
  });

  test('the cloud icon shows pending during play', async () => {
    await buildRobotOffline();

    await pressButton('Dance');

    expect(screen.getByRole('img', { name: 'Cloud copy: pending' })).toBeOnTheScreen();
  });
});
