import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Format } from '@/ui/format';

/** The screen and the PDF share their words, but the PDF may be in another language. */
export interface Wording {
  i18n: I18n;
  format: Format;
}

/** One item of a list. */
export interface Entry {
  title: string;
  detail: string;
}

export const HEADINGS = {
  summary: msg`Doctor summary`,
  adherence: msg`Adherence (self-reported)`,
  current: msg`Current medications`,
  stopped: msg`No longer taken`,
  changes: msg`Started, changed or stopped`,
  appointments: msg`Coming appointments`,
  asNeeded: msg`Taken as needed`,
  skipped: msg`Skipped doses`,
  notes: msg`Notes on medications`,
};

export const WHEN_EMPTY = {
  current: msg`No current medications are recorded.`,
  changes: msg`No changes on these dates.`,
  readings: msg`No readings on these dates.`,
  appointments: msg`No appointments are coming up.`,
};

export function joined(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function datesInWords({ from, to }: { from: string; to: string }, { format }: Wording) {
  return from === to ? format.date(to) : `${format.date(from)} – ${format.date(to)}`;
}
