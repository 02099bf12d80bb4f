import { openPreview } from './support/preview';
import { expect, test } from './support/test';
import { startTouch } from './support/touch';

const LONG_TAP_DURATION_MS = 2000;

test.beforeEach(async ({ page }) => {
  await openPreview(page, { sample: true, screen: 'ParentArea' });
});

test('a touch held for two seconds counts as a tap', async ({ page }) => {
  const backButton = page.getByRole('button', { name: 'Back', exact: true });

  const touch = await startTouch(page, backButton);
  await page.waitForTimeout(LONG_TAP_DURATION_MS);
  await touch.release();

  await expect(backButton).toBeHidden();
});

test('a tap counts while another finger rests on the screen', async ({ page }) => {
  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  const restingTouch = await startTouch(page, { x: 385, y: 835 });

  await restingTouch.tapWithSecondFinger(backButton);

  await expect(backButton).toBeHidden();
});
