import type { FastifyError, FastifyLoggerOptions, FastifyRequest } from 'fastify';

export type LogOptions = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

/** Logs the route's pattern, because a URL and an IP address can identify a family. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, url: request.routeOptions.url };
}

/** Omits the message and the details, where PostgreSQL and SMTP servers quote their input. */
function serializeError({ name, code, message, stack = '' }: FastifyError) {
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return { type: name, code, message: '[redacted]', stack: frames.join('\n') };
}

export function createLoggerOptions(options?: LogOptions) {
  return { ...options, serializers: { req: serializeRequest, err: serializeError } };
}
