export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** An instant as ISO 8601 text, as milliseconds since 1970, or as a Date. */
export type Moment = string | number | Date;

/** The instant `milliseconds` after `moment`, as the ISO text that the API and the database use. */
export function shifted(moment: Moment, milliseconds: number): string {
  return new Date(new Date(moment).getTime() + milliseconds).toISOString();
}

export function timeBetween(earlier: Moment, later: Moment): number {
  return new Date(later).getTime() - new Date(earlier).getTime();
}

/** For two instants in UTC, or two dates, which sort as text. */
export function earlierOf(one: string, other: string): string {
  return one < other ? one : other;
}

export function laterOf(one: string, other: string): string {
  return one > other ? one : other;
}
