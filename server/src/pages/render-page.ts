import type { Passage } from '@companion/core/consent-text';
import type { Language } from '@companion/core/fields';
import escapeHtml from 'escape-html';

export interface Page {
  title: string;
  /** A link shown as a button, large enough for a relative. */
  action?: { label: string; href: string };
  passages: Passage[];
}

const APP_NAME = 'Elderly Care Companion';

const LINK_TO_OTHER_LANGUAGE = {
  en: '<a href="?language=es" lang="es">Español</a>',
  es: '<a href="?language=en" lang="en">English</a>',
};

const STYLE = `
  :root { color-scheme: light dark; --paper: #FAF7F0; --ink: #172422; --brand: #0B5750 }
  @media (prefers-color-scheme: dark) { :root { --paper: #0F1615; --ink: #F1EFE8; --brand: #7FD6C8 } }
  body {
    max-width: 40rem; margin: 0 auto; padding: 0.5rem 1rem 3rem; overflow-wrap: break-word;
    font: 1.0625rem/1.5 system-ui, sans-serif; background: var(--paper); color: var(--ink)
  }
  header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between }
  header * { padding: 0.75rem 0; color: var(--brand) }
  h1 { font-size: 1.875rem; line-height: 1.2 }
  h2 { margin: 1.75rem 0 0.25rem; font-size: 1.1875rem }
  p { margin: 0 }
  .action {
    display: block; padding: 1.25rem 1rem; border-radius: 18px; text-align: center;
    font-size: 1.75rem; font-weight: 700; text-decoration: none;
    background: var(--brand); color: var(--paper)
  }`;

export function renderPage({ title, action, passages }: Page, language: Language): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · ${APP_NAME}</title>
<style>${STYLE}</style>
</head>
<body>
<header><strong>${APP_NAME}</strong>${LINK_TO_OTHER_LANGUAGE[language]}</header>
<main>
<h1>${escapeHtml(title)}</h1>
${action ? `<a class="action" href="${escapeHtml(action.href)}">${escapeHtml(action.label)}</a>` : ''}
${passages.map(renderPassage).join('\n')}
</main>
</body>
</html>`;
}

function renderPassage({ title, text }: Passage): string {
  return `<h2>${escapeHtml(title)}</h2>\n<p>${escapeHtml(text)}</p>`;
}
