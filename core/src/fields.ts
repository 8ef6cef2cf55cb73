import { z } from 'zod';

import { daysBetween } from './calendar.ts';

// Inputs are checked in full. Records that the server sends use the plain `sent…` types, which
// describe the format without paying to check it on every row of a long list.

export const sentId = z.string().meta({ format: 'uuid' });
export const sentInstant = z.string().meta({ format: 'date-time' });
export const sentDate = z.string().meta({ format: 'date' });

export const id = z.guid().toLowerCase();

const NUL_OR_LONE_SURROGATE = /[\0\ud800-\udfff]/u;

/** A string that PostgreSQL can store unchanged. */
export const storableString = z
  .string()
  .refine(
    (value) => !NUL_OR_LONE_SURROGATE.test(value),
    /* i18n */ 'This holds a character that cannot be saved.',
  );

export function requiredText(maxLength: number) {
  return storableString.trim().min(1).max(maxLength);
}

/** Absent, null and blank all become null. */
export function optionalText(maxLength: number) {
  return storableString.trim().max(maxLength).nullable().default(null).overwrite(blankToNull);
}

function blankToNull(value: string | null): string | null {
  return value === '' ? null : value;
}

const isLivingYear = (value: string) => value >= '1900' && value < '2100';
const CHECK_THE_YEAR = /* i18n */ 'Use a year from 1900 to 2099.';

export const date = z.iso.date({ abort: true }).refine(isLivingYear, CHECK_THE_YEAR);

const NOT_AN_INSTANT = 'Use a date and time with its offset, like 2027-03-01T09:05:00+01:00.';

/** '2027-03-01 09:05+0100' becomes '2027-03-01T09:05:00+01:00'. */
function writtenInFull(instant: string): string {
  return instant
    .replace(' ', 'T')
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/(T.*[+-]\d\d)$/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

/** An ISO 8601 instant, rewritten in UTC so that two of them compare as text. */
export const instant = z
  .string()
  .trim()
  .max(64, { abort: true })
  .toUpperCase()
  .overwrite(writtenInFull)
  .check(z.iso.datetime({ offset: true, abort: true, error: NOT_AN_INSTANT }))
  .refine(isLivingYear, CHECK_THE_YEAR)
  .transform((value) => new Date(value).toISOString());

/** '8:00', '08.00' and '08:00:00' all become '08:00'. */
export const wallTime = z
  .string()
  .trim()
  .overwrite((value) => value.replace(/^(\d\d?)[:.,h](\d\d)(:00)?$/, '$1:$2').padStart(5, '0'))
  .refine((value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value), /* i18n */ 'Use a time like 08:30.');

/** Different times of day, put in order. */
export function wallTimes(most: number) {
  return z
    .array(wallTime)
    .max(most)
    .refine((all) => new Set(all).size === all.length, /* i18n */ 'The same time is listed twice.')
    .overwrite((all) => [...all].sort());
}

export const timeZone = z
  .string()
  .trim()
  .max(64)
  .transform((value, context) => {
    const known = knownZoneName(value);
    if (known) return known;
    context.addIssue({ code: 'custom', message: /* i18n */ 'Use a time zone like Europe/Madrid.' });
    return z.NEVER;
  });

function knownZoneName(name: string): string | null {
  // Intl also accepts offsets such as +01:00, which would ignore summer time.
  if (!/^[a-z]/i.test(name)) return null;
  try {
    const resolved = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
    // Intl mends the case, but also swaps some current names for old ones (Kolkata for Calcutta).
    return /^[A-Z][a-z]+(\/[A-Z][a-z]+(_[A-Z][a-z]+)*)+$/.test(name) ? name : resolved;
  } catch {
    return null;
  }
}

export const phoneNumber = optionalText(30).refine(
  (value) => value === null || /^\+?\d{3,15}$/.test(dialableNumber(value)),
  /* i18n */ 'Use a phone number like +34 600 123 456.',
);

export function dialableNumber(typed: string): string {
  // Numbers copied from a phone's contacts bring invisible direction marks and typographic hyphens.
  return typed.replace(/[\s()./\u200e-\u2015\u202a-\u202e-]/g, '');
}

/** A number, or one as people type it: '0.5', '0,5', '.5', '1/2' or '½'. */
export const typedNumber = z.union([z.number(), z.string().max(20)]).transform((value, context) => {
  if (typeof value === 'number') return value;
  const spelled = value
    .trim()
    .replace(/\s*½$|(^|\s+)1\/2$/, '.5')
    .replace(',', '.');
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(spelled)) {
    const message =
      /* i18n */ 'This could be thousands or decimals. Leave out the separator, or use two decimals at most.';
    context.addIssue({ code: 'custom', message });
  } else if (!/^(\d+\.?\d*|\.\d+)$/.test(spelled)) {
    context.addIssue({ code: 'custom', message: /* i18n */ 'Enter a number.' });
  }
  return Number(spelled);
});

export const language = z.enum(['en', 'es']);
export type Language = z.output<typeof language>;

export const byId = z.object({ id });
export const byRelative = z.object({ relativeId: id });

const LONGEST_RANGE_DAYS = 3660;

function isOrderedRange({ from, to }: { from?: string; to?: string }): boolean {
  return !from || !to || from <= to;
}

function isShortRange({ from, to }: { from?: string; to?: string }): boolean {
  return !from || !to || daysBetween(from, to) <= LONGEST_RANGE_DAYS;
}

/** A span of one relative's dates. An end that is left out is open. */
export const byRelativeAndDates = byRelative
  .extend({ from: date.optional(), to: date.optional() })
  .refine(isOrderedRange, { path: ['to'], error: /* i18n */ 'The end is before the start.' })
  .refine(isShortRange, { path: ['from'], error: /* i18n */ 'Choose ten years at most.' });
