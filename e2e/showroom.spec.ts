import { openPreview } from './support/preview';
import { expect, test } from './support/test';
import { dragByTouch } from './support/touch';

test('a drag that starts on a robot scrolls the Showroom and opens nothing', async ({ page }) => {
  await openPreview(page, { sample: true, screen: 'Showroom', profile: 'Theo', robot: 'Pip' });

  await dragByTouch(page, page.getByRole('button', { name: 'Pip, pedestal 2' }), {
    x: 290,
    y: 450,
  });

  await expect(page.getByRole('slider', { name: 'Showroom' })).toHaveAttribute(
    'aria-valuetext',
    'Pedestal 1 of 3',
  );
});
