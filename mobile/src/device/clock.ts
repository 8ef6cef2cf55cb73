import { appState } from './app-state';
import type { Subscribe } from './subscription';

export interface Clock {
  now: () => Date;
  /** Fires as each minute begins, and when the app comes to the foreground. */
  onTick: Subscribe<Date>;
}

const MINUTE_MS = 60_000;

export const clock: Clock = {
  now: () => new Date(),
  onTick: (listener) => {
    const atNextMinute = () => setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    let timer = atNextMinute();

    function tick() {
      clearTimeout(timer);
      timer = atNextMinute();
      listener(new Date());
    }

    const stopWatching = appState.onChange((inForeground) => {
      if (inForeground) tick();
    });
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  },
};
