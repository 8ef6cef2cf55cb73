import type { Summary } from '@companion/core/summary';
import { msg } from '@lingui/core/macro';

import { readingsParts, STATISTIC_NAMES, type ReadingsPart } from '../words/readings';
import { WHEN_EMPTY, type Wording } from '../words/wording';
import { chartMarkup } from './chart';
import { html, type Markup } from './html';

const STATISTICS = ['min', 'average', 'max', 'count'] as const;

export function readingsMarkup(summary: Summary, wording: Wording): Markup {
  const sections = readingsParts(summary, wording).map((part) => section(part, wording));
  const note = msg`Where there are many readings, a chart shows the highs and lows. The figures use them all.`;
  return html`<div class="pair">${sections}</div>
    ${isThinned(summary) && html`<small>${wording.i18n._(note)}</small>`}`;
}

function isThinned({ statistics, chartedReadings }: Summary): boolean {
  return statistics.some(
    ({ type, count }) => count > chartedReadings.filter((reading) => reading.type === type).length,
  );
}

function section({ title, unit, chart, rows }: ReadingsPart, wording: Wording): Markup {
  const content = chart
    ? [chartMarkup(chart, wording), table(rows, wording)]
    : html`<p>${wording.i18n._(WHEN_EMPTY.readings)}</p>`;
  return html`<section>
    <h2>${title} <small>${unit}</small></h2>
    ${content}
  </section>`;
}

function table(rows: ReadingsPart['rows'], { i18n }: Wording): Markup {
  const heads = STATISTICS.map(
    (column) => html`<th class="number">${i18n._(STATISTIC_NAMES[column])}</th>`,
  );
  return html`<table class="statistics">
    <thead>
      <tr class="heads">
        <th style="width: 36%"></th>
        ${heads}
      </tr>
    </thead>
    <tbody>
      ${rows.map(tableRow)}
    </tbody>
  </table>`;
}

function tableRow(row: ReadingsPart['rows'][number]): Markup {
  const cells = STATISTICS.map((column) => html`<td class="number">${row[column]}</td>`);
  return html`<tr>
    <th>${row.name}</th>
    ${cells}
  </tr>`;
}
