import type { Plan } from '@companion/core/plans';
import type { ReactNode } from 'react';

/** What each state of the Dose screen is drawn from. */
export interface Scene {
  plan: Plan;
  now: string;
  header: ReactNode;
}
