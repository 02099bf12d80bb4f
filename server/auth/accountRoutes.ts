import type { FastifyPluginAsync } from 'fastify';

import type { Database } from '../database/schema';
import { getBearerToken } from './requireSession';
import { deleteSession } from './sessions';

type Options = { database: Database };

export const registerAccountRoutes: FastifyPluginAsync<Options> = async (scope, { database }) => {
  scope.delete('/auth/session', async (request, reply) => {
    await deleteSession(database, getBearerToken(request));
    return reply.code(204).send();
  });

  scope.delete('/account', async ({ accountId }, reply) => {
    // The foreign keys cascade to every record, sound and session.
    await database.deleteFrom('accounts').where('id', '=', accountId).execute();
    return reply.code(204).send();
  });
};
