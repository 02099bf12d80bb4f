import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import type { CloudSession } from '@/domain/signIn';
import { createHttpCloudApi } from '@/services/api/createHttpCloudApi';

import { generateRandomCode } from '../../../server/auth/secrets';
import { buildServer, type ServerOptions } from '../../../server/buildServer';
import { createSmtpMailer } from '../../../server/mail/createSmtpMailer';
import { unwrapResult } from '../../fakes/cloud/cloudResults';
import { createTestDatabase } from './createTestDatabase';
import { startSmtpServer } from './startSmtpServer';

export const TEST_SENDER = 'Boltlings <hello@sender.test>';
/** Longer than the app's, so that a busy machine cannot fail a test. */
export const TEST_REQUEST_TIMEOUT_MS = 100_000;

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export function generateTestEmail(): string {
  return `parent-${randomUUID()}@family.test`;
}

/** Starts the real server on a throwaway database and a loopback SMTP server. Needs no Jest. */
export async function startTestServer(overrides: Partial<ServerOptions> = {}) {
  const database = await createTestDatabase();
  const smtpServer = await startSmtpServer();
  const logLines: string[] = [];
  const instances: FastifyInstance[] = [];

  /** Starts a server that shares only the database and the SMTP server with the others. */
  async function startInstance(instanceOverrides: Partial<ServerOptions> = {}) {
    const server = await buildServer({
      databaseUrl: database.url,
      mailer: createSmtpMailer(smtpServer.url, TEST_SENDER),
      generateCode: generateRandomCode,
      log: { stream: { write: (line) => logLines.push(line) } },
      ...instanceOverrides,
    });
    instances.push(server);
    const url = await server.listen({ host: '127.0.0.1', port: 0 });
    return { url, api: createHttpCloudApi(url, TEST_REQUEST_TIMEOUT_MS) };
  }

  async function closeServer(): Promise<void> {
    await Promise.all(instances.map((instance) => instance.close()));
    await smtpServer.close();
    await database.dropDatabase();
  }

  const { url, api } = await startInstance(overrides).catch(async (error: unknown) => {
    await closeServer();
    throw error;
  });

  return {
    url,
    api,
    database,
    smtpServer,
    logLines,
    startInstance,
    close: closeServer,
    getLatestCode: smtpServer.getLatestCode,

    /** Signs in with a mailed code. An address gets at most five codes an hour. */
    async signIn(email = generateTestEmail()): Promise<CloudSession> {
      await unwrapResult(api.requestCode(email, 'en'));
      return unwrapResult(api.createSession(email, smtpServer.getLatestCode(email)));
    },

    async ageCodes(durationMinutes: number): Promise<void> {
      await database.queryRows(
        'update sign_in_codes set created_at = created_at - make_interval(mins => $1)',
        [durationMinutes],
      );
    },
  };
}
