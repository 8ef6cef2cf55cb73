import type { Relative, RelativeInput } from '@companion/core/relatives';

import { lockAccount } from '../accounts/lock-account.ts';
import type { Caregiver } from '../callers.ts';
import { openHealthRecords } from '../consent/health-records.ts';
import { idInUse, Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { readRelative, relativesOf } from './select-relatives.ts';

const MOST_RELATIVES = 20;

export async function addRelative(
  services: Services,
  owner: Caregiver,
  input: RelativeInput,
): Promise<Relative> {
  const now = services.clock.now();
  const relative = await services.db.transaction().execute(async (db) => {
    await lockAccount(db, owner);
    const owned = await relativesOf(db, owner.id)
      .where('relatives.caregiverId', '=', owner.id)
      .execute();
    const savedBefore = owned.find(({ id }) => id === input.id);
    if (savedBefore) return savedBefore;
    if (owned.length >= MOST_RELATIVES) {
      throw new Refusal(409, 'too_many_relatives', /* i18n */ 'You can add 20 relatives at most.');
    }

    const { id } = await db
      .insertInto('relatives')
      .values({ ...input, caregiverId: owner.id, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(idInUse);
    await db
      .insertInto('circleMembers')
      .values({ relativeId: id, caregiverId: owner.id, joinedAt: now })
      .execute();
    await openHealthRecords(db, owner.id, now);
    return readRelative(db, owner.id, id);
  });
  services.announcer.accessChanged([owner.id]);
  return relative;
}
