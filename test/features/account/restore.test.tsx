import { screen } from '@testing-library/react-native';

import type { CloudFault } from '../../fakes/cloud/createFakeConnection';
import { EMAIL, enterCode, pressAndFlush, renderWithCloud, requestCode } from '../../support/cloud';
import { uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { createTestProfile, createTestRobot } from '../../support/recordFactories';
import { pressButton } from '../../support/userActions';

afterEach(uninstallFakeFrameClock);

/** Signs in from Create Profile on a new device. `pullFault` applies only to the first pull. */
async function restoreDevice({
  isCloudEmpty,
  pullFault,
}: { isCloudEmpty?: boolean; pullFault?: CloudFault } = {}) {
  const app = await renderWithCloud({ route: { name: 'ProfileEditor', params: {} } });
  if (!isCloudEmpty) {
    const profile = await app.otherDevice.putProfile(createTestProfile());
    await app.otherDevice.putRobot(createTestRobot({ profileId: profile.id }));
  }
  app.services.cloudApi.setFault(pullFault ?? null, 'fetchChanges');
  await pressButton('Restore a cloud copy');
  await requestCode();
  await enterCode(app.cloud.getLatestCode(EMAIL));
  app.services.cloudApi.setFault(null);
  return app;
}

test('restores a profile with its robot', async () => {
  await restoreDevice();

  await pressButton('Start playing');
  await pressButton('Mia');

  expect(screen.getByRole('button', { name: /^Sprocket, pedestal 1/ })).toBeOnTheScreen();
});

test('names the address whose cloud copy is empty', async () => {
  await restoreDevice({ isCloudEmpty: true });

  expect(screen.getByText(new RegExp(`${EMAIL} has no builders`))).toBeOnTheScreen();
});

test('signs out to try another address', async () => {
  const { services } = await restoreDevice({ isCloudEmpty: true });

  await pressAndFlush('Use another address');

  expect(screen.getByTestId('CloudConsentScreen')).toBeOnTheScreen();
  expect(await services.tokenStore.readCredentials()).toBeNull();
});

test('reports a failed restore, not an empty cloud copy', async () => {
  await restoreDevice({ pullFault: 'timeout' });

  expect(screen.getByRole('heading', { name: "Couldn't finish restoring" })).toBeOnTheScreen();
});

test('shows a restore in progress', async () => {
  const { services } = await restoreDevice({ pullFault: 'timeout' });
  services.cloudApi.pauseResponses();

  await pressAndFlush('Try again');

  expect(screen.getByRole('heading', { name: 'Fetching your robots…' })).toBeOnTheScreen();
});

test('completes a failed restore on a retry', async () => {
  await restoreDevice({ pullFault: 'timeout' });

  await pressAndFlush('Try again');

  expect(screen.getByLabelText('Mia, 1 robot')).toBeOnTheScreen();
});

test('lets the child play with the profiles that a failed restore has fetched', async () => {
  const { services } = await restoreDevice({ pullFault: 'timeout' });
  services.storage.setWriteError(new Error('disk full'));
  await pressAndFlush('Try again');

  await pressButton('Start playing');

  expect(screen.getByRole('button', { name: 'Mia' })).toBeOnTheScreen();
});
