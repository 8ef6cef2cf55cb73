import type { Generated } from 'kysely';

export interface AppointmentTables {
  appointments: {
    id: Generated<string>;
    relativeId: string;
    title: string;
    place: string | null;
    startAt: string;
    durationMin: number;
    notes: string | null;
  };
}
