import { passParentGate } from './support/parentGate';
import { openPreview } from './support/preview';
import { expect, test } from './support/test';
import { tapButton } from './support/touch';

/** Runs in the page. */
async function sampleImage(image: HTMLImageElement) {
  await image.decode();
  const size = image.naturalWidth;
  const context = new OffscreenCanvas(size, size).getContext('2d');
  context?.drawImage(image, 0, 0);
  const getAlpha = (x: number, y: number) =>
    context?.getImageData(x * size, y * size, 1, 1).data[3];
  return {
    size,
    cornerAlpha: getAlpha(0, 0),
    robotAlpha: getAlpha(0.5, 0.4),
    bannerAlpha: getAlpha(0.5, 0.95),
  };
}

test('makes a robot dance and sends its sticker', async ({ page }) => {
  await openPreview(page, { sample: true, profile: 'Mia', screen: 'RobotDetail', robot: 'Clanky' });

  await test.step('the robot dances to another loop', async () => {
    await tapButton(page, 'Dance');
    await page.getByRole('radio', { name: 'Disco' }).tap();
    await expect(page.getByRole('radio', { name: 'Disco' })).toBeChecked();
    await tapButton(page, 'Clanky is dancing');
    await tapButton(page, 'Back');
  });

  await test.step('the child picks a pose and the name banner', async () => {
    await tapButton(page, 'Sticker');
    await page.getByRole('radio', { name: 'Jumping' }).tap();
    await page.getByRole('switch', { name: 'Show the name Clanky' }).tap();
    await expect(page.getByRole('img', { name: 'Sticker of Clanky: Jumping' })).toHaveText(
      'Clanky',
    );
  });

  const sharedImage = page.getByAltText('Shared image');

  await test.step('Send asks for a grown-up first', async () => {
    await tapButton(page, 'Send');
    await expect(page.getByTestId('gate-instruction')).toBeVisible();
    await expect(sharedImage).toHaveCount(0);
  });

  await test.step('the share sheet carries a transparent sticker', async () => {
    await passParentGate(page);
    expect(await sharedImage.evaluate(sampleImage)).toEqual({
      size: 1024,
      cornerAlpha: 0,
      robotAlpha: 255,
      bannerAlpha: 255,
    });
  });
});
