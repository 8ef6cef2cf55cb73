import type { Alarm } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { hasCode } from './error-code';
import { toPermission, type Permission } from './permission';

export interface CalendarEvent {
  title: string;
  place: string | null;
  startAt: Date;
  endAt: Date;
  timeZone: string;
}

/** `create`, `update` and `remove` reject without permission. */
export interface Calendar {
  permission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  /** The event's id, or null when the phone has no calendar that can be written to. */
  create: (event: CalendarEvent) => Promise<string | null>;
  update: (id: string, event: CalendarEvent) => Promise<'updated' | 'gone'>;
  /** An event that is already gone is no error. */
  remove: (id: string) => Promise<void>;
}

// The newer API gives an iOS event one kind of identifier and looks it up by another.
const library = () => import('expo-calendar/legacy');

const EVENT_NOT_FOUND = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];

function toDetails({ title, place, startAt, endAt, timeZone }: CalendarEvent) {
  return { title, location: place ?? '', startDate: startAt, endDate: endAt, timeZone };
}

/** iOS clears what an update leaves out, and the user may have added these in their calendar. */
function usersAdditions({ alarms, notes }: { alarms: Alarm[] | null; notes: string | null }) {
  return Platform.OS === 'ios' ? { alarms: alarms ?? [], notes: notes ?? '' } : {};
}

async function chooseCalendar() {
  const { EntityTypes, getCalendarsAsync, getDefaultCalendarAsync } = await library();
  const calendars = await getCalendarsAsync(EntityTypes.EVENT);
  const usable = calendars.filter((each) => each.allowsModifications && each.isVisible !== false);
  if (Platform.OS === 'ios' && usable.length > 0) return getDefaultCalendarAsync();
  return usable.find(({ isPrimary }) => isPrimary) ?? usable[0];
}

async function findEvent(id: string) {
  const { getEventAsync } = await library();
  try {
    return await getEventAsync(id);
  } catch (error) {
    if (hasCode(error, EVENT_NOT_FOUND)) return null;
    throw error;
  }
}

export const calendar: Calendar = {
  permission: async () => {
    const { getCalendarPermissionsAsync } = await library();
    return toPermission(await getCalendarPermissionsAsync());
  },
  requestPermission: async () => {
    const { requestCalendarPermissionsAsync } = await library();
    return toPermission(await requestCalendarPermissionsAsync());
  },
  create: async (event) => {
    const { createEventAsync } = await library();
    const chosen = await chooseCalendar();
    return chosen ? createEventAsync(chosen.id, toDetails(event)) : null;
  },
  update: async (id, event) => {
    const { updateEventAsync } = await library();
    const existing = await findEvent(id);
    if (!existing) return 'gone';
    await updateEventAsync(id, { ...usersAdditions(existing), ...toDetails(event) });
    return 'updated';
  },
  remove: async (id) => {
    const { deleteEventAsync } = await library();
    if (await findEvent(id)) await deleteEventAsync(id);
  },
};
