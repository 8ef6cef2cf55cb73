import type { Summary } from '@companion/core/summary';

import { dosesApartEntry } from './adherence';
import { changeEntry } from './medications';
import { joined, type Entry, type Wording } from './wording';

export function listsInWords(summary: Summary, wording: Wording) {
  const { format } = wording;
  return {
    changes: summary.changes.map((change) => changeEntry(change, wording)),
    appointments: summary.appointments.map(({ title, startAt, place }) => ({
      title,
      detail: joined(format.date(startAt), format.time(startAt), place),
    })),
    asNeeded: summary.asNeeded.map((doses) => dosesApartEntry(doses, wording, summary)),
    skipped: summary.skipped.map((doses) => dosesApartEntry(doses, wording, summary)),
    notes: summary.medications.flatMap(({ name, notes, state }) =>
      notes && state !== 'stopped' ? { title: name, detail: notes } : [],
    ),
  } satisfies Record<string, Entry[]>;
}
