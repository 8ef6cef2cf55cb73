export interface Clock {
  /** The present instant, as ISO text in UTC. */
  now(): string;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };
