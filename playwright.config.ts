import { defineConfig } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './dev/ports';
import { getLaunchOptions, TOUCH_DEVICE_OPTIONS, VIEWPORTS } from './e2e/support/browser';

// The timeouts allow for software rendering and a cold Metro cache on two slow cores.
export default defineConfig({
  testDir: 'e2e',
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 420_000,
  expect: { timeout: 45_000 },
  use: {
    ...TOUCH_DEVICE_OPTIONS,
    viewport: VIEWPORTS.phone,
    launchOptions: getLaunchOptions(),
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
  webServer: [
    { command: 'npm run dev:preview', url: PREVIEW_URL },
    { command: 'npm run dev:server', url: `${API_URL}/health` },
  ].map((server) => ({ ...server, reuseExistingServer: true, timeout: 180_000 })),
});
