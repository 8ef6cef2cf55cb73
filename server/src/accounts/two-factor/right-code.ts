import type { Database } from '../../database/database.ts';
import { Refusal } from '../../refusal.ts';

/** An authenticator or recovery code that matched, and is not yet used up. */
export interface RightCode {
  /** Of two requests that bring the same code, this refuses the second. */
  spend(transaction: Database): Promise<void>;
}

export function wrongCode(): Refusal {
  const message = /* i18n */ "That code isn't right, or it was already used.";
  return new Refusal(400, 'wrong_code', message, { field: 'code' });
}
