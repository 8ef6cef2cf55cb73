import type { Summary } from '@companion/core/summary';
import { msg, plural } from '@lingui/core/macro';

import { listsInWords } from '../words/lists';
import { HEADINGS, WHEN_EMPTY, type Entry, type Wording } from '../words/wording';
import { html, type Markup } from './html';

/** More than these would push the readings off the first page, so the rest follow them. */
const ON_FIRST_PAGE = { changes: 5, appointments: 3 };
type LeadingList = keyof typeof ON_FIRST_PAGE;

export function listsMarkup(summary: Summary, wording: Wording) {
  const { i18n } = wording;
  const lists = listsInWords(summary, wording);

  function firstOf(name: LeadingList): Markup {
    const entries = lists[name];
    const count = entries.length - ON_FIRST_PAGE[name];
    const more = msg({
      message: plural(count, { one: '# more at the end.', other: '# more at the end.' }),
    });
    return html`<section>
      <h2>${i18n._(HEADINGS[name])}</h2>
      ${entries.length > 0 ? list(entries.slice(0, ON_FIRST_PAGE[name])) : i18n._(WHEN_EMPTY[name])}
      ${count > 0 && html`<em>${i18n._(more)}</em>`}
    </section>`;
  }

  function restOf(name: LeadingList) {
    const heading = i18n._(HEADINGS[name]);
    return sectionIfAny(
      i18n._(msg`${heading} (continued)`),
      lists[name].slice(ON_FIRST_PAGE[name]),
    );
  }

  return {
    leading: html`<div class="pair">${firstOf('changes')} ${firstOf('appointments')}</div>`,
    trailing: [
      restOf('changes'),
      restOf('appointments'),
      sectionIfAny(i18n._(HEADINGS.asNeeded), lists.asNeeded),
      sectionIfAny(i18n._(HEADINGS.skipped), lists.skipped),
      sectionIfAny(i18n._(HEADINGS.notes), lists.notes),
    ],
  };
}

function sectionIfAny(title: string, entries: Entry[]): Markup | null {
  if (entries.length === 0) return null;
  return html`<section>
    <h2>${title}</h2>
    ${list(entries)}
  </section>`;
}

function list(entries: Entry[]): Markup {
  const items = entries.map(
    ({ title, detail }) => html`<li><strong>${title}</strong> · ${detail}</li>`,
  );
  return html`<ul>
    ${items}
  </ul>`;
}
