import type { Mail, Mailer } from '../src/mail/mailer.ts';

export interface RecordingMailer extends Mailer {
  sent: Mail[];
}

export function createRecordingMailer(onMail?: (mail: Mail) => void): RecordingMailer {
  const sent: Mail[] = [];
  return {
    sent,
    async send(mail) {
      sent.push(mail);
      onMail?.(mail);
    },
  };
}
