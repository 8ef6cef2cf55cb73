import { addDays, instantOf } from '@companion/core/calendar';
import { medicationSchema } from '@companion/core/medications';

import type { People } from './people.ts';
import type { TimeMachine } from './time-machine.ts';

const ENALAPRIL = { name: 'Enalapril', doseText: '5 mg', times: ['08:00'] };
const PARACETAMOL = { name: 'Paracetamol', doseText: '650 mg', asNeeded: true };
const AMOXICILLIN = { name: 'Amoxicillin', doseText: '500 mg', times: ['08:00', '14:00', '20:00'] };
const UNCHANGED = [
  { name: 'Metformin', doseText: '850 mg', times: ['08:00', '20:00'], notes: 'With food' },
  { name: 'Furosemide', doseText: '40 mg', times: ['14:00'], weekdays: [1, 3, 5] },
  { name: 'Buprenorphine', doseText: '1 patch', times: ['20:00'], everyNDays: 3 },
];
const UNITS_LEFT: Record<string, number> = { Metformin: 13, Enalapril: 42 };

/** Lives through the plan's history: its start, a course of antibiotics and a raised dose. */
export async function prescribe(server: TimeMachine, people: People, firstDay: string) {
  const { lucia, pablo, relativeId, timeZone } = people;
  const day = (number: number) => addDays(firstDay, number);
  const eveningOf = (number: number) => instantOf(day(number), '21:30', timeZone);

  async function add(fields: object) {
    const medication = { relativeId, startDate: firstDay, ...fields };
    return (await lucia('POST', '/medications', medication)).as(medicationSchema).id;
  }

  for (const medication of UNCHANGED) await add(medication);
  const enalapril = await add(ENALAPRIL);
  const paracetamol = await add(PARACETAMOL);

  await server.advanceTo(eveningOf(66));
  await add({ ...AMOXICILLIN, startDate: day(67), endDate: day(73) });
  await pablo('POST', `/medications/${paracetamol}/doses`, { confirmedAt: eveningOf(66) });

  await server.advanceTo(eveningOf(75));
  const raised = { ...ENALAPRIL, relativeId, doseText: '10 mg', startDate: day(76) };
  await lucia('POST', `/medications/${enalapril}/continue`, raised);
}

export async function countStock({ lucia, relativeId }: People): Promise<void> {
  const list = await lucia('GET', `/medications?relativeId=${relativeId}`);
  for (const medication of list.as(medicationSchema.array())) {
    const stockCount = UNITS_LEFT[medication.name];
    if (stockCount === undefined || medication.endDate !== null) continue;
    await lucia('PUT', `/medications/${medication.id}`, { ...medication, stockCount });
  }
}
