import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { TEST_LOGIN_CODE, TEST_LOGIN_DOMAIN } from '../dev/testLogin';
import { TV_DEVICE_OPTIONS, VIEWPORTS } from './support/browser';
import { getTile, openTab } from './support/builder';
import { passParentGate } from './support/parentGate';
import { collectPageErrors, openPreview } from './support/preview';
import { signInOnPhone } from './support/signIn';
import { expect, test } from './support/test';
import { tapButton } from './support/touch';
import {
  enterCodeOnTv,
  enterEmailOnTv,
  getFocusedControl,
  openTvPreview,
  selectControl,
} from './support/tv';

// Two animated scenes would saturate software rendering.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function saveNewRobot(page: Page): Promise<void> {
  await tapButton(page, 'New robot');
  await getTile(page, 'Boiler').tap();
  await openTab(page, 'Legs');
  await getTile(page, 'Plodders').tap();
  await tapButton(page, 'Save');
  await page.getByTestId('RobotDetailScreen').waitFor();
  await tapButton(page, 'Back');
}

test('check 11: a robot saved on the phone appears on the TV', async ({ page, browser }) => {
  const email = `parent-${randomUUID()}@${TEST_LOGIN_DOMAIN}`;
  const tvPage = await browser.newPage({ ...TV_DEVICE_OPTIONS, viewport: VIEWPORTS.tv });
  const tvErrorMessages = collectPageErrors(tvPage);

  await test.step('the phone creates a profile and signs in', async () => {
    await openPreview(page);
    await tapButton(page, 'Add a builder');
    await passParentGate(page);
    await page.getByRole('textbox', { name: 'Nickname' }).fill('Noor');
    await tapButton(page, 'Save');
    await tapButton(page, 'For grown-ups');
    await passParentGate(page);
    await signInOnPhone(page, email);
    await tapButton(page, 'Back');
  });

  await test.step('the TV signs in and opens the empty showroom', async () => {
    await openTvPreview(tvPage);
    await enterEmailOnTv(tvPage, email);
    await enterCodeOnTv(tvPage, TEST_LOGIN_CODE);
    await selectControl(tvPage, 'Noor');
    await expect(tvPage.getByText('No robots here yet')).toBeVisible();
  });

  await test.step('the next poll brings the robot that the phone saved', async () => {
    await tapButton(page, 'Noor');
    await saveNewRobot(page);
    const robotLabel = await page.getByLabel(/, pedestal 1$/).getAttribute('aria-label');
    await expect(getFocusedControl(tvPage)).toHaveAccessibleName(String(robotLabel));
  });

  expect(tvErrorMessages).toEqual([]);
  await tvPage.close();
});
