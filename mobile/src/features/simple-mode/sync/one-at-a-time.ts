/**
 * Each call is answered by a run that begins after it, and runs never overlap. Calls made during
 * one run share the next.
 */
export function oneAtATime<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let latest: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | undefined;

  return () => {
    waiting ??= Promise.allSettled([latest]).then(() => {
      waiting = undefined;
      return work();
    });
    latest = waiting;
    return waiting;
  };
}
