import { shifted } from '@companion/core/durations';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  CODE_LIFETIMES,
  type CodeKind,
  type IssuedCode,
  oneTimeCode,
} from '@companion/core/link-codes';
import type { Insertable, Selectable } from 'kysely';

import type { Database, Tables } from '../database/database.ts';
import { limitGuess } from '../guessing/counters.ts';
import type { Counter } from '../guessing/limits.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { keyedHash, randomCode } from '../tokens.ts';

type StoredCode = Selectable<Tables['oneTimeCodes']>;
type Purpose = Omit<Insertable<Tables['oneTimeCodes']>, 'codeHash' | 'expiresAt' | 'usedAt'>;

interface Guess {
  kind: CodeKind;
  code: string;
  deviceId?: string;
}

export async function issueCode(
  { db, clock, config }: Services,
  purpose: Purpose,
): Promise<IssuedCode> {
  const code = randomCode(CODE_ALPHABET, CODE_LENGTH);
  const expiresAt = shifted(clock.now(), CODE_LIFETIMES[purpose.kind]);
  await db
    .insertInto('oneTimeCodes')
    .values({ ...purpose, codeHash: keyedHash(config, code), expiresAt })
    .execute();
  return { code, expiresAt };
}

export async function voidCodes(db: Database, relativeId: string, kind: CodeKind): Promise<void> {
  await db
    .deleteFrom('oneTimeCodes')
    .where('relativeId', '=', relativeId)
    .where('kind', '=', kind)
    .where('usedAt', 'is', null)
    .execute();
}

/** Counts a wrong guess against `counters`, so it must run outside a transaction. */
export async function findCode(
  services: Services,
  { code, ...purpose }: Guess,
  counters: Counter[],
): Promise<StoredCode> {
  const found = await limitGuess(services, counters, () =>
    services.db
      .selectFrom('oneTimeCodes')
      .selectAll()
      .where((eb) => eb.and({ ...purpose, codeHash: keyedHash(services.config, code) }))
      .executeTakeFirst(),
  );
  if (found) return found;
  const misshapen = oneTimeCode.safeParse(code).error?.issues[0];
  throw misshapen ? refusedCode('wrong_code', misshapen.message) : wrongCode();
}

/** Run it in the transaction of what the code allows, so that both happen or neither does. */
export async function spendCode(
  db: Database,
  { codeHash }: StoredCode,
  now: string,
): Promise<void> {
  const { usedAt, expiresAt } = await db
    .selectFrom('oneTimeCodes')
    .select(['usedAt', 'expiresAt'])
    .where('codeHash', '=', codeHash)
    .forUpdate()
    .executeTakeFirstOrThrow(wrongCode);
  if (usedAt) throw refusedCode('code_used', /* i18n */ 'Code already used');
  if (now >= expiresAt) throw refusedCode('code_expired', /* i18n */ 'Code expired');
  await db
    .updateTable('oneTimeCodes')
    .set({ usedAt: now })
    .where('codeHash', '=', codeHash)
    .execute();
}

function wrongCode(): Refusal {
  return refusedCode('wrong_code', /* i18n */ 'Code not recognised');
}

function refusedCode(reason: string, message: string): Refusal {
  return new Refusal(400, reason, message, { field: 'code' });
}
