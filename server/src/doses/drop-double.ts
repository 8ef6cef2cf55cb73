import { addDays } from '@companion/core/calendar';
import type { Dose } from '@companion/core/doses';

import type { Database } from '../database/database.ts';
import type { MedicationRow } from '../medications/tables.ts';
import { followsTooSoon } from './edit-rules.ts';
import { nearestTo, type Slot, slotsOn } from './schedule.ts';

/**
 * The edit rules, for a dose that fell due before a tap on the old plan arrived.
 *
 *   07:00  the caregiver moves 08:00 to 10:00 while the phone is offline
 *   08:05  the relative takes 08:00
 *   10:30  the tap arrives, and 10:00, which is the same dose, must go
 */
export async function dropDouble(
  db: Database,
  medication: MedicationRow,
  taken: Dose,
): Promise<void> {
  if (medication.asNeeded) return;
  const doses = await db
    .selectFrom('doses')
    .selectAll()
    .where('medicationId', 'in', [medication.id, taken.medicationId])
    .where('scheduledAt', '>=', addDays(taken.localDate, -2))
    .orderBy('scheduledAt')
    .execute();
  const unanswered = doses
    .filter(({ medicationId }) => medicationId === medication.id)
    .filter(({ status }) => status === 'pending' || status === 'missed');
  const isThatDay = ({ localDate }: Slot) => localDate === taken.localDate;

  const next = unanswered.find(({ scheduledAt }) => scheduledAt >= taken.scheduledAt);
  const slots = slotsOn(medication, taken.localDate);
  const isDayOverfull = doses.filter(isThatDay).length > slots.length;
  const nearest = nearestTo(
    taken.scheduledAt,
    isDayOverfull ? unanswered.filter(isThatDay) : slots,
  );
  const surplus = unanswered.find(({ scheduledAt }) => scheduledAt === nearest?.scheduledAt);
  const double = next && followsTooSoon(medication, next, taken) ? next : surplus;
  if (!double) return;
  await db.deleteFrom('doses').where('id', '=', double.id).where('status', '!=', 'taken').execute();
}
