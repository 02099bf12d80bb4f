import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { MAX_SOUND_BYTES } from '@/domain/syncProtocol';

import type { Database } from '../database/schema';
import { idParamsSchema, soundBodySchema, soundQuerySchema } from './requestSchemas';
import { deleteAllSounds, putSound, readSoundBytes } from './sounds';

const SOUND_CONTENT_TYPE = 'application/octet-stream';

type Options = { database: Database };

export const registerSoundRoutes: FastifyPluginAsyncZod<Options> = async (scope, { database }) => {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(SOUND_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );

  scope.put(
    '/sync/sounds/:id',
    {
      bodyLimit: MAX_SOUND_BYTES,
      schema: { params: idParamsSchema, querystring: soundQuerySchema, body: soundBodySchema },
    },
    async ({ accountId, params, query, body }, reply) => {
      await putSound(database, accountId, { ...query, id: params.id }, body);
      return reply.code(204).send();
    },
  );

  scope.get(
    '/sync/sounds/:id',
    { schema: { params: idParamsSchema } },
    async ({ accountId, params }, reply) => {
      const bytes = await readSoundBytes(database, accountId, params.id);
      return reply.type(SOUND_CONTENT_TYPE).send(bytes);
    },
  );

  scope.delete('/sync/sounds', async ({ accountId }, reply) => {
    await deleteAllSounds(database, accountId);
    return reply.code(204).send();
  });
};
