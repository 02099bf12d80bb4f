import { emailSchema, sessionRequestSchema, type CloudSession } from '@/domain/signIn';
import type { CloudApi, CloudResult } from '@/services/api/CloudApi';

import { createFailure, createSuccess, EMPTY_SUCCESS } from './cloud/cloudResults';
import { createFakeAccount, type FakeAccount } from './cloud/createFakeAccount';
import {
  createFakeConnection,
  type CloudMethod,
  type ConnectionControls,
} from './cloud/createFakeConnection';
import { createFakeSignInCodes } from './cloud/createFakeSignInCodes';
import { generateTestId } from './createFakeIdGenerator';

type FakeCloudApi = CloudApi & ConnectionControls;

type FakeCloud = {
  /** Returns the client of one device, with faults and a request log of its own. */
  createApi(): FakeCloudApi;
  /** Creates a session without a code or a request. */
  signIn(email: string): CloudSession;
  /** The code in the last e-mail to `email`. */
  getLatestCode(email: string): string;
  /** Makes every issued code older, for expiry and the hourly and daily limits. */
  ageCodes(durationMinutes: number): void;
};

/** An in-memory backend that several devices share. The contract suite holds it to the server. */
export function createFakeCloud(): FakeCloud {
  const { issueCode, redeemCode, getLatestCode, ageCodes } = createFakeSignInCodes();
  const accountsByEmail = new Map<string, FakeAccount>();
  const accountsByToken = new Map<string, FakeAccount>();

  function signIn(email: string): CloudSession {
    const account = accountsByEmail.get(email) ?? createFakeAccount(email);
    const token = `token-${generateTestId()}`;
    accountsByEmail.set(email, account);
    accountsByToken.set(token, account);
    return { token, accountId: account.id };
  }

  function requestCode(input: string): CloudResult {
    const email = emailSchema.safeParse(input).data;
    return email ? issueCode(email) : createFailure('invalidRequest');
  }

  function createSession(email: string, code: string): CloudResult<CloudSession> {
    const request = sessionRequestSchema.safeParse({ email, code }).data;
    if (!request) {
      return createFailure('invalidRequest');
    }
    const result = redeemCode(request.email, request.code);
    return result.status === 'ok' ? createSuccess(signIn(request.email)) : result;
  }

  function deleteSession(token: string): CloudResult {
    accountsByToken.delete(token);
    return EMPTY_SUCCESS;
  }

  function deleteAccount(account: FakeAccount): CloudResult {
    accountsByEmail.delete(account.email);
    for (const [token, owner] of accountsByToken) {
      if (owner === account) {
        accountsByToken.delete(token);
      }
    }
    return EMPTY_SUCCESS;
  }

  function createApi(): FakeCloudApi {
    const { controls, sendRequest } = createFakeConnection();

    function sendAuthorized<Value>(
      method: CloudMethod,
      token: string,
      applyRequest: (account: FakeAccount) => CloudResult<Value>,
    ) {
      return sendRequest(method, () => {
        const account = accountsByToken.get(token);
        return account ? applyRequest(account) : createFailure('unauthorized');
      });
    }

    return {
      ...controls,
      requestCode: (email) => sendRequest('requestCode', () => requestCode(email)),
      createSession: (email, code) =>
        sendRequest('createSession', () => createSession(email, code)),
      deleteSession: (token) => sendAuthorized('deleteSession', token, () => deleteSession(token)),
      deleteAccount: (token) => sendAuthorized('deleteAccount', token, deleteAccount),
      putProfile: (token, profile) =>
        sendAuthorized('putProfile', token, (account) => account.putProfile(profile)),
      deleteProfile: (token, profileId) =>
        sendAuthorized('deleteProfile', token, (account) => account.deleteProfile(profileId)),
      putRobot: (token, robot) =>
        sendAuthorized('putRobot', token, (account) => account.putRobot(robot)),
      uploadSound: (token, sound, bytes) =>
        sendAuthorized('uploadSound', token, (account) => account.uploadSound(sound, bytes)),
      downloadSound: (token, soundId) =>
        sendAuthorized('downloadSound', token, (account) => account.downloadSound(soundId)),
      deleteSounds: (token) =>
        sendAuthorized('deleteSounds', token, (account) => account.deleteSounds()),
      fetchChanges: (token, since) =>
        sendAuthorized('fetchChanges', token, (account) => account.fetchChanges(since)),
      getPageUrl: (page) => `https://cloud.test/${page}`,
    };
  }

  return { createApi, signIn, getLatestCode, ageCodes };
}
