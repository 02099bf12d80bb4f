import { PHONE_SIZES, TABLET_SIZES } from '@/design-system/tokens/dimensions';
import { computeTrayLayout, getCenteringScrollIndex } from '@/features/builder/trayLayout';

describe.each([
  { width: 320, height: 568, isTablet: false },
  { width: 360, height: 640, isTablet: false },
  { width: 390, height: 844, isTablet: false },
  { width: 440, height: 956, isTablet: false },
  { width: 820, height: 1180, isTablet: true },
  { width: 1180, height: 820, isTablet: true },
])('the tray in a window of $width by $height points', ({ width, height, isTablet }) => {
  const safeArea = { left: 0, top: 0, right: width, bottom: height };
  const tray = computeTrayLayout({
    safeArea,
    stage: safeArea,
    sizes: isTablet ? TABLET_SIZES : PHONE_SIZES,
    isTablet,
    isLandscape: width > height,
    hasLabels: false,
  });
  const { tileLength, tileHeight, padding, gap, isVertical, tilesPerLine } = tray;

  test('has tiles of at least 96 points', () => {
    expect(Math.min(tileLength, tileHeight)).toBeGreaterThanOrEqual(96);
  });

  test.each([0, 1, 7, 14, 15])('can start with tile %d of 16 wholly in view', (tileIndex) => {
    const lineIndex = Math.floor(tileIndex / tilesPerLine);

    const tileStart =
      (lineIndex - getCenteringScrollIndex(tray, tileIndex, 16)) * (tileLength + gap);

    expect(tileStart).toBeGreaterThanOrEqual(0);
    expect(tileStart + tileLength).toBeLessThanOrEqual(isVertical ? height : width);
  });

  test('shows about a third of the next tile', () => {
    const partialLength = ((isVertical ? height : width) - padding) % (tileLength + gap);

    expect(partialLength / tileLength).toBeCloseTo(0.36, 1);
  });
});
