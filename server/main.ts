import { generateRandomCode } from './auth/secrets';
import { buildServer } from './buildServer';
import { createSmtpMailer } from './mail/createSmtpMailer';
import { exitWithStartupError, runServer } from './runServer';
import { readSettings } from './settings';

async function main() {
  const settings = readSettings(process.env);
  const server = await buildServer({
    databaseUrl: settings.DATABASE_URL,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    generateCode: generateRandomCode,
    trustedProxies: settings.TRUST_PROXY,
  });
  await runServer(server, settings.HOST, settings.PORT);
}

main().catch(exitWithStartupError);
