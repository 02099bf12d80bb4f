import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Database } from '../database/schema';
import { hashText } from './secrets';
import { authenticateToken } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set in the scope of `requireSession`. */
    accountId: string;
  }
}

/** Returns an empty string, which matches no session, when the request has no bearer token. */
export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
}

/** Makes every route of `scope` check the token and its rate limit before it reads a body. */
export function requireSession(
  scope: FastifyInstance,
  database: Database,
  requestsPerMinute: number,
): void {
  scope.decorateRequest('accountId', '');
  scope.addHook(
    'preParsing',
    scope.rateLimit({
      max: requestsPerMinute,
      keyGenerator: (request) => hashText(getBearerToken(request)),
    }),
  );
  scope.addHook('preParsing', async (request, reply) => {
    // The HTTP caches of iOS and Android would otherwise keep records and recordings on disk.
    reply.header('cache-control', 'no-store');
    request.accountId = await authenticateToken(database, getBearerToken(request));
  });
}
