import { SECOND } from '@companion/core/durations';
import { createTransport } from 'nodemailer';
import { z } from 'zod';

import type { Config } from '../config.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const TIME_OUT = 15 * SECOND;

export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport(
    {
      url: config.SMTP_URL,
      connectionTimeout: TIME_OUT,
      greetingTimeout: TIME_OUT,
      socketTimeout: TIME_OUT,
    },
    { from: config.MAIL_FROM },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}

const recipientRefusal = z.object({ command: z.literal('RCPT TO'), responseCode: z.number() });

export function causeOfFailure(error: unknown): 'outage' | 'recipientBusy' | 'recipientUnknown' {
  const { data } = recipientRefusal.safeParse(error);
  if (!data) return 'outage';
  return data.responseCode >= 550 ? 'recipientUnknown' : 'recipientBusy';
}
