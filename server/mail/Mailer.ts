export type Mail = { to: string; subject: string; text: string; html: string };

export type Mailer = {
  /** Resolves when the mail server has accepted the message. */
  sendMail(mail: Mail): Promise<void>;
};
