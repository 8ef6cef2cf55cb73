import { randomUUID } from 'node:crypto';

import { HOUR, shifted } from '@companion/core/durations';
import type { Reading, ReadingInput } from '@companion/core/readings';

import { consentRequired, mayTouch } from '../access.ts';
import { type Caller, checkDoneWhileLinked } from '../callers.ts';
import type { Database } from '../database/database.ts';
import { idInUse, notFound, Refusal } from '../refusal.ts';
import { changeRelative } from '../relatives/change-relative.ts';
import type { Services } from '../services.ts';
import { enteredByName, findReading } from './find-readings.ts';
import { timeToStore } from './time-to-store.ts';

/** Of one type. A sensor that measures every minute stays under it. */
const MOST_READINGS_A_DAY = 1500;

type NewReading = Omit<Reading, 'enteredByName'>;

/** Under the relative's lock, so that no deletion comes between the checks and the write. */
export function addReading(
  services: Services,
  caller: Caller,
  input: ReadingInput,
): Promise<Reading> {
  return changeRelative(services, input.relativeId, (db) =>
    save({ ...services, db }, caller, input),
  );
}

async function save(
  { db, clock }: Services,
  caller: Caller,
  input: ReadingInput,
): Promise<Reading> {
  checkDoneWhileLinked(caller, input.takenAt);
  const byPhone = caller.kind === 'phone';
  const reading: NewReading = {
    ...input,
    id: input.id ?? randomUUID(),
    takenAt: timeToStore(caller, input.takenAt, clock.now()),
    enteredBy: byPhone ? 'relative' : 'caregiver',
    enteredById: byPhone ? null : caller.id,
  };

  const { openedAt, wasDeleted, othersThatDay } = await lookAround(db, caller, reading);
  if (!openedAt) throw consentRequired();
  // An old outbox must not bring back what a caregiver has deleted, singly or with all health data.
  if (wasDeleted || (byPhone && input.takenAt < openedAt)) throw notFound();
  if (Number(othersThatDay) >= MOST_READINGS_A_DAY) {
    const message = /* i18n */ 'A day can hold 1,500 readings of each type at most.';
    throw new Refusal(409, 'too_many_readings', message);
  }

  const added = await db
    .insertInto('readings')
    .values(reading)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .returning(enteredByName)
    .executeTakeFirst();
  return added ?? savedByEarlierTry(db, reading);
}

/** Checks access, and learns in the same round trip what could stand in the reading's way. */
function lookAround(db: Database, caller: Caller, { id, relativeId, type, takenAt }: NewReading) {
  const othersThatDay = db
    .selectFrom('readings')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('relativeId', '=', relativeId)
    .where('type', '=', type)
    .where('takenAt', '>', shifted(takenAt, -12 * HOUR))
    .where('takenAt', '<', shifted(takenAt, 12 * HOUR))
    .where('id', '<>', id);
  const deletion = db.selectFrom('deletedReadings').select('id').where('id', '=', id);

  return db
    .selectFrom('relatives')
    .leftJoin('healthRecords', 'healthRecords.relativeId', 'relatives.id')
    .select((eb) => [
      'healthRecords.openedAt',
      eb.exists(deletion).as('wasDeleted'),
      othersThatDay.as('othersThatDay'),
    ])
    .where('relatives.id', '=', relativeId)
    .where(mayTouch(caller, 'relatives.id'))
    .executeTakeFirstOrThrow(notFound);
}

async function savedByEarlierTry(db: Database, reading: NewReading): Promise<Reading> {
  const saved = await findReading(db, reading.relativeId, reading.id);
  if (saved?.enteredBy !== reading.enteredBy) throw idInUse();
  return saved;
}
