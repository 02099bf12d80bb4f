import { openPreview } from './support/preview';
import { playRandomly, returnToProfilePicker } from './support/randomPlay';
import { expect, test } from './support/test';

const SEEDS = (process.env.RANDOM_PLAY_SEEDS ?? '1').split(',').map(Number);
const ACTION_COUNT = Number(process.env.RANDOM_PLAY_ACTION_COUNT ?? 60);

// Still scenes keep software rendering fast enough for rapid taps.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const seed of SEEDS) {
  test(`random touches with seed ${seed} cause no error and no dead end`, async ({ page }) => {
    await openPreview(page, {
      sample: true,
      profile: 'Theo',
      screen: 'RobotDetail',
      robot: 'Beep',
    });

    await playRandomly(page, seed, ACTION_COUNT);
    await returnToProfilePicker(page);

    await expect(page.getByTestId('ProfilePickerScreen')).toBeVisible();
  });
}
