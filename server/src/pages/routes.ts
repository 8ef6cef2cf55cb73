import { language as languageSchema, type Language } from '@companion/core/fields';
import { z } from 'zod';

import type { App } from '../app.ts';
import type { Services } from '../services.ts';
import { renderPage } from './render-page.ts';
import { deletionPage, privacyPage } from './texts.ts';

const PAGES = [
  { path: '/privacy', summary: 'The privacy policy, as a web page', write: privacyPage },
  {
    path: '/delete-account',
    summary: 'How to delete an account, as a web page',
    write: deletionPage,
  },
];

/** The two public pages that the app stores ask for. */
export function pageRoutes(app: App, { config }: Services): void {
  const contact = config.PRIVACY_CONTACT ?? config.MAIL_FROM;
  const querystring = z.object({ language: languageSchema.optional() });

  for (const { path, summary, write } of PAGES) {
    const options = { config: { access: 'anyone' }, schema: { summary, querystring } } as const;
    app.get(path, options, ({ query, headers }, reply) => {
      const language = query.language ?? browserLanguage(headers['accept-language']);
      return reply
        .type('text/html; charset=utf-8')
        .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
        .send(renderPage(write(language, contact), language));
    });
  }
}

/** The first of our languages in the browser's list, which comes in order of preference. */
function browserLanguage(accepted = ''): Language {
  return languageSchema.catch('en').parse(/\b(en|es)\b/.exec(accepted)?.[0]);
}
