import { TV_DEVICE_OPTIONS, VIEWPORTS } from './support/browser';
import { expect, test } from './support/test';
import {
  answerGateOnTv,
  getFocusedControl,
  openTvPreview,
  pressKeys,
  selectControl,
} from './support/tv';

test.use({
  ...TV_DEVICE_OPTIONS,
  viewport: VIEWPORTS.tv,
  contextOptions: { reducedMotion: 'reduce' },
});

test('the remote alone reaches the last robot, the switch and sign-out', async ({ page }) => {
  await openTvPreview(page, { sample: true });
  const focusedControl = getFocusedControl(page);

  await test.step('the hall scrolls to the last robot and keeps the focus there', async () => {
    await selectControl(page, 'Mia');
    await expect(focusedControl).toHaveAccessibleName('Clanky, pedestal 1');
    await pressKeys(page, ...Array<string>(9).fill('ArrowRight'));
    await expect(focusedControl).toHaveAccessibleName('Wobble, pedestal 8');
    await expect(focusedControl).toBeInViewport({ ratio: 0.99 });
  });

  await test.step('the focus returns from the switch to the same robot', async () => {
    await pressKeys(page, 'ArrowUp');
    await expect(focusedControl).toHaveAccessibleName('Night');
    await pressKeys(page, 'ArrowDown');
    await expect(focusedControl).toHaveAccessibleName('Wobble, pedestal 8');
  });

  await test.step('Back returns to the profile', async () => {
    await pressKeys(page, 'Escape');
    await expect(focusedControl).toHaveAccessibleName('Mia');
  });

  await test.step('passing the gate signs out', async () => {
    await pressKeys(page, 'ArrowDown');
    await selectControl(page, 'Sign out');
    await answerGateOnTv(page, true);
    await expect(focusedControl).toHaveAccessibleName('E-mail address');
  });
});
