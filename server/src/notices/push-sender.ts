import type { Notice } from '@companion/core/notices';

/** An `alert` and a `reminder` sound, a `quiet` push only shows, and a `silent` one wakes the app. */
export type PushStyle = 'alert' | 'reminder' | 'quiet' | 'silent';

export interface Push {
  /** A caregiver's id, or `device-{id}`. */
  target: string;
  /** The phones to reach. None if the target has no token, or rings by itself. */
  tokens: string[];
  title: string;
  body: string;
  data: Notice['data'] | { type: 'plan_changed' };
  style: PushStyle;
  /** A push replaces an earlier one with the same key. Apple allows 64 bytes. */
  collapseKey: string;
}

export interface Ticket {
  id: string;
  token: string;
}

export interface SendResult {
  /** Those worth another try. */
  failed: Push[];
  tickets: Ticket[];
  deadTokens: string[];
}

export interface PushSender {
  send(pushes: Push[]): Promise<SendResult>;
  /** Reads the tickets' receipts, and gives the tokens that no longer lead to a phone. */
  findDeadTokens(tickets: Ticket[]): Promise<string[]>;
}
