import { readFileSync } from 'node:fs';
import path from 'node:path';

import { COLOR_SCHEMES } from '@/domain/colorSchemes';
import { CHILD_COLORS, PARENT_COLORS } from '@/design-system/tokens/colors';
import { RADII, SPACING } from '@/design-system/tokens/dimensions';
import { SHADOWS } from '@/design-system/tokens/shadows';

import { PICTURES } from './pictures';

type StaticAsset = { contentType: string; content: string | Buffer };

/** styles.css refers to these by file name. */
const FONT_PATHS = [
  require.resolve('@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf'),
  require.resolve('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
];

/** The alpha channel, in hexadecimal, that turns a scheme's primary color into a pastel. */
const TINT_ALPHA = '2E';

function declareVariables(prefix: string, tokens: Record<string, string | number>, unit = '') {
  return Object.entries(tokens)
    .map(([name, value]) => `--${prefix}-${name}: ${value}${unit};`)
    .join(' ');
}

/** Returns styles.css after the app's design tokens, as custom properties. */
function buildStyleSheet(): string {
  return [
    `:root { ${declareVariables('space', SPACING, 'px')} }`,
    `:root { ${declareVariables('radius', RADII, 'px')} }`,
    `:root { ${declareVariables('shadow', SHADOWS)} }`,
    `.theme-child { ${declareVariables('color', CHILD_COLORS)} }`,
    `.theme-parent { ${declareVariables('color', PARENT_COLORS)} }`,
    ...COLOR_SCHEMES.map(
      ({ primary }, index) => `.tint-${index} { background: ${primary}${TINT_ALPHA}; }`,
    ),
    readFileSync(path.join(__dirname, 'styles.css'), 'utf8'),
  ].join('\n');
}

function buildAsset(fileName: string): StaticAsset | undefined {
  if (fileName === 'styles.css') {
    return { contentType: 'text/css; charset=utf-8', content: buildStyleSheet() };
  }
  const fontPath = FONT_PATHS.find((candidate) => path.basename(candidate) === fileName);
  if (fontPath) {
    return { contentType: 'font/ttf', content: readFileSync(fontPath) };
  }
  const picture = PICTURES.find(({ id }) => `${id}.svg` === fileName);
  return picture && { contentType: 'image/svg+xml', content: picture.renderPicture() };
}

const assetCache = new Map<string, StaticAsset>();

/** Returns a file that the pages refer to. Each is built at its first request. */
export function findStaticAsset(fileName: string): StaticAsset | undefined {
  const asset = assetCache.get(fileName) ?? buildAsset(fileName);
  if (asset) {
    assetCache.set(fileName, asset);
  }
  return asset;
}
