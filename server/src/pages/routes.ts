import type { App } from '../app.ts';
import type { Services } from '../services.ts';
import { pageQuery, sendPage } from './send-page.ts';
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

  for (const { path, summary, write } of PAGES) {
    app.get(
      path,
      { config: { access: 'anyone' }, schema: { summary, querystring: pageQuery } },
      (request, reply) => sendPage(request, reply, (language) => write(language, contact)),
    );
  }
}
