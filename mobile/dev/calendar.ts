import type { CalendarEvent } from '../src/device/calendar';
import { createPermission } from './permission';

export function createCalendar() {
  const permission = createPermission();
  const events = new Map<string, CalendarEvent>();
  let hasCalendar = true;

  function requirePermission() {
    if (!permission.isGranted()) throw new Error('The calendar needs permission.');
  }

  return {
    ...permission,
    /** By id. Delete one to act as the user removing it in their calendar app. */
    events,
    create: async (event: CalendarEvent) => {
      requirePermission();
      if (!hasCalendar) return null;
      const id = crypto.randomUUID();
      events.set(id, event);
      return id;
    },
    update: async (id: string, event: CalendarEvent): Promise<'updated' | 'gone'> => {
      requirePermission();
      if (!events.has(id)) return 'gone';
      events.set(id, event);
      return 'updated';
    },
    remove: async (id: string) => {
      requirePermission();
      events.delete(id);
    },
    removeCalendars: () => {
      hasCalendar = false;
      events.clear();
    },
  };
}
