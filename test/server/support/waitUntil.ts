import { setImmediate } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;

export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`condition was not satisfied within ${TIMEOUT_MS} ms`);
    }
    await setImmediate();
  }
}
