import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { codeRequestSchema, sessionRequestSchema } from '@/domain/signIn';

import type { Database } from '../database/schema';
import { ApiError } from '../errors';
import { negotiateLanguage } from '../locales/languages';
import { composeSignInMail } from '../mail/composeSignInMail';
import type { Mailer } from '../mail/Mailer';
import { issueCode, redeemCode } from './signInCodes';

export type CodeGenerator = (email: string) => string;

type Options = {
  database: Database;
  mailer: Mailer;
  generateCode: CodeGenerator;
  requestsPerMinute: number;
};

export const registerSignInRoutes: FastifyPluginAsyncZod<Options> = async (scope, options) => {
  const { database, mailer, generateCode, requestsPerMinute } = options;

  scope.addHook('preParsing', scope.rateLimit({ max: requestsPerMinute }));

  scope.post('/auth/code', { schema: { body: codeRequestSchema } }, async (request, reply) => {
    const { email } = request.body;
    const code = generateCode(email);
    const mail = composeSignInMail(email, code, negotiateLanguage(request));
    await issueCode(database, email, code, async () => {
      try {
        await mailer.sendMail(mail);
      } catch (error) {
        request.log.error({ err: error }, 'sign-in mail was not sent');
        throw new ApiError('mailUnavailable', 'the mail server did not accept the message');
      }
    });
    return reply.code(204).send();
  });

  scope.post('/auth/session', { schema: { body: sessionRequestSchema } }, ({ body }, reply) => {
    reply.header('cache-control', 'no-store');
    return redeemCode(database, body.email, body.code);
  });
};
