import type { Page } from '@playwright/test';

import { API_URL, PREVIEW_URL } from '../../dev/ports';
import type { PreviewQuery } from '../../dev/previewQuery';

/** The first request waits for Metro to build the bundle. */
const LOAD_TIMEOUT_MS = 300_000;

/** Saving a source file does not reload the page. */
export async function loadPreview(
  page: Page,
  pathname: string,
  query: PreviewQuery,
): Promise<void> {
  // A handler that never connects to the server disables Metro's hot-reload sockets.
  await page.routeWebSocket(/.*/, () => {});
  const searchParams = new URLSearchParams(
    Object.entries(query).map(([name, value]) => [name, String(value)]),
  );
  await page.goto(`${PREVIEW_URL}${pathname}?${searchParams}`, { timeout: LOAD_TIMEOUT_MS });
}

/** Opens the phone preview and waits for its first button. */
export async function openPreview(page: Page, query: PreviewQuery = {}): Promise<void> {
  await loadPreview(page, '/', query);
  await page.getByRole('button').first().waitFor();
}

/** Returns an array that accumulates the page's console errors and uncaught exceptions. */
export function collectPageErrors(page: Page): string[] {
  const errorMessages: string[] = [];
  page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium logs every refused request, such as a wrong code, although the app handles it.
    if (message.type() === 'error' && !message.location().url.startsWith(API_URL)) {
      errorMessages.push(message.text());
    }
  });
  return errorMessages;
}
