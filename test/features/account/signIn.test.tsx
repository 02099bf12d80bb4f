import { screen } from '@testing-library/react-native';

import { CODE_LIFETIME_MINUTES, MAX_ATTEMPTS_PER_CODE } from '@/domain/signIn';

import {
  EMAIL,
  enterCode,
  pressAndFlush,
  renderWithCloud,
  requestCode,
  submitEmail,
} from '../../support/cloud';
import { emitAppStateChange } from '../../support/emitAppStateChange';
import { uninstallFakeFrameClock } from '../../support/fakeFrameClock';
import { createTestProfile } from '../../support/recordFactories';
import { pressButton } from '../../support/userActions';

const PARENT_AREA = { name: 'ParentArea' } as const;
const CONSENT = { name: 'CloudConsent', params: {} } as const;
const OTHER_EMAIL = 'alex@family.test';

afterEach(uninstallFakeFrameClock);

function renderEmailStep() {
  return renderWithCloud({
    route: { name: 'CloudSignIn', params: { isRecordingUploadEnabled: false } },
  });
}

async function renderCodeStep() {
  const app = await renderEmailStep();
  await submitEmail();
  return app;
}

test('says what is stored before it asks for an address', async () => {
  await renderWithCloud({ route: PARENT_AREA });

  await pressButton('Set up the cloud copy');

  expect(screen.getByRole('heading', { name: 'What is stored' })).toBeOnTheScreen();
});

test('preselects no recordings choice', async () => {
  await renderWithCloud({ route: CONSENT });

  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(2);
});

test('does not continue without a recordings choice', async () => {
  await renderWithCloud({ route: CONSENT });

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose yes or no first.');
});

test.each([
  [/^Yes/, true],
  [/^No/, false],
])('signs in with the recordings choice %p', async (answer, checked) => {
  const { cloud } = await renderWithCloud({ route: CONSENT });

  await requestCode(EMAIL, answer);
  await enterCode(cloud.getLatestCode(EMAIL));
  await pressButton(`Account, ${EMAIL}`);

  expect(screen.getByRole('switch', { name: 'Include recordings', checked })).toBeOnTheScreen();
});

test('accepts an address and a code as they are pasted', async () => {
  const { cloud } = await renderEmailStep();

  await submitEmail(' Sam@Family.test ');
  const code = cloud.getLatestCode(EMAIL);
  await enterCode(` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`);

  expect(screen.getByRole('button', { name: `Account, ${EMAIL}` })).toBeOnTheScreen();
});

test.each([
  [' ', /Type your e-mail address/],
  ['sam@family', /isn't a valid address/],
])('refuses the address %p without a request', async (input, expectedMessage) => {
  const { services } = await renderEmailStep();

  await submitEmail(input);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(services.cloudApi.requests).toEqual([]);
});

test.each([
  ['network', /Check the internet connection/],
  ['timeout', /Check the internet connection/],
  ['serverError', /went wrong on our side/],
  ['mailUnavailable', /couldn't send the e-mail/],
  ['tooManyCodes', /Try again in an hour/],
] as const)(
  'explains %s, keeps the address and does not retry',
  async (reason, expectedMessage) => {
    const { services } = await renderEmailStep();
    services.cloudApi.setFault(reason);

    await submitEmail();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
    expect(services.cloudApi.requests).toEqual(['requestCode']);
  },
);

test('sends one code for a double tap', async () => {
  const { services } = await renderEmailStep();
  services.cloudApi.pauseResponses();

  await submitEmail();
  await pressAndFlush('One moment…');

  expect(services.cloudApi.requests).toEqual(['requestCode']);
});

test('asks for six digits when an incomplete code is submitted', async () => {
  await renderCodeStep();

  await enterCode('123');
  await pressAndFlush('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter the six digits/);
});

test.each([
  [1, /That code isn't right/],
  [MAX_ATTEMPTS_PER_CODE + 1, /Too many tries/],
])('explains wrong attempt %d', async (attemptCount, expectedMessage) => {
  await renderCodeStep();

  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await enterCode(`00000${attemptIndex}`);
  }

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('explains an expired code', async () => {
  const { cloud } = await renderCodeStep();
  cloud.ageCodes(CODE_LIFETIME_MINUTES);

  await enterCode(cloud.getLatestCode(EMAIL));

  expect(screen.getByRole('alert')).toHaveTextContent(/has expired/);
});

test('sends a new code on request and says so', async () => {
  const { services } = await renderCodeStep();

  await pressAndFlush('Send a new code');

  expect(screen.getByRole('alert')).toHaveTextContent(/A new code is on its way/);
  expect(services.cloudApi.requests).toEqual(['requestCode', 'requestCode']);
});

test('returns from the code to the typed address', async () => {
  await renderCodeStep();

  await pressAndFlush('Back');

  expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
});

test('completes the sign-in after the parent has left to read the e-mail', async () => {
  const { cloud } = await renderCodeStep();

  await emitAppStateChange('background');
  await emitAppStateChange('active');
  await enterCode(cloud.getLatestCode(EMAIL));

  expect(screen.getByRole('button', { name: `Account, ${EMAIL}` })).toBeOnTheScreen();
});

test('does not lead back into the parent area after the app was left', async () => {
  await renderEmailStep();

  await emitAppStateChange('background');
  await pressButton('Back');

  expect(screen.getByTestId('ProfilePickerScreen')).toBeOnTheScreen();
});

describe('with the code of another account', () => {
  async function renderSwitchQuestion() {
    const app = await renderWithCloud({
      isSignedIn: true,
      profiles: [createTestProfile()],
      route: PARENT_AREA,
    });
    app.services.cloudApi.setFault('unauthorized');
    await pressAndFlush('Copy now');
    app.services.cloudApi.setFault(null);
    await pressButton('Sign in again');
    await requestCode(OTHER_EMAIL);
    app.services.cloudApi.requests.length = 0;
    await enterCode(app.cloud.getLatestCode(OTHER_EMAIL));
    return app;
  }

  test('copies the records to it once the parent accepts', async () => {
    const { services } = await renderSwitchQuestion();

    await pressAndFlush('Switch');

    expect(screen.getByRole('button', { name: `Account, ${OTHER_EMAIL}` })).toBeOnTheScreen();
    expect(services.cloudApi.requests).toEqual(['createSession', 'putProfile', 'fetchChanges']);
  });

  test('cancels the sign-in when the parent declines', async () => {
    const { services } = await renderSwitchQuestion();

    await pressAndFlush('Cancel');

    expect(services.cloudApi.requests).toEqual(['createSession', 'deleteSession']);
    expect(await services.tokenStore.readCredentials()).toMatchObject({ email: EMAIL });
  });
});
