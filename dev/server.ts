import cors from '@fastify/cors';

import { generateRandomCode } from '../server/auth/secrets';
import { buildServer } from '../server/buildServer';
import type { Mailer } from '../server/mail/Mailer';
import { exitWithStartupError, formatErrorChain, runServer } from '../server/runServer';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './database';
import { API_PORT, PREVIEW_URL } from './ports';
import { TEST_LOGIN_CODE, TEST_LOGIN_DOMAIN } from './testLogin';

const consoleMailer: Mailer = {
  async sendMail({ to, subject }) {
    console.log(`Mail to ${to}: ${subject}`);
  },
};

function generateCode(email: string): string {
  return email.endsWith(`@${TEST_LOGIN_DOMAIN}`) ? TEST_LOGIN_CODE : generateRandomCode();
}

async function main() {
  try {
    await createDatabaseIfMissing(DEV_DATABASE_URL);
  } catch (error) {
    // Exit status 0 keeps the other processes of `npm run dev` running.
    console.log(
      `The API is off: cannot use PostgreSQL at DATABASE_URL (${formatErrorChain(error)}). ` +
        'The app runs without its cloud copy; docs/server.md has the setup.',
    );
    return;
  }
  const server = await buildServer({
    databaseUrl: DEV_DATABASE_URL,
    mailer: consoleMailer,
    generateCode,
    log: { level: 'warn' },
  });
  await server.register(cors, { origin: [PREVIEW_URL], methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  // The default is loopback, because anyone who reaches this server can use the test login.
  await runServer(server, process.env.HOST || 'localhost', API_PORT);
  console.log(`API: ${server.listeningOrigin}`);
  console.log(`Test login: parent@${TEST_LOGIN_DOMAIN}, code ${TEST_LOGIN_CODE}`);
}

main().catch(exitWithStartupError);
