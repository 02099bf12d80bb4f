import { openPreview } from './support/preview';
import { expect, test } from './support/test';
import { startTouch, tapButton } from './support/touch';

test('a held arrow walks a top-heavy robot until it falls, and one tap gets it up', async ({
  page,
}) => {
  await openPreview(page, { sample: true, profile: 'Mia', screen: 'Arena', robot: 'Wobble' });
  await tapButton(page, 'Free play');

  const touch = await startTouch(page, page.getByRole('button', { name: 'Go left' }));
  await touch.tapWithSecondFinger(page.getByRole('radio', { name: 'Heavy planet' }));
  await expect(page.getByRole('radio', { name: 'Heavy planet' })).toBeChecked();
  await page.getByRole('button', { name: 'Get up' }).waitFor();
  await touch.release();
  await tapButton(page, 'Get up');

  await expect(page.getByRole('button', { name: 'Jump' })).toBeVisible();
});
