import { passParentGate } from './support/parentGate';
import { openPreview } from './support/preview';
import { expect, test } from './support/test';
import { tapButton } from './support/touch';

test('a fresh install has the add button as its only control', async ({ page }) => {
  await openPreview(page);

  await expect(page.getByRole('button')).toHaveAccessibleName('Add a builder');
});

test('a profile created behind the gate opens its Showroom after a reload', async ({ page }) => {
  await openPreview(page);
  await tapButton(page, 'Add a builder');
  await passParentGate(page);
  await page.getByRole('textbox', { name: 'Nickname' }).fill(' Zoë ');
  await tapButton(page, 'Save');
  await page.getByRole('button', { name: 'Zoë' }).waitFor();

  await page.reload();
  await tapButton(page, 'Zoë');

  await expect(page.getByTestId('ShowroomScreen')).toBeVisible();
});
