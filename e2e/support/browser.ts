import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const CHROMIUM_FILE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  landscape: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  tv: { width: 960, height: 540 },
  'tv-large': { width: 1920, height: 1080 },
};

export type ViewportName = keyof typeof VIEWPORTS;

export const TOUCH_DEVICE_OPTIONS = {
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
} satisfies BrowserContextOptions;

export const TV_DEVICE_OPTIONS = { ...TOUCH_DEVICE_OPTIONS, hasTouch: false, isMobile: false };

function findChromiumPath(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) => CHROMIUM_FILE_NAMES.map((name) => path.join(directory, name)));
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (chromiumPath === undefined) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return chromiumPath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromiumPath(),
    args: [
      // Software WebGL, so that Skia draws on a machine without a GPU.
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      // The rest of the page is cheaper to draw directly than through the emulated GPU.
      '--disable-gpu-rasterization',
      '--disable-gpu-compositing',
    ],
  };
}
