import { shareOf } from '@companion/core/chart-axes';
import type { Chart, Line } from '@companion/core/reading-chart';

import { MEASURE_NAMES } from '@/features/readings/reading-names';

import type { Wording } from '../words/wording';
import { html, type Markup } from './html';

const PLOT = { left: 20, right: 247, top: 13, bottom: 90 };
const MOST_FULL_SIZE_MARKS = 60;

const xOf = (timestamp: number, { time }: Chart) =>
  PLOT.left + shareOf(timestamp, time) * (PLOT.right - PLOT.left);
const yOf = (value: number, { values }: Chart) =>
  PLOT.bottom - shareOf(value, values) * (PLOT.bottom - PLOT.top);

export function chartMarkup(chart: Chart, wording: Wording): Markup {
  return html`<svg viewBox="0 0 250 104">
    ${chart.values.ticks.map((value) => gridLine(value, yOf(value, chart)))}
    ${dateLabels(chart, wording)} ${chart.lines.map((line) => lineMarkup(line, chart))}
    ${chart.lines.length > 1 && legend(chart, wording)}
  </svg>`;
}

function gridLine(value: number, y: number): Markup {
  return html`<path d="M${PLOT.left} ${y}H${PLOT.right}" stroke="#bbb" stroke-width="0.4" />
    <text x="${PLOT.left - 4}" y="${y + 2.5}" text-anchor="end">${value}</text>`;
}

function dateLabels(chart: Chart, { format }: Wording): Markup[] {
  return chart.time.ticks.map((tick) => {
    const x = xOf(tick, chart);
    const anchor = ['start', 'middle', 'end'][Math.round(2 * shareOf(tick, chart.time))] ?? null;
    return html`<path d="M${x} ${PLOT.bottom}v3" stroke="#333" stroke-width="0.5" />
      <text x="${x}" y="${PLOT.bottom + 11}" text-anchor="${anchor}">${format.date(tick)}</text>`;
  });
}

function lineMarkup({ measure, points }: Line, chart: Chart): Markup {
  const places = points.map(({ timestamp, value }) => ({
    x: xOf(timestamp, chart),
    y: yOf(value, chart),
  }));
  const size = points.length > MOST_FULL_SIZE_MARKS ? 0.9 : 1.6;
  const path = places.map(({ x, y }) => `${x},${y}`).join(' ');
  return html`<polyline points="${path}" fill="none" stroke="#888" stroke-width="${size / 3}" />
    ${places.map((place) => mark(measure, place, size))}`;
}

/** The lines differ by the shape of their marks, since the page may be printed without colour. */
function mark(measure: Line['measure'], { x, y }: { x: number; y: number }, size: number): Markup {
  if (measure !== 'diastolic') return html`<circle cx="${x}" cy="${y}" r="${size}" />`;
  const square = `M${x - size} ${y - size}h${2 * size}v${2 * size}h${-2 * size}z`;
  return html`<path d="${square}" fill="#fff" stroke="#000" stroke-width="${size / 2.5}" />`;
}

function legend({ lines }: Chart, { i18n }: Wording): Markup[] {
  return lines.map(({ measure }, index) => {
    const x = PLOT.right - 90 + index * 48;
    return html`${mark(measure, { x, y: 4.5 }, 1.8)}
      <text x="${x + 5}" y="7">${i18n._(MEASURE_NAMES[measure])}</text>`;
  });
}
