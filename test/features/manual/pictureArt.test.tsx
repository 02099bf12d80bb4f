import { getCoverIllustration } from '@/domain/manual';
import { getPart, PART_CATALOG } from '@/domain/partCatalog';
import { getPartMotion } from '@/features/manual/scene/partDemonstration';
import {
  drawPicture,
  recordIllustrationPicture,
  recordPartPicture,
} from '@/features/manual/scene/pictureArt';
import { fitBounds } from '@/rendering/bounds';
import { SKIA_GRAPHICS } from '@/rendering/skiaGraphics';

import { findWorkletViolations } from '../../support/findWorkletViolations';
import { countDifferentPixels, renderPixels } from '../../support/pixels';

const SIZE_PX = 48;
const FRAME = { left: 0, top: 0, right: SIZE_PX, bottom: SIZE_PX };

test('every part moves on its page', () => {
  const stillParts = PART_CATALOG.filter((part) => {
    const art = recordPartPicture(SKIA_GRAPHICS, part, 0);
    const partOnlyArt = { ...art, illustration: { ...art.illustration, layers: [] } };
    const renderFrame = (timeS: number) =>
      renderPixels(SIZE_PX, SIZE_PX, (canvas) =>
        drawPicture(canvas, partOnlyArt, fitBounds(art.bounds, FRAME), timeS),
      );
    return countDifferentPixels(renderFrame(0), renderFrame(0.25)) < SIZE_PX;
  });

  expect(stillParts.map(({ id }) => id)).toEqual([]);
});

test.each([
  ['legs-piston', 'march'],
  ['legs-spring', 'hop'],
  ['legs-kart', 'roll'],
  ['legs-jets', 'hover'],
  ['back-wings', 'hover'],
  ['torso-safe', 'rock'],
])('demonstrates %s with the motion "%s"', (partId, expectedMotion) => {
  expect(getPartMotion(getPart(partId))).toBe(expectedMotion);
});

test('the picture worklet and its art hold only worklets and plain data', () => {
  const partArt = recordPartPicture(SKIA_GRAPHICS, getPart('back-windmill'), 0);
  const coverArt = recordIllustrationPicture(SKIA_GRAPHICS, getCoverIllustration());

  expect(findWorkletViolations({ drawPicture, partArt, coverArt })).toEqual([]);
});
