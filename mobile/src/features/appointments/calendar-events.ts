import { endOf, type Appointment } from '@companion/core/appointments';
import type { Relative } from '@companion/core/relatives';

import type { CalendarEvent } from '@/device/calendar';
import type { Services } from '@/device/services';

type CalendarServices = Pick<Services, 'calendar' | 'database'>;

/** What this phone remembers of an event that it put in the calendar. */
export interface CalendarRecord {
  appointmentId: string;
  eventId: string;
  /** The event as it was last written, as JSON. */
  synced: string;
}

/** Notes stay out, since a calendar is often shared or synced to a cloud. */
function eventFor(appointment: Appointment, relative: Relative): CalendarEvent {
  return {
    title: `${relative.displayName}: ${appointment.title}`,
    place: appointment.place,
    startAt: new Date(appointment.startAt),
    endAt: new Date(endOf(appointment)),
    timeZone: relative.timeZone,
  };
}

export function calendarRecordsOf({ database }: CalendarServices, relativeId: string) {
  return database.all<CalendarRecord>(
    `SELECT appointment_id AS appointmentId, event_id AS eventId, synced
     FROM calendar_events WHERE relative_id = ?`,
    [relativeId],
  );
}

export async function findCalendarRecord(services: CalendarServices, appointment: Appointment) {
  const records = await calendarRecordsOf(services, appointment.relativeId);
  return records.find(({ appointmentId }) => appointmentId === appointment.id);
}

export async function addToCalendar(
  services: CalendarServices,
  appointment: Appointment,
  relative: Relative,
): Promise<'added' | 'refused' | 'noCalendar'> {
  const { calendar, database } = services;
  if ((await calendar.requestPermission()) !== 'granted') return 'refused';

  const event = eventFor(appointment, relative);
  const known = await findCalendarRecord(services, appointment);
  const isStillThere = known && (await calendar.update(known.eventId, event)) === 'updated';
  const eventId = isStillThere ? known.eventId : await calendar.create(event);
  if (eventId === null) return 'noCalendar';

  await database.run(
    `INSERT OR REPLACE INTO calendar_events (appointment_id, relative_id, event_id, synced)
     VALUES (?, ?, ?, ?)`,
    [appointment.id, relative.id, eventId, JSON.stringify(event)],
  );
  return 'added';
}

/** An event that the user removed in their calendar is not brought back. */
export async function updateEvent(
  services: CalendarServices,
  record: CalendarRecord,
  { appointment, relative }: { appointment: Appointment; relative: Relative },
): Promise<void> {
  const event = eventFor(appointment, relative);
  const synced = JSON.stringify(event);
  if (synced === record.synced) return;

  if ((await services.calendar.update(record.eventId, event)) === 'gone') {
    return removeEvent(services, record);
  }
  await services.database.run('UPDATE calendar_events SET synced = ? WHERE event_id = ?', [
    synced,
    record.eventId,
  ]);
}

export async function removeEvent(
  { calendar, database }: CalendarServices,
  { eventId }: CalendarRecord,
): Promise<void> {
  await calendar.remove(eventId);
  await database.run('DELETE FROM calendar_events WHERE event_id = ?', [eventId]);
}

/** Takes a relative's events out of the calendar, if that is still allowed, and forgets them. */
export async function forgetCalendarEvents(services: CalendarServices, relativeId: string) {
  if ((await services.calendar.permission()) === 'granted') {
    for (const record of await calendarRecordsOf(services, relativeId)) {
      await removeEvent(services, record);
    }
  }
  await services.database.run('DELETE FROM calendar_events WHERE relative_id = ?', [relativeId]);
}
