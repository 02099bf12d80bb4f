import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { ApiErrorBody, ApiErrorCode } from '@/domain/apiErrors';

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalidRequest: 400,
  unauthorized: 401,
  wrongCode: 401,
  expiredCode: 401,
  unknownRoute: 404,
  unknownProfile: 404,
  unknownSound: 404,
  tooManyProfiles: 409,
  tooManyRobots: 409,
  profileDeleted: 410,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  tooManyCodes: 429,
  tooManyAttempts: 429,
  signInLocked: 429,
  rateLimited: 429,
  serverError: 500,
  mailUnavailable: 503,
};

/** The refusals of Fastify and its plugins that have a code other than `invalidRequest`. */
const FRAMEWORK_ERROR_CODES = ['payloadTooLarge', 'unsupportedMediaType', 'rateLimited'] as const;

/** A refusal that the protocol defines. Its message is sent to the client and is not logged. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

function createErrorBody(error: ApiError | FastifyError): ApiErrorBody {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message };
  }
  const { statusCode = STATUS_CODES.serverError, message } = error;
  if (statusCode >= STATUS_CODES.serverError) {
    return { code: 'serverError', message: 'internal server error' };
  }
  const code = FRAMEWORK_ERROR_CODES.find((candidate) => STATUS_CODES[candidate] === statusCode);
  return { code: code ?? 'invalidRequest', message };
}

export function handleError(
  error: ApiError | FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = createErrorBody(error);
  if (body.code === 'serverError') {
    request.log.error({ err: error }, 'request failed');
  }
  reply.code(STATUS_CODES[body.code]).send(body);
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('unknownRoute', `no route matches ${request.method} ${request.url}`);
}
