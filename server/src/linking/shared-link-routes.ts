import { enteredCodeSchema, spacedCode } from '@companion/core/link-codes';

import type { App } from '../app.ts';
import { pageQuery, sendPage } from '../pages/send-page.ts';

/** As the app declares it in app.config.ts. */
const APP_SCHEME = 'carecompanion';

/** By the screen of the app that each page opens. */
const TEXTS = {
  'enter-code': {
    en: {
      title: 'Your code',
      label: 'Open the app',
      help: {
        title: 'If it does not open',
        text: 'Install Elderly Care Companion on this phone. Then come back here and press the button.',
      },
    },
    es: {
      title: 'Su código',
      label: 'Abrir la aplicación',
      help: {
        title: 'Si no se abre',
        text: 'Instale Elderly Care Companion en este teléfono. Después vuelva aquí y pulse el botón.',
      },
    },
  },
  join: {
    en: {
      title: 'Your invitation',
      label: 'Open the app',
      help: {
        title: 'New to the app?',
        text: 'Install Elderly Care Companion and create your own account. Then come back here and press the button.',
      },
    },
    es: {
      title: 'Tu invitación',
      label: 'Abrir la aplicación',
      help: {
        title: '¿Aún no la usas?',
        text: 'Instala Elderly Care Companion y crea tu propia cuenta. Después vuelve aquí y pulsa el botón.',
      },
    },
  },
};

/**
 * Messaging apps make only web addresses tappable, so a shared code reaches the app through a page.
 * The page never looks the code up: it can neither use it nor tell whether it is good.
 */
export function sharedLinkRoutes(app: App): void {
  for (const [screen, texts] of Object.entries(TEXTS)) {
    app.get(
      `/${screen}/:code`,
      {
        config: { access: 'anyone' },
        schema: {
          summary: 'A web page that opens the app with a code filled in',
          params: enteredCodeSchema,
          querystring: pageQuery,
        },
      },
      (request, reply) =>
        sendPage(request, reply, (language) => {
          const { code } = request.params;
          const { title, label, help } = texts[language];
          return {
            title: `${title}: ${spacedCode(code).replace(' ', '\u00a0')}`,
            action: { label, href: `${APP_SCHEME}://${screen}?code=${code}` },
            passages: [help],
          };
        }),
    );
  }
}
