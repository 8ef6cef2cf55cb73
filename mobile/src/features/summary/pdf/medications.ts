import type { Summary } from '@companion/core/summary';
import { msg } from '@lingui/core/macro';

import { medicationLines, type MedicationLine } from '../words/medications';
import { HEADINGS, WHEN_EMPTY, type Wording } from '../words/wording';
import { html, type Markup } from './html';

export function medicationsMarkup(summary: Summary, wording: Wording): Markup {
  const { i18n } = wording;
  const { current, stopped } = medicationLines(summary, wording);
  const none = html`<tr>
    <td colspan="5">${i18n._(WHEN_EMPTY.current)}</td>
  </tr>`;

  return html`${table(i18n._(HEADINGS.current), current.length > 0 ? current.map(row) : [none], wording)}
  ${stopped.length > 0 && table(i18n._(HEADINGS.stopped), stopped.map(row), wording)}`;
}

/** The title is in the table's head, which is repeated when the table runs on to another page. */
function table(title: string, rows: Markup[], { i18n }: Wording): Markup {
  const dose = i18n._(msg({ message: 'Dose', context: 'summary' }));
  const schedule = i18n._(msg({ message: 'Schedule', context: 'summary' }));
  return html`<section>
    <table>
      ${[24, 16, 33, 7, 20].map((percent) => html`<col style="width: ${percent}%" />`)}
      <thead>
        <tr class="heads">
          <th class="title">${title}</th>
          <th>${dose}</th>
          <th>${schedule}</th>
          <th colspan="2">${i18n._(HEADINGS.adherence)}</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  </section>`;
}

function row({ name, doseText, schedule, standing, percent, counts }: MedicationLine): Markup {
  return html`<tr>
    <th>${name}</th>
    <td>${doseText}</td>
    <td>${schedule}${standing && html` · <strong>${standing}</strong>`}</td>
    <td class="number"><strong>${percent}</strong></td>
    <td>${counts}</td>
  </tr>`;
}
