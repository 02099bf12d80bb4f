import type { Page } from '@playwright/test';

import { DURATIONS_MS } from '@/design-system/tokens/motion';
import { INITIAL_DEVICE_DATA } from '@/state/deviceData';
import { encodeDeviceRow } from '@/state/persistence/rowFormat';
import { DEVICE_KEY } from '@/state/persistence/storageKeys';

import type { PreviewQuery } from '../../../dev/previewQuery';
import { tapButton } from '../../../e2e/support/touch';
import { generateTestId } from '../../../test/fakes/createFakeIdGenerator';
import { matchLabel } from '../matchLabel';
import type { Scenario } from '../Scenario';
import { STUB_CREDENTIALS, stubApi, type StubOptions } from '../stubApi';
import { tapLabel } from '../tapLabel';

const SIGNED_IN = { isSignedIn: true };

function createScenario(
  name: string,
  query: PreviewQuery,
  stubOptions: StubOptions = {},
  runSteps?: Scenario['runSteps'],
): Scenario {
  const preparePage = (page: Page) => stubApi(page, stubOptions);
  return { name, query: { sample: true, ...query }, preparePage, runSteps };
}

function createRestoreScenario(name: string, stubOptions: StubOptions): Scenario {
  const preparePage = (page: Page) => stubApi(page, { ...SIGNED_IN, ...stubOptions });
  return { name, query: { screen: 'CloudRestore' }, preparePage };
}

async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox').fill(email);
  await tapLabel(page, ({ account }) => account.signIn.email.submit);
}

async function enterEmailAndCode(page: Page) {
  await submitEmail(page, STUB_CREDENTIALS.email);
  await page.getByLabel(matchLabel(({ account }) => account.signIn.code.label)).fill('482913');
}

async function seedOtherAccount(page: Page) {
  const cloud = { ...INITIAL_DEVICE_DATA.cloud, accountId: generateTestId() };
  const entry = { key: DEVICE_KEY, row: encodeDeviceRow({ ...INITIAL_DEVICE_DATA, cloud }) };
  await page.addInitScript(({ key, row }) => localStorage.setItem(key, row), entry);
  await stubApi(page, {});
}

export const SCENARIOS: Scenario[] = [
  createScenario('form-consent', { screen: 'CloudConsent' }, {}, async (page, captureFrame) => {
    await captureFrame('initial');
    await tapLabel(page, ({ account }) => account.signIn.consent.continue);
    await captureFrame('unanswered');
    await page.getByRole('radio').first().tap();
  }),
  createScenario(
    'form-email',
    { screen: 'CloudSignIn' },
    { fault: 'pending' },
    async (page, captureFrame) => {
      await captureFrame('initial');
      await submitEmail(page, 'sam@example');
      await captureFrame('invalid');
      await submitEmail(page, STUB_CREDENTIALS.email);
    },
  ),
  createScenario(
    'form-code',
    { screen: 'CloudSignIn' },
    { fault: 'wrongCode', faultyPath: '/auth/session' },
    async (page, captureFrame) => {
      await enterEmailAndCode(page);
      await page.getByRole('alert').waitFor();
      await captureFrame('wrong');
      await tapLabel(page, ({ account }) => account.signIn.code.resend);
    },
  ),
  {
    name: 'form-account-switch',
    query: { sample: true, screen: 'CloudSignIn' },
    preparePage: seedOtherAccount,
    runSteps: enterEmailAndCode,
  },

  createScenario(
    'group-signed-in',
    { screen: 'ParentArea' },
    SIGNED_IN,
    async (page, captureFrame) => {
      await page.getByText(matchLabel(({ account }) => account.lastCopied.justNow)).waitFor();
      await page.context().setOffline(true);
      await captureFrame('offline');
      await page.context().setOffline(false);
    },
  ),
  createScenario('group-copying', { screen: 'ParentArea' }, { ...SIGNED_IN, fault: 'pending' }),
  createScenario('group-full', { screen: 'ParentArea' }, { ...SIGNED_IN, fault: 'tooManyRobots' }),
  createScenario(
    'expired',
    { screen: 'ParentArea' },
    { ...SIGNED_IN, fault: 'unauthorized' },
    async (page, captureFrame) => {
      await page.getByRole('alert').waitFor();
      await captureFrame('group');
      await tapButton(page, new RegExp(STUB_CREDENTIALS.email));
    },
  ),
  createScenario(
    'account',
    { screen: 'CloudAccount' },
    { ...SIGNED_IN, fault: 'network', faultyPath: '/account' },
    async (page, captureFrame) => {
      await captureFrame('initial');
      await tapLabel(page, ({ account }) => account.actions.removeRecordings.label);
      await page.waitForTimeout(DURATIONS_MS.doubleTapTimeout);
      await tapLabel(page, ({ account }) => account.actions.removeRecordings.confirm);
      await page.getByRole('alert').waitFor();
      await captureFrame('recordings-removed');
      await tapLabel(page, ({ account }) => account.actions.deleteAccount.label);
      await page.waitForTimeout(DURATIONS_MS.doubleTapTimeout);
      await tapLabel(page, ({ account }) => account.actions.deleteAccount.confirm);
    },
  ),
  createScenario('dialog-sign-out', { screen: 'CloudAccount' }, SIGNED_IN, (page) =>
    tapLabel(page, ({ account }) => account.actions.signOut.label),
  ),
  createScenario('dialog-recordings', { screen: 'CloudAccount' }, SIGNED_IN, (page) =>
    tapLabel(page, ({ account }) => account.actions.removeRecordings.label),
  ),
  createScenario('dialog-delete-account', { screen: 'CloudAccount' }, SIGNED_IN, (page) =>
    tapLabel(page, ({ account }) => account.actions.deleteAccount.label),
  ),
  createScenario(
    'dialog-delete-profile',
    { screen: 'ProfileEditor', profile: 'Mia' },
    SIGNED_IN,
    (page) => tapLabel(page, ({ profiles }) => profiles.editor.delete),
  ),
  createScenario('guide-signed-out', { screen: 'TvGuide' }),
  createScenario('guide-signed-in', { screen: 'TvGuide' }, SIGNED_IN),

  createRestoreScenario('restore-running', { fault: 'pending' }),
  createRestoreScenario('restore-nothing-found', {}),
  createRestoreScenario('restore-failed', { fault: 'network' }),
  createScenario('restore-done', { screen: 'CloudRestore' }, SIGNED_IN),

  createScenario('icon-idle', { screen: 'Showroom', profile: 'Mia' }, SIGNED_IN),
  createScenario(
    'icon-syncing',
    { screen: 'Dance', profile: 'Mia', robot: 'Clanky' },
    { ...SIGNED_IN, fault: 'pending' },
  ),
  createScenario(
    'icon-error',
    { screen: 'Showroom', profile: 'Theo' },
    { ...SIGNED_IN, fault: 'serverError' },
  ),
];
