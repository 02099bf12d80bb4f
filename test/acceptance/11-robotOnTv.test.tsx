import { screen } from '@testing-library/react-native';

import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';
import { createStores, type Stores } from '@/state/createStores';

import { createFakeStoreServices } from '../fakes/createFakeStoreServices';
import {
  generateTestEmail,
  startTestServer,
  type TestServer,
} from '../server/support/startTestServer';
import { createFakeTvServices, launchTvApp, pressDigits, submitTvEmail } from '../support/tv';
import { pressButton } from '../support/userActions';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

async function createSignedInTablet(email: string) {
  const tablet = createStores({ ...createFakeStoreServices(), cloudApi: server.api });
  await tablet.hydrateRecords();
  tablet.sync.startTriggers();
  await tablet.account.signIn({ ...(await server.signIn(email)), email }, true);
  const profile = tablet.profiles.createProfile({
    nickname: 'Mia',
    avatarColor: 0,
    readingMode: 'text',
  });
  await tablet.sync.waitUntilIdle();
  return { tablet, profileId: profile.id };
}

/** Resolves when the run that the save triggers has ended. */
async function saveRobot({ drafts, sync }: Stores, profileId: string, name: string) {
  const robotId = drafts.getNewRobotId(profileId);
  drafts.updateDraft(robotId, { parts: SAMPLE_BUILDS.walker });
  drafts.saveDraft(robotId, name);
  await sync.waitUntilIdle();
}

async function openShowroomOnTv(email: string) {
  const tv = await launchTvApp({ ...createFakeTvServices(), cloudApi: server.api });
  await submitTvEmail(email);
  await screen.findByRole('heading', { name: 'Check your e-mail' });
  await pressDigits(server.getLatestCode(email));
  await pressButton('Mia');
  return tv;
}

test('check 11: a TV that signs in to the same account lists the saved robot', async () => {
  const email = generateTestEmail();
  const { tablet, profileId } = await createSignedInTablet(email);
  await saveRobot(tablet, profileId, 'Sprocket');

  await openShowroomOnTv(email);

  expect(screen.getByRole('button', { name: 'Sprocket, pedestal 1' })).toBeOnTheScreen();
});

test('check 11: an open TV lists a newly saved robot after one sync cycle', async () => {
  const email = generateTestEmail();
  const { tablet, profileId } = await createSignedInTablet(email);
  const { runSync } = await openShowroomOnTv(email);

  await saveRobot(tablet, profileId, 'Sprocket');
  await runSync();

  expect(screen.getByRole('button', { name: 'Sprocket, pedestal 1' })).toBeOnTheScreen();
});
