import { screen } from '@testing-library/react-native';

import type { AppRoute } from '@/navigation/routes';

import { EMAIL, enterCode, pressAndFlush, renderWithCloud, requestCode } from '../../support/cloud';
import { uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { createTestProfile, createTestRobots } from '../../support/recordFactories';
import { pressButton } from '../../support/userActions';

const PROFILE = createTestProfile();
const PARENT_AREA = { name: 'ParentArea' } as const;
const ACCOUNT = { name: 'CloudAccount' } as const;

afterEach(uninstallFakeFrameClock);

function renderSignedIn(route: AppRoute) {
  const robots = createTestRobots(2, { profileId: PROFILE.id });
  return renderWithCloud({ isSignedIn: true, profiles: [PROFILE], robots, route });
}

test('shows the changes of another device after "Copy now"', async () => {
  const { otherDevice } = await renderSignedIn(PARENT_AREA);
  await otherDevice.putProfile(createTestProfile({ nickname: 'Theo' }));

  await pressAndFlush('Copy now');

  expect(screen.getByRole('button', { name: 'Theo, 0 robots' })).toBeOnTheScreen();
});

test.each([
  ['2026-06-01T12:00:59', 'Just now'],
  ['2026-06-01T12:01:00', '1 minute ago'],
  ['2026-06-01T12:59:00', '59 minutes ago'],
  ['2026-06-01T15:10:00', '3 hours ago'],
  ['2026-06-03T12:00:00', '1 Jun 2026'],
])('at %s describes a copy made at noon on 1 June as "%s"', async (time, expectedText) => {
  const { services, restartApp } = await renderSignedIn(PARENT_AREA);
  jest.setSystemTime(new Date('2026-06-01T12:00:00'));
  await pressAndFlush('Copy now');
  services.cloudApi.setFault('network');
  jest.setSystemTime(new Date(time));

  await restartApp({ route: PARENT_AREA });

  expect(screen.getByLabelText(`Last copied, ${expectedText}`)).toBeOnTheScreen();
});

test.each([
  ['tooManyProfiles', /Delete a builder to make room/],
  ['tooManyRobots', /Delete some robots to make room/],
] as const)('explains a copy that is refused with %s', async (reason, expectedMessage) => {
  const { services } = await renderSignedIn(PARENT_AREA);
  services.cloudApi.setFault(reason);

  await pressAndFlush('Copy now');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('resumes copying when the parent signs in again after a 401', async () => {
  const { cloud, services } = await renderSignedIn(PARENT_AREA);
  services.cloudApi.setFault('unauthorized');
  await pressAndFlush('Copy now');
  services.cloudApi.setFault(null);

  await pressButton('Sign in again');
  await requestCode();
  await enterCode(cloud.getLatestCode(EMAIL));

  expect(screen.getByRole('button', { name: 'Copy now' })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('names the address to use on the TV', async () => {
  await renderSignedIn(PARENT_AREA);

  await pressButton('Watch on TV');

  expect(screen.getByText(new RegExp(`^Use ${EMAIL}`))).toBeOnTheScreen();
});

test.each([
  ['Sign out', 'Sign out', 'deleteSession'],
  ['Delete cloud account', 'Delete', 'deleteAccount'],
])('keeps the robots after "%s"', async (label, confirmLabel, expectedRequest) => {
  const { services } = await renderSignedIn(ACCOUNT);

  await pressButton(label);
  await pressAndFlush(confirmLabel);

  expect(services.cloudApi.requests.at(-1)).toBe(expectedRequest);
  expect(screen.getByRole('button', { name: 'Set up the cloud copy' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mia, 2 robots' })).toBeOnTheScreen();
});

test('stays signed in and says why when the account cannot be deleted', async () => {
  const { services } = await renderSignedIn(ACCOUNT);
  services.cloudApi.setFault('network');

  await pressButton('Delete cloud account');
  await pressAndFlush('Delete');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't connect/);
  expect(screen.getByRole('heading', { name: 'Signed in' })).toBeOnTheScreen();
});

test('removes the recordings, says so and switches them off', async () => {
  const { otherDevice } = await renderSignedIn(ACCOUNT);
  await pressAndFlush('Include recordings', 'switch');

  await pressButton('Remove cloud recordings');
  await pressAndFlush('Remove');

  expect((await otherDevice.fetchChanges()).soundsRemovedAt).not.toBeNull();
  expect(screen.getByRole('alert')).toHaveTextContent(/Recordings were removed/);
  expect(screen.getByRole('switch', { checked: false })).toBeOnTheScreen();
});

test('says that deleting a profile affects every device', async () => {
  await renderSignedIn({ name: 'ProfileEditor', params: { profileId: PROFILE.id } });

  await pressButton('Delete this builder');

  expect(screen.getByText(/cloud copy and every device/)).toBeOnTheScreen();
});
