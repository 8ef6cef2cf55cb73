import type { Reading, ReadingInput } from '@companion/core/readings';

import { mayTouch } from '../access.ts';
import type { Caregiver } from '../callers.ts';
import { notFound } from '../refusal.ts';
import type { Services } from '../services.ts';
import { enteredByName } from './find-readings.ts';
import { timeToStore } from './time-to-store.ts';

/** The reading stays with its relative, and still names whoever first entered it. */
export async function correctReading(
  { db, clock, announcer }: Services,
  caregiver: Caregiver,
  { id, relativeId, takenAt, ...values }: ReadingInput & { id: string },
): Promise<Reading> {
  const corrected = await db
    .updateTable('readings')
    .set({ ...values, takenAt: timeToStore(caregiver, takenAt, clock.now()) })
    .where('id', '=', id)
    .where('relativeId', '=', relativeId)
    .where(mayTouch(caregiver, 'readings.relativeId'))
    .returningAll()
    .returning(enteredByName)
    .executeTakeFirstOrThrow(notFound);
  announcer.changed(relativeId);
  return corrected;
}

export async function deleteReading(
  { db, announcer }: Services,
  caregiver: Caregiver,
  id: string,
): Promise<void> {
  const { relativeId } = await db
    .with('deleted', (db) =>
      db
        .deleteFrom('readings')
        .where('id', '=', id)
        .where(mayTouch(caregiver, 'readings.relativeId'))
        .returning(['id', 'relativeId']),
    )
    .insertInto('deletedReadings')
    .columns(['id', 'relativeId'])
    .expression((eb) => eb.selectFrom('deleted').select(['id', 'relativeId']))
    .returning('relativeId')
    .executeTakeFirstOrThrow(notFound);
  announcer.changed(relativeId);
}
