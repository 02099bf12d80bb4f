import { fireEventAsync, screen } from '@testing-library/react-native';

import accountTexts from '@/services/i18n/locales/en/account.json';

import { uninstallFakeFrameClock } from '../support/fakeFrameClock';
import { pressDigits, renderTvApp, submitTvEmail, TV_EMAIL } from '../support/tv';
import { pressButton } from '../support/userActions';

afterEach(uninstallFakeFrameClock);

async function renderCodeStep() {
  const app = await renderTvApp({ isSignedIn: false });
  await submitTvEmail(` ${TV_EMAIL.toUpperCase()} `);
  await screen.findByRole('heading', { name: 'Check your e-mail' });
  return { ...app, code: app.cloud.getLatestCode(TV_EMAIL) };
}

test('starts with the focus on the e-mail field', async () => {
  const { getLastFocusRequest } = await renderTvApp({ isSignedIn: false });

  expect(getLastFocusRequest()).toBe('E-mail address');
});

test("stops the text input's blur before it clears the focus ring of the field", async () => {
  await renderTvApp({ isSignedIn: false });
  const stopPropagation = jest.fn();

  await fireEventAsync(screen.getByPlaceholderText('name@example.com'), 'blur', {
    stopPropagation,
  });

  expect(stopPropagation).toHaveBeenCalled();
});

test('makes no request while signed out', async () => {
  const { services, runSync } = await renderTvApp({ isSignedIn: false });

  await runSync();

  expect(services.cloudApi.requests).toEqual([]);
});

test('lists the profiles after the sixth digit of the mailed code', async () => {
  const { code } = await renderCodeStep();

  await pressDigits(code);

  expect(await screen.findByRole('button', { name: 'Mia' })).toBeOnTheScreen();
});

test.each([
  ['', accountTexts.inputErrors.emptyEmail],
  ['parent@family', accountTexts.inputErrors.invalidEmail],
])('refuses the address "%s" and names the cause', async (email, expectedMessage) => {
  await renderTvApp({ isSignedIn: false });

  await submitTvEmail(email);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test.each(['network', 'serverError', 'mailUnavailable', 'tooManyCodes', 'rateLimited'] as const)(
  'explains a code request that fails with %s',
  async (reason) => {
    const { services } = await renderTvApp({ isSignedIn: false });
    services.cloudApi.setFault(reason);

    await submitTvEmail(TV_EMAIL);

    expect(await screen.findByRole('alert')).toHaveTextContent(accountTexts.failures[reason]);
  },
);

test.each(['wrongCode', 'expiredCode', 'tooManyAttempts', 'signInLocked'] as const)(
  'explains a code that is refused with %s',
  async (reason) => {
    const { services, code } = await renderCodeStep();
    services.cloudApi.setFault(reason);

    await pressDigits(code);

    expect(await screen.findByRole('alert')).toHaveTextContent(accountTexts.failures[reason]);
  },
);

test('starts a new code with the first digit after a refusal', async () => {
  const { services, code } = await renderCodeStep();
  services.cloudApi.setFault('wrongCode');
  await pressDigits(code);
  await screen.findByRole('alert');

  await pressDigits('7');

  expect(screen.getByLabelText('Six-digit code')).toHaveTextContent('7');
});

test('submits the same code again after a network failure', async () => {
  const { services, code } = await renderCodeStep();
  services.cloudApi.setFault('network');
  await pressDigits(code);
  await screen.findByRole('alert');
  services.cloudApi.setFault(null);

  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: 'Mia' })).toBeOnTheScreen();
});

test('deletes the last digit', async () => {
  await renderCodeStep();
  await pressDigits('408');

  await pressButton('Delete the last digit');

  expect(screen.getByLabelText('Six-digit code')).toHaveTextContent('40');
});

test('confirms that a new code was sent', async () => {
  await renderCodeStep();

  await pressButton('Send a new code');

  expect(await screen.findByText(accountTexts.signIn.code.resent)).toBeOnTheScreen();
});

test('accepts another address after Back on the keypad', async () => {
  const { pressBack } = await renderCodeStep();

  await pressBack();
  await submitTvEmail('other@family.test');

  expect(await screen.findByText(/We sent a code to other@family\.test/)).toBeOnTheScreen();
});

test('asks for a new sign-in with the same address when the token has expired', async () => {
  const { services, runSync } = await renderTvApp();
  services.cloudApi.setFault('unauthorized');

  await runSync();

  expect(screen.getByRole('heading', { name: 'Your sign-in has ended' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue(TV_EMAIL)).toBeOnTheScreen();
});

test('returns to the profiles after an expired sign-in is renewed', async () => {
  const { cloud, services, runSync } = await renderTvApp();
  services.cloudApi.setFault('unauthorized');
  await runSync();
  services.cloudApi.setFault(null);

  await pressButton('Send code');
  await screen.findByRole('heading', { name: 'Check your e-mail' });
  await pressDigits(cloud.getLatestCode(TV_EMAIL));

  expect(await screen.findByRole('button', { name: 'Mia' })).toBeOnTheScreen();
});
