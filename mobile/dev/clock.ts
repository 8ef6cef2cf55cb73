import type { AppState } from '../src/device/app-state';
import { createListeners } from './listeners';

const MINUTE_MS = 60_000;

/** Follows `source`, at the distance that `moveTo` or `advance` has put between them. */
export function createClock(source: { now: () => Date }, appState: AppState) {
  const ticks = createListeners<Date>();
  let aheadMs = 0;

  const now = () => new Date(source.now().getTime() + aheadMs);
  const tick = () => ticks.emit(now());

  appState.onChange((inForeground) => {
    if (inForeground) tick();
  });

  return {
    now,
    onTick: ticks.subscribe,
    /** It has no timer: call this when `source` has moved. */
    tick,
    moveTo: (instant: Date | string) => {
      aheadMs = new Date(instant).getTime() - source.now().getTime();
      tick();
    },
    advance: ({ minutes }: { minutes: number }) => {
      aheadMs += minutes * MINUTE_MS;
      tick();
    },
  };
}
