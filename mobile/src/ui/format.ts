import { addDays, daysBetween, localDateOf, localTimeOf } from '@companion/core/calendar';
import type { Moment } from '@companion/core/durations';
import type { Language } from '@companion/core/fields';
import { msg } from '@lingui/core/macro';
import type { Locale } from '@/device/locale';
import { createI18n } from '@/locales/i18n';
import { cityName } from './city-name';

type Settings = {
  locale: Pick<Locale, 'language' | 'languageTag' | 'timeZone' | 'uses24HourClock'>;
  /** By default, the phone's. */
  language?: Language;
  timeZone?: string;
};

export type Format = ReturnType<typeof createFormat>;

const WALL_DATE = /^\d{4}-\d\d-\d\d$/;
const WALL_TIME = /^\d\d:\d\d$/;
const A_SUNDAY = '2023-12-31';

const nearDays = new Map([
  [-1, msg`yesterday`],
  [0, msg`today`],
  [1, msg`tomorrow`],
]);

/**
 * Dates take an instant or a 'YYYY-MM-DD', and times an instant or an 'HH:mm'. An instant is shown
 * as the clocks of `timeZone` show it; a wall value is never shifted.
 */
export function createFormat({
  locale,
  language = locale.language,
  timeZone = locale.timeZone,
}: Settings) {
  const tag = language === locale.language ? locale.languageTag : language;
  const { uses24HourClock } = locale;
  const i18n = createI18n(language);

  function dateOf(value: Moment): string {
    return typeof value === 'string' && WALL_DATE.test(value)
      ? value
      : localDateOf(value, timeZone);
  }

  function dateAs(options: Intl.DateTimeFormatOptions) {
    return (value: Moment) => dateFormat(tag, options).format(new Date(dateOf(value)));
  }

  function time(value: Moment): string {
    const wall =
      typeof value === 'string' && WALL_TIME.test(value) ? value : localTimeOf(value, timeZone);
    if (uses24HourClock) return wall;
    const twelveHour = dateFormat(tag, { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });
    return twelveHour.format(new Date(`${A_SUNDAY}T${wall}:00Z`)).replace(/\s/g, '\u00a0');
  }

  function nearDay(value: Moment, now: Moment): string | undefined {
    const word = nearDays.get(daysBetween(dateOf(now), dateOf(value)));
    return word && i18n._(word);
  }

  const shortDate = dateAs({ day: 'numeric', month: 'short' });
  const date = dateAs({ day: 'numeric', month: 'short', year: 'numeric' });
  const weekdayDate = dateAs({ weekday: 'short', day: 'numeric', month: 'short' });
  const longDate = dateAs({ weekday: 'long', day: 'numeric', month: 'long' });

  function dayInSentence(value: Moment, now: Moment): string {
    const isThisYear = dateOf(value).slice(0, 4) === dateOf(now).slice(0, 4);
    return nearDay(value, now) ?? (isThisYear ? weekdayDate(value) : date(value));
  }

  const day = (value: Moment, now: Moment) => capitalized(dayInSentence(value, now));

  return {
    time,
    shortDate,
    date,
    longDate: (value: Moment) => capitalized(longDate(value)),
    month: dateAs({ month: 'short' }),
    dayOfMonth: dateAs({ day: 'numeric' }),
    /** "Today", "Yesterday", "Tomorrow", or else the date. */
    day,
    dayInSentence,
    dayAndTime: (instant: Moment, now: Moment) => `${day(instant, now)}, ${time(instant)}`,
    /** For the middle of a sentence: the time, after its day unless that is today. */
    moment: (instant: Moment, now: Moment) =>
      dateOf(instant) === dateOf(now)
        ? time(instant)
        : `${dayInSentence(instant, now)}, ${time(instant)}`,
    /** Monday is 1. */
    weekday: (weekday: number, length: 'long' | 'short' = 'long') =>
      capitalized(dateAs({ weekday: length })(addDays(A_SUNDAY, weekday))),
    /** Up to two decimals, or exactly `decimals`. Never grouped, so that it can be typed back. */
    number: (value: number, decimals?: number) =>
      numberFormat(tag, {
        useGrouping: false,
        minimumFractionDigits: decimals ?? 0,
        maximumFractionDigits: decimals ?? 2,
      }).format(value),
    city: (zone = timeZone) => cityName(zone, language),
  };
}

function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

// Making an Intl formatter costs far more than using one.
function cached<Options, Formatter>(create: (tag: string, options: Options) => Formatter) {
  const made = new Map<string, Formatter>();
  return (tag: string, options: Options) => {
    const key = tag + JSON.stringify(options);
    const formatter = made.get(key) ?? create(tag, options);
    made.set(key, formatter);
    return formatter;
  };
}

const dateFormat = cached(
  (tag, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' }),
);
const numberFormat = cached(
  (tag, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(tag, options),
);
