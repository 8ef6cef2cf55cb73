import type { Subscribe } from './subscription';

export interface Clock {
  now: () => Date;
  /** Fires as each minute begins, and when the app comes to the foreground. */
  onTick: Subscribe<Date>;
}
