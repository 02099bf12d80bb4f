import { CHILD_COLORS, NIGHT_COLORS, PARENT_COLORS } from '@/design-system/tokens/colors';

const MIN_TEXT_CONTRAST_RATIO = 4.5;

/** The WCAG 2 definition. */
function getRelativeLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrastRatio(...hexColors: [string, string]): number {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries({ CHILD_COLORS, NIGHT_COLORS, PARENT_COLORS }))(
  '%s',
  (_name, colors) => {
    test.each([
      ['text', 'background'],
      ['text', 'surface'],
      ['textSubtle', 'background'],
      ['textSubtle', 'backgroundStrong'],
      ['textSubtle', 'surfaceMuted'],
      ['danger', 'background'],
      ['danger', 'surface'],
      ['onPrimary', 'primary'],
    ] as const)('%s is legible on %s', (textRole, fillRole) => {
      const ratio = getContrastRatio(colors[textRole], colors[fillRole]);

      expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST_RATIO);
    });

    test.each(['info', 'success', 'selected'] as const)(
      'dark text is legible on %s',
      (fillRole) => {
        const ratio = getContrastRatio(CHILD_COLORS.text, colors[fillRole]);

        expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST_RATIO);
      },
    );
  },
);
