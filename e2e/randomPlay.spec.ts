import { z } from 'zod';

import type { PreviewQuery } from '../dev/previewQuery';
import { VIEWPORTS } from './support/browser';
import { openPreview } from './support/preview';
import { performRandomActions, returnToProfilePicker } from './support/randomPlay';
import { expect, test } from './support/test';

const settings = z
  .object({
    RANDOM_PLAY_SEEDS: z.string().default('1'),
    RANDOM_PLAY_ACTION_COUNT: z.coerce.number().default(60),
    RANDOM_PLAY_START: z
      .enum(['robot', 'freshInstall', 'parentArea', 'freePlay', 'recorder'])
      .default('robot'),
    RANDOM_PLAY_SIZE: z.enum(['small', 'phone', 'landscape', 'portrait']).default('phone'),
  })
  .parse(process.env);

const START_QUERIES: Record<typeof settings.RANDOM_PLAY_START, PreviewQuery> = {
  robot: { sample: true, profile: 'Theo', screen: 'RobotDetail', robot: 'Beep' },
  freshInstall: {},
  freePlay: { sample: true, profile: 'Mia', screen: 'FreePlay', robot: 'Dash' },
  recorder: { sample: true, profile: 'Mia', screen: 'Recorder', robot: 'Dash' },
  parentArea: { sample: true, screen: 'ParentArea' },
};

test.use({
  viewport: VIEWPORTS[settings.RANDOM_PLAY_SIZE],
  // Still scenes keep software rendering fast enough for rapid taps.
  contextOptions: { reducedMotion: 'reduce' },
});

for (const seed of settings.RANDOM_PLAY_SEEDS.split(',').map(Number)) {
  test(`random touches with seed ${seed} cause no error and no dead end`, async ({ page }) => {
    await openPreview(page, START_QUERIES[settings.RANDOM_PLAY_START]);

    await performRandomActions(page, seed, settings.RANDOM_PLAY_ACTION_COUNT);
    await returnToProfilePicker(page);

    await expect(page.getByTestId('ProfilePickerScreen')).toBeVisible();
  });
}
