import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { registerAccountRoutes } from './auth/accountRoutes';
import { requireSession } from './auth/requireSession';
import { scheduleCleanup } from './auth/scheduleCleanup';
import { registerSignInRoutes, type CodeGenerator } from './auth/signInRoutes';
import { openDatabase } from './database/openDatabase';
import { handleError, handleUnknownRoute } from './errors';
import { createLoggerOptions, type LogOptions } from './logging';
import type { Mailer } from './mail/Mailer';
import { registerPageRoutes } from './pages/pageRoutes';
import { registerSoundRoutes } from './sync/soundRoutes';
import { registerSyncRoutes } from './sync/syncRoutes';

const MAX_JSON_BYTES = 16 * 1024;
const SIGN_IN_REQUESTS_PER_MINUTE = 300;
const TOKEN_REQUESTS_PER_MINUTE = 6000;
/** Closes a connection whose request never arrives completely. */
const RECEIVE_TIMEOUT_MS = 30_000;

/** The pages load their style sheet and fonts from this server, and run no script. */
const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    fontSrc: ["'self'"],
    imgSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

export type ServerOptions = {
  databaseUrl: string;
  mailer: Mailer;
  generateCode: CodeGenerator;
  /** Addresses or CIDR ranges whose X-Forwarded-For header identifies the client. */
  trustedProxies?: string[];
  /** For each IP address, on the two sign-in routes together. */
  signInRequestsPerMinute?: number;
  tokenRequestsPerMinute?: number;
  log?: LogOptions;
};

/** `close` ends only idle connections, and would wait for the keep-alive timeout of the others. */
function endKeepAliveOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });
}

/** Connects to the database, migrates it and returns a server that is ready to listen. */
export async function buildServer({
  databaseUrl,
  mailer,
  generateCode,
  trustedProxies,
  signInRequestsPerMinute = SIGN_IN_REQUESTS_PER_MINUTE,
  tokenRequestsPerMinute = TOKEN_REQUESTS_PER_MINUTE,
  log,
}: ServerOptions): Promise<FastifyInstance> {
  const server = fastify({
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: handleError,
    logger: createLoggerOptions(log),
    requestTimeout: RECEIVE_TIMEOUT_MS,
    trustProxy: trustedProxies,
  });
  const database = await openDatabase(databaseUrl, (error) =>
    server.log.warn({ err: error }, 'database connection lost'),
  );
  server.addHook('onClose', () => database.destroy());
  await scheduleCleanup(server, database);
  endKeepAliveOnClose(server);

  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.removeContentTypeParser('text/plain');
  await server.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  await server.register(rateLimit, { global: false, timeWindow: '1 minute' });

  server.get('/health', { logLevel: 'warn' }, async () => ({ status: 'ok' }));
  await server.register(registerPageRoutes);
  await server.register(registerSignInRoutes, {
    database,
    mailer,
    generateCode,
    requestsPerMinute: signInRequestsPerMinute,
  });
  await server.register(async (scope) => {
    requireSession(scope, database, tokenRequestsPerMinute);
    await scope.register(registerAccountRoutes, { database });
    await scope.register(registerSyncRoutes, { database });
    await scope.register(registerSoundRoutes, { database });
  });
  return server;
}
