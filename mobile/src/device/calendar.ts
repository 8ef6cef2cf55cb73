import type { Permission } from './permission';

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
