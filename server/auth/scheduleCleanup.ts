import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/schema';
import { deleteExpiredSessions } from './sessions';
import { deleteExpiredCodes } from './signInCodes';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

/** Deletes expired codes and sessions now and every hour. Queries ignore them in the meantime. */
export async function scheduleCleanup(server: FastifyInstance, database: Database): Promise<void> {
  async function deleteExpiredRows() {
    try {
      await deleteExpiredCodes(database);
      await deleteExpiredSessions(database);
    } catch (error) {
      server.log.warn({ err: error }, 'cleanup of expired rows failed');
    }
  }

  await deleteExpiredRows();
  const timer = setInterval(deleteExpiredRows, CLEANUP_INTERVAL_MS);
  server.addHook('preClose', async () => clearInterval(timer));
}
