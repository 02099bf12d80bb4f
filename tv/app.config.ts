// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import path from 'node:path';

import type { ConfigContext } from 'expo/config';

import checkConfig from '../app.config';

/** The plugin resolves a relative path against the working directory, not the project root. */
function getImagePath(name: string): string {
  return path.join(__dirname, '../assets/images/tv', `${name}.png`);
}

const TV_PLUGIN_OPTIONS = {
  isTV: true,
  androidTVRequired: true,
  androidTVBanner: getImagePath('android-banner'),
  androidTVIcon: getImagePath('../icon'),
  appleTVImages: {
    icon: getImagePath('icon'),
    iconSmall: getImagePath('icon-small'),
    iconSmall2x: getImagePath('icon-small-2x'),
    topShelf: getImagePath('top-shelf'),
    topShelf2x: getImagePath('top-shelf-2x'),
    topShelfWide: getImagePath('top-shelf-wide'),
    topShelfWide2x: getImagePath('top-shelf-wide-2x'),
  },
};

/** Adds the TV plugin to `app.json`, after the same release check as the phone app's. */
export default function createTvConfig(context: ConfigContext) {
  const { plugins = [], ...config } = checkConfig(context);
  return { ...config, plugins: [['@react-native-tvos/config-tv', TV_PLUGIN_OPTIONS], ...plugins] };
}
