import { screen } from '@testing-library/react-native';

import type { Robot } from '@/domain/records';
import { createTombstone, MAX_ROBOTS_PER_PROFILE } from '@/domain/robotRules';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import type { AppRoute } from '@/navigation/routes';

import { flushRequests, renderWithCloud } from '../../support/cloud';
import { emitAppStateChange } from '../../support/emitAppStateChange';
import { uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import {
  createTestProfile,
  createTestRobot,
  createTestRobots,
  createTestSound,
} from '../../support/recordFactories';
import { pressButton } from '../../support/userActions';

const LATER_TIMESTAMP = '2026-03-15T09:00:00.000Z';
const PROFILE = createTestProfile();
const ROBOT = createTestRobot({ profileId: PROFILE.id, parts: SAMPLE_BUILDS.walker });
const SHOWROOM: AppRoute = { name: 'Showroom', params: {} };
const ROBOT_PARAMS = { robotId: ROBOT.id };
const ROBOT_ROUTE_NAMES = [
  'RobotDetail',
  'Builder',
  'Recorder',
  'Arena',
  'Dance',
  'StickerMaker',
] as const;

afterEach(uninstallFakeFrameClock);

function renderSignedIn(route: AppRoute, robots: Robot[] = [ROBOT]) {
  return renderWithCloud({ isSignedIn: true, profiles: [PROFILE], robots, route });
}

async function reopenApp() {
  await emitAppStateChange('active');
  await flushRequests();
}

const getCloudIcon = () => screen.getByRole('img', { name: /^Cloud copy/ });

test.each<AppRoute>([
  SHOWROOM,
  { name: 'RobotDetail', params: ROBOT_PARAMS },
  { name: 'Dance', params: ROBOT_PARAMS },
])('$name shows that the launch has copied everything', async (route) => {
  await renderSignedIn(route);

  expect(getCloudIcon()).toHaveAccessibleName('Cloud copy: up to date');
});

test('lets the child open a robot during a run', async () => {
  const { services } = await renderSignedIn(SHOWROOM);
  services.cloudApi.pauseResponses();
  await reopenApp();

  await pressButton(/^Sprocket, pedestal/);

  expect(screen.getByTestId('RobotDetailScreen')).toBeOnTheScreen();
  expect(getCloudIcon()).toHaveAccessibleName('Cloud copy: copying');
});

test('shows a failure only in the icon', async () => {
  const { services } = await renderSignedIn(SHOWROOM);
  services.cloudApi.setFault('timeout');

  await reopenApp();

  expect(getCloudIcon()).toHaveAccessibleName("Cloud copy: couldn't copy");
  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows a 61st robot whose slot is taken on pedestal 61', async () => {
  const robots = createTestRobots(MAX_ROBOTS_PER_PROFILE, { profileId: PROFILE.id });
  const route = { name: 'Showroom', params: { focusSlot: MAX_ROBOTS_PER_PROFILE - 1 } } as const;
  const { otherDevice } = await renderSignedIn(route, robots);
  await otherDevice.putRobot({ ...ROBOT, createdAt: LATER_TIMESTAMP });

  await reopenApp();

  expect(screen.getByRole('button', { name: 'Sprocket, pedestal 61' })).toBeOnTheScreen();
});

describe.each(ROBOT_ROUTE_NAMES)('%s', (name) => {
  test('returns to the Showroom when another device deletes the robot', async () => {
    const { otherDevice } = await renderSignedIn({ name, params: ROBOT_PARAMS });
    await otherDevice.putRobot(createTombstone(ROBOT, LATER_TIMESTAMP));

    await reopenApp();

    expect(screen.getByTestId('ShowroomScreen')).toBeOnTheScreen();
  });

  test('returns to the picker when another device deletes the profile', async () => {
    const { otherDevice } = await renderSignedIn({ name, params: ROBOT_PARAMS });
    await otherDevice.deleteProfile(PROFILE.id);

    await reopenApp();

    expect(screen.getByTestId('ProfilePickerScreen')).toBeOnTheScreen();
  });
});

test('removes an expired recording at launch, also while signed out', async () => {
  const replacedSound = { ...createTestSound(ROBOT), replacedAt: '2020-01-01T00:00:00.000Z' };

  const { stores } = await renderWithCloud({
    profiles: [PROFILE],
    robots: [ROBOT],
    sounds: [replacedSound],
  });

  expect(stores.recordStore.getState().profiles[0]?.sounds).toEqual([]);
});
