// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import type { ConfigContext } from 'expo/config';

import { parseApiUrl } from './src/services/parseApiUrl';

/** Returns `app.json` unchanged, and fails a release build that has no HTTPS server. */
export default function checkConfig({ config }: ConfigContext) {
  if (process.env.NODE_ENV === 'production') {
    parseApiUrl(process.env.EXPO_PUBLIC_API_URL, 'release');
  }
  return config;
}
