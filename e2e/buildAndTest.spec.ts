import { getSocket, getTile, openTab } from './support/builder';
import { openPreview } from './support/preview';
import { expect, test } from './support/test';
import { dragByTouch, tapButton } from './support/touch';

/** A run needs at least 40 frames, and software rendering can take seconds for each. */
const RUN_TIMEOUT_MS = 200_000;

test('builds a robot by touch, saves it, tests it and shows the result', async ({ page }) => {
  await openPreview(page, { sample: true, profile: 'Zoë', screen: 'Showroom' });
  const arena = page.getByTestId('ArenaScreen');

  await test.step('a drag and a tap build a robot', async () => {
    await tapButton(page, 'New robot');
    await dragByTouch(page, getTile(page, 'Boiler'), getSocket(page, 'Body'));
    await expect(getSocket(page, 'Body')).toHaveAccessibleName('Body: Boiler');
    await openTab(page, 'Legs');
    await getTile(page, 'Plodders').tap();
    await expect(getSocket(page, 'Legs')).toHaveAccessibleName('Legs: Plodders');
  });

  await test.step('the saved robot runs a test', async () => {
    await tapButton(page, 'Save');
    await tapButton(page, 'Test');
    await tapButton(page, 'Go!');
    await arena.getByRole('button', { name: 'Retry' }).waitFor({ timeout: RUN_TIMEOUT_MS });
  });

  await expect(arena.getByRole('img', { name: 'Walked', exact: true })).toBeVisible();
  await expect(arena.getByText(/^[1-4]\.\d m$/)).toBeVisible();
  await expect(arena.getByRole('button', { name: 'Plodders: It needs more speed.' })).toBeVisible();
});
