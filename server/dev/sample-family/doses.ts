import { daysBetween } from '@companion/core/calendar';
import { type Dose, doseSchema } from '@companion/core/doses';
import { MINUTE, shifted } from '@companion/core/durations';

import type { People } from './people.ts';
import type { Span } from './span.ts';

/** Carmen takes each dose within minutes, but for these, named by how many days ago and when. */
const MISSED = ['5 20:00', '14 14:00', '22 20:00', '38 08:00', '61 20:00'];
const SKIPPED = ['11 08:00'];
const MARKED_BY_PABLO = ['1 20:00', '17 08:00'];

export async function answerDoses(people: People, { firstDay, today, now }: Span): Promise<void> {
  const { lucia, pablo, carmen, relativeId } = people;

  async function answer(dose: Dose, place: number) {
    const occasion = `${daysBetween(dose.localDate, today)} ${dose.localTime}`;
    const confirmedAt = shifted(dose.scheduledAt, (4 + (place % 7)) * MINUTE);
    if (dose.asNeeded || confirmedAt > now || MISSED.includes(occasion)) return;

    if (SKIPPED.includes(occasion)) {
      await lucia('POST', `/doses/${dose.id}/skip`, { reason: 'Fasting for a blood test' });
    } else {
      const confirmer = MARKED_BY_PABLO.includes(occasion) ? pablo : carmen;
      await confirmer('POST', `/doses/${dose.id}/confirm`, { confirmedAt });
    }
  }

  const list = await lucia('GET', `/doses?relativeId=${relativeId}&from=${firstDay}&to=${today}`);
  await Promise.all(list.as(doseSchema.array()).map(answer));
}
