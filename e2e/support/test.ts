import { test as baseTest, expect } from '@playwright/test';

import { collectPageErrors } from './preview';

/** Playwright's `test`, which also fails on a console error or an uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages = collectPageErrors(page);
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
