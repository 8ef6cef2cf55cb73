import { DAY, type Moment, shifted, timeBetween } from './durations.ts';

// Dates are 'YYYY-MM-DD' and wall times 'HH:mm'. This file also runs on phones, where Hermes has no
// Temporal and an unreliable `formatToParts`, which the time-zone libraries depend on.

export function addDays(date: string, days: number): string {
  return shifted(date, days * DAY).slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return timeBetween(from, to) / DAY;
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function localDateOf(moment: Moment, timeZone: string): string {
  return wallClockOf(moment, timeZone).slice(0, 10);
}

export function localTimeOf(moment: Moment, timeZone: string): string {
  return wallClockOf(moment, timeZone).slice(11, 16);
}

/** How far the zone's clocks are ahead of UTC at that moment, in milliseconds. */
export function utcOffsetOf(moment: Moment, timeZone: string): number {
  const wholeMinute = new Date(moment).setUTCSeconds(0, 0);
  return timeBetween(wholeMinute, `${wallClockOf(moment, timeZone)}:00Z`);
}

/**
 * The instant that someone means by a date and a time that they typed. A time that the clock change
 * skips moves forward by the gap, and a repeated one is the first.
 */
export function instantOf(date: string, time: string, timeZone: string): string {
  const asUtc = `${date}T${time}:00Z`;
  const beforeChange = shifted(asUtc, -utcOffsetOf(shifted(asUtc, -DAY), timeZone));
  const afterChange = shifted(asUtc, -utcOffsetOf(shifted(asUtc, DAY), timeZone));
  const showsThatTime = (instant: string) => localTimeOf(instant, timeZone) === time;
  return [beforeChange, afterChange].find(showsThatTime) ?? beforeChange;
}

const wallClocks = new Map<string, Intl.DateTimeFormat>();

function wallClockOf(moment: Moment, timeZone: string): string {
  const wallClock =
    wallClocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  wallClocks.set(timeZone, wallClock);
  const [day, month, year, hour, minute] = wallClock.format(new Date(moment)).split(/\D+/);
  return `${[year, month, day].join('-')}T${[hour, minute].join(':')}`;
}
