import { byRelative } from '@companion/core/fields';

import type { Services } from '@/device/services';
import { forgetCalendarEvents } from '@/features/appointments/calendar-events';
import { findCardPhoto, forgetCardPhoto } from '@/features/health-card/card-records';

/** A health record for which this phone may hold a card photo, calendar events or cached answers. */
export interface KnownRecord {
  caregiverId: string;
  relativeId: string;
  /** Changes when the health data is deleted. */
  openedAt: string | null;
}

/**
 * Wipes the photo and the calendar events of every record but the `reachable` ones, and gives the
 * ids of the relatives that it forgot. An interrupted wipe is finished by the next call.
 */
export async function keepOnlyCopiesOf(
  services: Services,
  reachable: KnownRecord[],
): Promise<string[]> {
  const { database } = services;
  const known = await database.all<KnownRecord>(
    `SELECT caregiver_id AS caregiverId, relative_id AS relativeId, opened_at AS openedAt
     FROM known_records`,
  );

  const lost = known.filter((record) => !reachable.some((other) => isSame(record, other)));
  for (const record of lost) await forget(services, record);

  for (const { caregiverId, relativeId, openedAt } of reachable) {
    await database.run(
      'INSERT OR IGNORE INTO known_records (caregiver_id, relative_id, opened_at) VALUES (?, ?, ?)',
      [caregiverId, relativeId, openedAt],
    );
  }
  return lost.map(({ relativeId }) => relativeId);
}

/** For leaving on purpose. A session that merely expires keeps these for the next sign-in. */
export async function forgetAllCopies(services: Services): Promise<void> {
  await keepOnlyCopiesOf(services, []);
  await services.cardPhotos.removeAll();
  await services.push.dismissAll();
}

function isSame(one: KnownRecord, other: KnownRecord): boolean {
  return (
    one.caregiverId === other.caregiverId &&
    one.relativeId === other.relativeId &&
    one.openedAt === other.openedAt
  );
}

async function forget(services: Services, record: KnownRecord): Promise<void> {
  const photo = await findCardPhoto(services, record);
  if (photo) await forgetCardPhoto(services, photo);
  await forgetCalendarEvents(services, record.relativeId);
  await dismissAlerts(services, record.relativeId);
  await services.database.run('DELETE FROM known_records WHERE relative_id = ?', [
    record.relativeId,
  ]);
}

async function dismissAlerts({ push }: Services, relativeId: string): Promise<void> {
  for (const { id, data } of await push.displayed()) {
    if (byRelative.safeParse(data).data?.relativeId === relativeId) await push.dismiss(id);
  }
}
