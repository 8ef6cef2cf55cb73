import { adherenceOf, type DoseCounts } from '@companion/core/adherence';
import type { DosesApart, Summary } from '@companion/core/summary';
import { msg, plural } from '@lingui/core/macro';

import { joined, type Entry, type Wording } from './wording';

export function percentInWords(counts: DoseCounts, { i18n }: Wording): string {
  const percent = adherenceOf(counts);
  return percent === null ? '—' : i18n._(msg`${percent}%`);
}

/** What the overall figure counts, and what stands apart from it. */
export function adherenceSentences(
  { doses, asNeeded, holds }: Summary,
  wording: Wording,
): string[] {
  const { taken, skipped } = doses;
  const due = taken + doses.missed;
  const counted = msg({
    message: plural(due, {
      0: 'No doses were due on these dates.',
      one: `${taken} of # dose confirmed as taken.`,
      other: `${taken} of ${due} doses confirmed as taken.`,
    }),
  });
  const skippedApart = msg({
    message: plural(skipped, {
      one: '# skipped dose is listed apart.',
      other: '# skipped doses are listed apart.',
    }),
  });

  const sentences = [counted];
  if (skipped > 0) sentences.push(skippedApart);
  if (asNeeded.length > 0) sentences.push(msg`Doses taken as needed are listed apart.`);
  return [
    ...sentences.map((sentence) => wording.i18n._(sentence)),
    ...holds.map((hold) => holdInWords(hold, wording)),
  ];
}

function holdInWords({ startedAt, endedAt }: Summary['holds'][number], { i18n, format }: Wording) {
  const start = format.date(startedAt);
  if (!endedAt) return i18n._(msg`All medications have been on hold since ${start}.`);
  const end = format.date(endedAt);
  return i18n._(msg`All medications were on hold from ${start} to ${end}.`);
}

export function dosesApartEntry(doses: DosesApart, { format }: Wording, { to }: Summary): Entry {
  const timesOn = new Map<string, number>();
  for (const date of doses.dates) timesOn.set(date, (timesOn.get(date) ?? 0) + 1);

  const days = [...timesOn].map(([date, times]) => {
    const day = date.slice(0, 4) === to.slice(0, 4) ? format.shortDate(date) : format.date(date);
    return (times > 1 ? `${day} (×${times})` : day).replaceAll(' ', '\u00a0');
  });
  return { title: doses.name, detail: joined(doses.doseText, doses.skipReason, days.join('; ')) };
}
