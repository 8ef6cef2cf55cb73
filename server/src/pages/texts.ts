import { CONSENT_TOPICS, FURTHER_TOPICS, PRIVACY_TEXT } from '@companion/core/consent-text';
import { DISCLAIMER } from '@companion/core/disclaimer';
import type { Language } from '@companion/core/fields';

import type { Page } from './render-page.ts';

const en = (contact: string) => ({
  privacyTitle: 'Privacy policy',
  disclaimerTitle: 'Not medical advice',
  questions: {
    title: 'Questions',
    text: `To ask about your data, or to have it corrected or deleted, write to ${contact}.`,
  },
  deletionTitle: 'How to delete your account',
  deletion: [
    {
      title: 'In the app',
      text: 'Sign in, open More, choose “Delete account” and enter your password. It cannot be undone.',
    },
    {
      title: 'Without the app',
      text: `Write to ${contact} from the account's e-mail address, and ask for it to be deleted.`,
    },
    {
      title: 'What is deleted',
      text: 'Your account, and each relative whose care circle you own, with their medications, doses, appointments and readings. Their phones are unlinked, their reminders stop, and their other caregivers lose access.',
    },
    {
      title: 'What stays',
      text: "What you recorded in someone else's care circle stays in that relative's record, without your name.",
    },
    {
      title: 'To delete less',
      text: "In More you can also delete one relative's health data, remove a relative or withdraw your consent, and keep your account.",
    },
  ],
});

const es: typeof en = (contact) => ({
  privacyTitle: 'Política de privacidad',
  disclaimerTitle: 'No es consejo médico',
  questions: {
    title: 'Preguntas',
    text: `Para preguntar por tus datos, o pedir que se corrijan o se eliminen, escribe a ${contact}.`,
  },
  deletionTitle: 'Cómo eliminar tu cuenta',
  deletion: [
    {
      title: 'En la aplicación',
      text: 'Inicia sesión, abre Más, elige «Eliminar la cuenta» y escribe tu contraseña. No se puede deshacer.',
    },
    {
      title: 'Sin la aplicación',
      text: `Escribe a ${contact} desde el correo de la cuenta y pide que se elimine.`,
    },
    {
      title: 'Qué se elimina',
      text: 'Tu cuenta y cada familiar de cuyo círculo eres titular, con sus medicamentos, tomas, citas y mediciones. Sus teléfonos se desvinculan, sus recordatorios dejan de sonar y las demás personas que los cuidan pierden el acceso.',
    },
    {
      title: 'Qué se conserva',
      text: 'Lo que registraste en el círculo de cuidados de otra persona queda en el historial de ese familiar, sin tu nombre.',
    },
    {
      title: 'Para eliminar menos',
      text: 'En Más también puedes eliminar los datos de salud de un familiar, quitar a un familiar o retirar tu consentimiento, y conservar tu cuenta.',
    },
  ],
});

const TEXTS = { en, es };

export function privacyPage(language: Language, contact: string): Page {
  const { privacyTitle, disclaimerTitle, questions } = TEXTS[language](contact);
  const policy = [...CONSENT_TOPICS, ...FURTHER_TOPICS].map(
    (topic) => PRIVACY_TEXT[language][topic],
  );
  const disclaimer = { title: disclaimerTitle, text: DISCLAIMER[language] };
  return { title: privacyTitle, passages: [...policy, disclaimer, questions] };
}

export function deletionPage(language: Language, contact: string): Page {
  const { deletionTitle, deletion } = TEXTS[language](contact);
  return { title: deletionTitle, passages: [...deletion, PRIVACY_TEXT[language].afterDeleting] };
}
