import type { FastifyInstance } from 'fastify';

/** Equals the client's request timeout, after which no client waits for a response. */
const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Returns the messages of `error` and its causes. */
export function formatErrorChain(error: unknown): string {
  // A refused connection to a host with several addresses has an empty message of its own.
  if (error instanceof AggregateError) {
    return error.errors.map(formatErrorChain).join(', ');
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause ? `${error.message}: ${formatErrorChain(error.cause)}` : error.message;
}

export function exitWithStartupError(error: unknown): never {
  console.error(`The server cannot start.\n${formatErrorChain(error)}`);
  process.exit(1);
}

/** Listens until SIGINT or SIGTERM, then completes the requests in progress and closes. */
export async function runServer(server: FastifyInstance, host: string, port: number) {
  async function stopServer(signal: NodeJS.Signals) {
    server.log.info({ signal }, 'server stopping');
    setTimeout(() => {
      server.log.error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    await server.close();
  }

  process.on('SIGINT', stopServer).on('SIGTERM', stopServer);
  await server.listen({ host, port });
}
