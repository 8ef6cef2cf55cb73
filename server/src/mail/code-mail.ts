import { MAILED_CODE_MINUTES } from '@companion/core/accounts';
import type { Language } from '@companion/core/fields';

import type { CodePurpose } from '../accounts/tables.ts';
import type { Mail } from './mailer.ts';

interface Wording {
  subject: string;
  before: string;
  after: string;
}

const wordings: Record<CodePurpose, Record<Language, Wording>> = {
  confirmEmail: {
    en: {
      subject: 'Confirm your e-mail address',
      before: 'To confirm this address, open More in Care Companion and enter this code:',
      after: `It works once, for ${MAILED_CODE_MINUTES} minutes. If you didn't ask for it, ignore this e-mail.`,
    },
    es: {
      subject: 'Confirma tu correo electrónico',
      before: 'Para confirmar esta dirección, abre Más en Care Companion y escribe este código:',
      after: `Sirve una sola vez, durante ${MAILED_CODE_MINUTES} minutos. Si no lo pediste, ignora este correo.`,
    },
  },
  resetPassword: {
    en: {
      subject: 'Reset your password',
      before: 'To choose a new password, enter this code in Care Companion:',
      after: `It works once, for ${MAILED_CODE_MINUTES} minutes. Don't share it with anyone. If you didn't ask for it, ignore this e-mail: your password stays the same.`,
    },
    es: {
      subject: 'Restablece tu contraseña',
      before: 'Para elegir una contraseña nueva, escribe este código en Care Companion:',
      after: `Sirve una sola vez, durante ${MAILED_CODE_MINUTES} minutos. No lo compartas con nadie. Si no lo pediste, ignora este correo: tu contraseña no cambia.`,
    },
  },
};

/** It holds nothing that a user typed, so nobody can write to a stranger through it. */
export function codeMail(
  { email, purpose, language }: { email: string; purpose: CodePurpose; language: Language },
  code: string,
): Mail {
  const { subject, before, after } = wordings[purpose][language];
  return { to: email, subject, text: [before, code, after].join('\n\n') };
}
