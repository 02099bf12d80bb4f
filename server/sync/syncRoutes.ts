import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { cloudProfileSchema, cloudRobotSchema } from '@/domain/syncProtocol';

import type { Database } from '../database/schema';
import { ApiError } from '../errors';
import { deleteProfile, putProfile } from './profiles';
import { readChanges } from './readChanges';
import { changesQuerySchema, idParamsSchema } from './requestSchemas';
import { putRobot } from './robots';

type Options = { database: Database };

function assertSameId(pathId: string, bodyId: string): void {
  if (pathId !== bodyId) {
    throw new ApiError('invalidRequest', `body id ${bodyId} differs from path id ${pathId}`);
  }
}

export const registerSyncRoutes: FastifyPluginAsyncZod<Options> = async (scope, { database }) => {
  scope.get('/sync', { schema: { querystring: changesQuerySchema } }, ({ accountId, query }) =>
    readChanges(database, accountId, query.since),
  );

  scope.put(
    '/sync/profiles/:id',
    { schema: { params: idParamsSchema, body: cloudProfileSchema } },
    async ({ accountId, params, body }) => {
      assertSameId(params.id, body.id);
      return putProfile(database, accountId, body);
    },
  );

  scope.delete(
    '/sync/profiles/:id',
    { schema: { params: idParamsSchema } },
    async ({ accountId, params }, reply) => {
      await deleteProfile(database, accountId, params.id);
      return reply.code(204).send();
    },
  );

  scope.put(
    '/sync/robots/:id',
    { schema: { params: idParamsSchema, body: cloudRobotSchema } },
    async ({ accountId, params, body }) => {
      assertSameId(params.id, body.id);
      return putRobot(database, accountId, body);
    },
  );
};
