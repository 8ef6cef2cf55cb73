import type { Plan } from '@companion/core/plans';

import type { Database } from '@/device/sql';

import { withOutbox } from '../plan/with-outbox';
import { readCopy } from './phone-copy';

export interface PhoneState {
  /** With the outbox laid over it. Undefined until it has been read, and null if there is none. */
  plan?: Plan | null;
  isOutOfReach?: boolean;
  /** Known only while in reach: offline, a clock that is ahead looks like time passing. */
  clockAheadBy?: number;
  isWiped?: boolean;
}

export async function readCurrentPlan(database: Database): Promise<Plan | null> {
  const { plan, outbox } = await readCopy(database);
  return plan && withOutbox(plan, outbox);
}

/** What the screen follows. */
export function createPhoneState() {
  const listeners = new Set<() => void>();
  let state: PhoneState = {};

  return {
    get: () => state,
    change: (changed: PhoneState) => {
      state = { ...state, ...changed };
      for (const listener of listeners) listener();
    },
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
