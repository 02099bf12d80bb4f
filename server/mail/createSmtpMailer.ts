import { createTransport } from 'nodemailer';

import type { Mailer } from './Mailer';

/** Below the client's timeout, so that it can report an unresponsive mail server as such. */
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: sender });
    },
  };
}
