import type { Page } from '@playwright/test';

import { TEST_LOGIN_CODE } from '../../dev/testLogin';
import { tapButton } from './touch';

async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await tapButton(page, 'Send code');
}

function submitCode(page: Page, code = TEST_LOGIN_CODE): Promise<void> {
  return page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
}

/** Signs in from the parent area, with recordings. `email` must be in `TEST_LOGIN_DOMAIN`. */
export async function signInOnPhone(page: Page, email: string): Promise<void> {
  await tapButton(page, 'Set up the cloud copy');
  await page.getByRole('radio', { name: 'Yes, copy recordings too' }).tap();
  await tapButton(page, 'Continue');
  await submitEmail(page, email);
  await submitCode(page);
  await page.getByLabel('Last copied, Just now').waitFor();
}
