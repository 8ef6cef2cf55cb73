import { moveClocks, newFamily, openRelativePhone } from '../../../../test/kit';
import { at } from './plans';

/**
 * Carmen's phone, opened on Monday at `time` with reminders allowed. Each of `medications` differs
 * from Metformin at 09:00 by its fields. `arrange` gets the family before the phone opens.
 */
export async function openScreenAt(time, options = {}) {
  const { medications = [{}], relative, arrange, ...phoneOptions } = options;
  const family = await newFamily(relative);
  const added = await Promise.all(medications.map((fields) => family.addMedication(fields)));
  await arrange?.(family);
  await family.clock.advanceTo(at(time));

  const prepare = ({ reminders }) => reminders.grant();
  const phone = await openRelativePhone(family, { prepare, ...phoneOptions });
  await phone.findByRole('heading', { name: 'Carmen' });
  const moveTo = (later, day = 1) => moveClocks(family.server, at(later, day));
  return { ...family, medication: added[0], phone, moveTo };
}
