import { DISCLAIMER } from '@companion/core/disclaimer';
import type { Language } from '@companion/core/fields';
import type { Summary } from '@companion/core/summary';
import { msg } from '@lingui/core/macro';

import { adherenceSentences, percentInWords } from '../words/adherence';
import { datesInWords, HEADINGS, joined, type Wording } from '../words/wording';
import { cssString, html, type Markup } from './html';
import { listsMarkup } from './lists';
import { medicationsMarkup } from './medications';
import { readingsMarkup } from './readings';
import { STYLES } from './styles';

const MOST_MEDICATIONS_AT_FULL_SPACING = 8;

export function summaryDocument(summary: Summary, wording: Wording, language: Language): Markup {
  const title = joined(summary.displayName, datesInWords(summary, wording));
  const isDense = summary.medications.length > MOST_MEDICATIONS_AT_FULL_SPACING;
  const lists = listsMarkup(summary, wording);
  const content = [
    header(summary, wording),
    html`<small class="disclaimer">${DISCLAIMER[language]}</small>`,
    adherence(summary, wording),
    medicationsMarkup(summary, wording),
    lists.leading,
    readingsMarkup(summary, wording),
    lists.trailing,
  ];

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${STYLES} ${pageFooter(title)}
      </head>
      <body class="${isDense && 'dense'}">
        ${content}
      </body>
    </html>`;
}

function header(summary: Summary, wording: Wording): Markup {
  const { i18n, format } = wording;
  const date = format.date(summary.preparedAt);
  const city = format.city();
  return html`<header>
    <div>
      <h1>${summary.displayName}</h1>
      <p>${joined(i18n._(HEADINGS.summary), datesInWords(summary, wording))}</p>
    </div>
    <small>
      Elderly Care Companion<br />${i18n._(msg`Prepared on ${date}`)}<br />
      ${i18n._(msg`Time zone: ${city}`)}
    </small>
  </header>`;
}

function adherence(summary: Summary, wording: Wording): Markup {
  return html`<section class="adherence">
    <strong>${percentInWords(summary.doses, wording)}</strong>
    <div>
      <p class="title">${wording.i18n._(HEADINGS.adherence)}</p>
      <p>${adherenceSentences(summary, wording).join(' ')}</p>
    </div>
  </section>`;
}

/** Says whose page it is, should the pages come apart. A web view that lacks these rules skips them. */
function pageFooter(title: string): Markup {
  return html`<style>
    @page {
      font:
        7.5pt Roboto,
        Helvetica,
        sans-serif;
      @bottom-left {
        content: ${cssString(title)};
      }
      @bottom-right {
        content: counter(page) ' / ' counter(pages);
      }
    }
  </style>`;
}
