import { fireEventAsync, screen } from '@testing-library/react-native';

import { COLOR_SCHEMES } from '@/domain/colorSchemes';
import { SAMPLE_BUILDS } from '@/domain/sampleBuilds';

import { renderBuilder } from '../features/builder/renderBuilder';
import { createSquareBounds, readColors } from '../features/builder/scenePixels';
import { getSocketPoint } from '../features/builder/touchActions';
import { pressButton } from '../support/userActions';

const PRIMARY_COLORS = COLOR_SCHEMES.map((scheme) => scheme.primary);

jest.useFakeTimers();

/** Returns the primary color, of any scheme, that covers the most pixels of the torso. */
function readTorsoColor(): string | undefined {
  const colors = readColors('workshop', createSquareBounds(getSocketPoint('Body'), 50));
  const pixelCounts = PRIMARY_COLORS.map(
    (primaryColor) => colors.filter((color) => color === primaryColor).length,
  );
  return PRIMARY_COLORS[pixelCounts.indexOf(Math.max(1, ...pixelCounts))];
}

test('check 6: tapping the nine swatches applies nine distinct color schemes live', async () => {
  await renderBuilder({ savedParts: SAMPLE_BUILDS.walker });
  await pressButton('Colours');

  const torsoColors = [];
  for (const swatch of screen.getAllByRole('radio')) {
    await fireEventAsync.press(swatch);
    torsoColors.push(readTorsoColor());
  }

  expect(torsoColors).toEqual(PRIMARY_COLORS);
  expect(new Set(torsoColors).size).toBe(9);
});
