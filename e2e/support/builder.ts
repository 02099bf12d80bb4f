import type { Locator, Page } from '@playwright/test';

/** A tile's label is the name of its part, followed by the traits. */
export function getTile(page: Page, partName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${partName}(,|$)`) });
}

/** Returns the element that covers a socket or its part, such as `Head` or `Left arm`. */
export function getSocket(page: Page, socketName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${socketName}:`) });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}
