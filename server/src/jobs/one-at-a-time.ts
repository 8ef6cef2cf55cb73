/**
 * A call made during a run returns at once, and has the run repeated when it ends. So a slow job, such
 * as mail to a server that hangs, can't take the workers that the others need. `run` must not reject.
 */
export function oneAtATime(run: () => Promise<void>): () => Promise<void> {
  let isRunning = false;
  let isWanted = false;

  return async () => {
    isWanted = true;
    if (isRunning) return;
    isRunning = true;
    while (isWanted) {
      isWanted = false;
      await run();
    }
    isRunning = false;
  };
}
