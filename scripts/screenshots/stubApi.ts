import type { Page, Route } from '@playwright/test';

import type { ApiErrorCode } from '@/domain/apiErrors';
import type { CloudChanges } from '@/domain/syncProtocol';
import type { Credentials } from '@/services/token/TokenStore';

import { API_URL } from '../../dev/ports';

export const STUB_CREDENTIALS: Credentials = {
  token: 'screenshot-token',
  accountId: '00000000-0000-4000-8000-00000000a001',
  email: 'sam@example.com',
};

const NO_CHANGES: CloudChanges = {
  profiles: [],
  robots: [],
  sounds: [],
  deletedProfileIds: [],
  soundIds: [],
  soundsRemovedAt: null,
  serverTime: '2026-01-01T09:00:00.000Z',
};

/** `pending` never responds, and `network` drops the connection. */
type ApiFault = ApiErrorCode | 'pending' | 'network';

export type StubOptions = { isSignedIn?: boolean; fault?: ApiFault; faultyPath?: string };

function sendSuccess(route: Route): Promise<void> {
  const request = route.request();
  if (request.method() === 'PUT') {
    return route.fulfill({ json: request.postDataJSON() });
  }
  if (request.method() === 'GET') {
    return route.fulfill({ json: NO_CHANGES });
  }
  const isSignIn = request.method() === 'POST' && request.url().endsWith('/auth/session');
  return route.fulfill(isSignIn ? { json: STUB_CREDENTIALS } : { status: 204 });
}

/** Answers the preview's requests without a server. `fault` applies below `faultyPath`. */
export async function stubApi(page: Page, { isSignedIn, fault, faultyPath = '/' }: StubOptions) {
  if (isSignedIn) {
    const json = JSON.stringify(STUB_CREDENTIALS);
    await page.addInitScript((value) => localStorage.setItem('phone-credentials', value), json);
  }
  await page.route(`${API_URL}/**`, async (route) => {
    const url = route.request().url();
    if (!fault || !url.startsWith(API_URL + faultyPath)) {
      await sendSuccess(route);
    } else if (fault === 'network') {
      await route.abort();
    } else if (fault !== 'pending') {
      await route.fulfill({ status: 400, json: { code: fault, message: 'Simulated refusal' } });
    }
  });
}
