import type { Contact } from '@companion/core/accounts';

import type { Caregiver } from '../callers.ts';
import { beginPlanChange } from '../plans/change-plan.ts';
import type { Services } from '../services.ts';
import { checkPassword } from './check-password.ts';
import { claimEmail } from './claim-email.ts';
import { queueConfirmation } from './confirm-email.ts';
import { lockAccount } from './lock-account.ts';
import { readAccount } from './read-account.ts';

interface NewEmail {
  email: string;
  /** Where the request for it came from. */
  network: string;
}

interface Changes extends Pick<Contact, 'displayName' | 'phone'> {
  newEmail?: NewEmail;
}

export async function changeContact(
  services: Services,
  caregiver: Caregiver,
  { email, password, ...nameAndPhone }: Contact,
  network: string,
): Promise<void> {
  const account = await readAccount(services.db, caregiver.id);
  if (email === account.email) return save(services, caregiver, nameAndPhone);

  await checkPassword(services, caregiver, password);
  const newEmail = { email, network };
  await claimEmail(services, newEmail, () =>
    save(services, caregiver, { ...nameAndPhone, newEmail }),
  );
  services.jobs.start('sendMail');
}

async function save(services: Services, caregiver: Caregiver, changes: Changes): Promise<void> {
  const { id } = caregiver;
  const { displayName, phone, newEmail } = changes;
  const relativeIds = await services.db.transaction().execute(async (db) => {
    const before = await lockAccount(db, caregiver);
    if (newEmail) await replaceEmail({ ...services, db }, id, newEmail);
    if (displayName === before.displayName && phone === before.phone) return [];
    await db.updateTable('caregivers').set({ displayName, phone }).where('id', '=', id).execute();
    return changePlans({ ...services, db }, caregiver);
  });
  for (const relativeId of relativeIds) services.announcer.changed(relativeId);
}

async function replaceEmail(
  services: Services,
  id: string,
  { email, network }: NewEmail,
): Promise<void> {
  const { db } = services;
  await db
    .updateTable('caregivers')
    .set({ email, emailConfirmed: false })
    .where('id', '=', id)
    .execute();
  await db.deleteFrom('mailedCodes').where('caregiverId', '=', id).execute();
  await queueConfirmation(services, { id, email }, network);
}

/** Each relative's phone says whom to call, so it needs the new name and number. */
async function changePlans(services: Services, caregiver: Caregiver): Promise<string[]> {
  const circles = await services.db
    .selectFrom('circleMembers')
    .select('relativeId')
    .where('caregiverId', '=', caregiver.id)
    .orderBy('relativeId')
    .execute();
  const relativeIds = circles.map(({ relativeId }) => relativeId);
  for (const relativeId of relativeIds) await beginPlanChange(services, caregiver, relativeId);
  return relativeIds;
}
