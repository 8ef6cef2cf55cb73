import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

// Temporal is slow, and most families ask for the same few times.
const instants = new LRUCache<string, string>({
  max: 20_000,
  memoMethod: (zoned) =>
    new Date(Temporal.ZonedDateTime.from(zoned).epochMilliseconds).toISOString(),
});

/** A time that a clock change skips moves forward by the gap, and a repeated one is the first. */
export function zonedInstant(date: string, time: string, timeZone: string): string {
  return instants.memo(`${date}T${time}[${timeZone}]`);
}
