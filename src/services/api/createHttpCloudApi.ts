import { create as createAxios, isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { apiErrorSchema } from '@/domain/apiErrors';
import { cloudSessionSchema } from '@/domain/signIn';
import { cloudChangesSchema, cloudProfileSchema, cloudRobotSchema } from '@/domain/syncProtocol';

import type { CloudApi, CloudFailureReason, CloudResult } from './CloudApi';

const REQUEST_TIMEOUT_MS = 10_000;

/** Rejects a page that something other than the server sent with status 200. */
const emptyBodySchema = z.literal('').transform(() => undefined);

/** React Native and browsers deliver an ArrayBuffer, and Node a Buffer. */
const binaryBodySchema = z.transform((body: ArrayBuffer) => new Uint8Array(body));

type CloudRequest = AxiosRequestConfig & { token?: string };

/** The error body of a download arrives as bytes. Returns undefined when it is not JSON. */
function parseJsonBytes(body: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(new Uint8Array(body)));
  } catch {
    return undefined;
  }
}

function getFailureReason(error: unknown): CloudFailureReason {
  if (!isAxiosError(error) || !error.response) {
    return 'network';
  }
  const { config, data } = error.response;
  const body: unknown = config.responseType === 'arraybuffer' ? parseJsonBytes(data) : data;
  return apiErrorSchema.safeParse(body).data?.code ?? 'serverError';
}

export function createHttpCloudApi(baseUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): CloudApi {
  const httpClient = createAxios({ baseURL: baseUrl });

  async function sendRequest<Value>(
    bodySchema: z.ZodType<Value>,
    { token, headers, ...config }: CloudRequest,
  ): Promise<CloudResult<Value>> {
    // The `timeout` option of axios limits only the idle time on iOS, not the whole request.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await httpClient.request<unknown>({
        ...config,
        headers: { ...headers, Authorization: token && `Bearer ${token}` },
        signal: controller.signal,
      });
      const body = bodySchema.safeParse(response.data);
      return body.success
        ? { status: 'ok', value: body.data }
        : { status: 'failed', reason: 'serverError' };
    } catch (error) {
      const reason = controller.signal.aborted ? 'timeout' : getFailureReason(error);
      return { status: 'failed', reason };
    } finally {
      clearTimeout(timer);
    }
  }

  const sendDelete = (token: string, url: string) =>
    sendRequest(emptyBodySchema, { method: 'DELETE', url, token });

  return {
    requestCode: (email, languageTag) =>
      sendRequest(emptyBodySchema, {
        method: 'POST',
        url: '/auth/code',
        headers: { 'Accept-Language': languageTag },
        data: { email },
      }),
    createSession: (email, code) =>
      sendRequest(cloudSessionSchema, {
        method: 'POST',
        url: '/auth/session',
        data: { email, code },
      }),
    deleteSession: (token) => sendDelete(token, '/auth/session'),
    deleteAccount: (token) => sendDelete(token, '/account'),
    putProfile: (token, profile) =>
      sendRequest(cloudProfileSchema, {
        method: 'PUT',
        url: `/sync/profiles/${profile.id}`,
        token,
        data: profile,
      }),
    deleteProfile: (token, profileId) => sendDelete(token, `/sync/profiles/${profileId}`),
    putRobot: (token, robot) =>
      sendRequest(cloudRobotSchema, {
        method: 'PUT',
        url: `/sync/robots/${robot.id}`,
        token,
        data: robot,
      }),
    uploadSound: (token, { id, robotId, durationMs, filter }, bytes) =>
      sendRequest(emptyBodySchema, {
        method: 'PUT',
        url: `/sync/sounds/${id}`,
        token,
        params: { robotId, durationMs, filter },
        headers: { 'Content-Type': 'application/octet-stream' },
        // axios sends the whole buffer of a typed array, so a subarray needs a buffer of its own.
        data: new Uint8Array(bytes).buffer,
      }),
    downloadSound: (token, soundId) =>
      sendRequest(binaryBodySchema, {
        url: `/sync/sounds/${soundId}`,
        token,
        responseType: 'arraybuffer',
      }),
    deleteSounds: (token) => sendDelete(token, '/sync/sounds'),
    fetchChanges: (token, since) =>
      sendRequest(cloudChangesSchema, { url: '/sync', token, params: { since } }),
    getPageUrl: (page) => httpClient.getUri({ url: `/${page}` }),
  };
}
