import type { Database } from '../database/database.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { keyedHash } from '../tokens.ts';
import type { CodePurpose } from './tables.ts';

interface MailedCode {
  id: number;
  caregiverId: string;
  purpose: CodePurpose;
  email: string;
}

export function wrongMailedCode(): Refusal {
  const message = /* i18n */ "That code isn't right, or it has expired.";
  return new Refusal(400, 'wrong_code', message, { field: 'code' });
}

/**
 * Queues a confirmation for an address that is not confirmed, or a reset for one that is. Any other
 * address costs the same one statement and gets nothing. Start `sendMail` after the commit.
 */
export async function queueCode(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  purpose: CodePurpose,
  email: string,
): Promise<void> {
  const now = clock.now();
  const queued = db
    .selectFrom('caregivers')
    .select((eb) => [
      'id',
      'email',
      eb.val(purpose).as('purpose'),
      eb.val(now).as('requestedAt'),
      eb.val(now).as('sendAt'),
    ])
    .where('email', '=', email)
    .where('emailConfirmed', '=', purpose === 'resetPassword');
  await db
    .insertInto('mailedCodes')
    .columns(['caregiverId', 'email', 'purpose', 'requestedAt', 'sendAt'])
    .expression(queued)
    .execute();
}

export function findMailedCode(
  { db, clock, config }: Services,
  { purpose, email, code }: { purpose: CodePurpose; email: string; code: string },
): Promise<MailedCode | undefined> {
  return db
    .selectFrom('mailedCodes')
    .select(['id', 'caregiverId', 'purpose', 'email'])
    .where('caregiverId', '=', db.selectFrom('caregivers').select('id').where('email', '=', email))
    .where('purpose', '=', purpose)
    .where('codeHash', '=', keyedHash(config, code))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
}

/**
 * In a transaction, uses up a code and any others sent for the same purpose. It refuses if another
 * request got there first, or if the account no longer has the address that the code went to.
 */
export async function spendMailedCode(db: Database, code: MailedCode): Promise<void> {
  await db
    .selectFrom('caregivers')
    .select('id')
    .where('id', '=', code.caregiverId)
    .where('email', '=', code.email)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(wrongMailedCode);
  const spent = await db
    .deleteFrom('mailedCodes')
    .where('caregiverId', '=', code.caregiverId)
    .where('purpose', '=', code.purpose)
    .returning('id')
    .execute();
  if (!spent.some(({ id }) => id === code.id)) throw wrongMailedCode();
}
