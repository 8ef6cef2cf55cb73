import { createTransport } from 'nodemailer';

import type { Config } from '../config.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport(config.SMTP_URL, { from: config.MAIL_FROM });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
