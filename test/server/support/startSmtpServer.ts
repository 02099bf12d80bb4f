import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { listenOnLoopback } from './listenOnLoopback';

export async function startSmtpServer() {
  const latestMessages = new Map<string, string>();
  const refusedRecipients = new Set<string>();

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(refusedRecipients.has(address) ? new Error(`no mailbox ${address}`) : undefined);
    },
    onData(stream, { envelope }, callback) {
      text(stream).then((message) => {
        envelope.rcptTo.forEach(({ address }) => latestMessages.set(address, message));
        callback();
      }, callback);
    },
  });

  /** Returns the headers and the body as they were received. */
  function getLatestMessage(email: string): string {
    const message = latestMessages.get(email);
    if (message === undefined) {
      throw new Error(`no message was sent to "${email}"`);
    }
    return message;
  }

  function getLatestCode(email: string): string {
    const code = getLatestMessage(email).match(/^\d{6}$/m)?.[0];
    if (code === undefined) {
      throw new Error(`the last message to "${email}" has no line with a code`);
    }
    return code;
  }

  return {
    url: `smtp://${await listenOnLoopback(smtpServer.server)}`,
    refusedRecipients,
    getLatestMessage,
    getLatestCode,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
