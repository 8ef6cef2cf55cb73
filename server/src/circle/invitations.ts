import type { IssuedCode } from '@companion/core/link-codes';
import type { Relative } from '@companion/core/relatives';

import { checkOwner, consentRequired, reachRelative } from '../access.ts';
import type { Caregiver } from '../callers.ts';
import type { Database } from '../database/database.ts';
import { findCode, issueCode, spendCode, voidCodes } from '../linking/one-time-codes.ts';
import { Refusal } from '../refusal.ts';
import { changeRelative } from '../relatives/change-relative.ts';
import { readRelative } from '../relatives/select-relatives.ts';
import type { Services } from '../services.ts';
import { readCircle } from './read-circle.ts';

const MOST_MEMBERS = 12;

/** Unlike a link code, it leaves earlier ones good: a brother and a sister are invited together. */
export function invite(
  services: Services,
  owner: Caregiver,
  relativeId: string,
): Promise<IssuedCode> {
  return changeRelative(services, relativeId, async (db) => {
    const relative = await reachRelative(db, owner, relativeId);
    checkOwner(owner, relative);
    const { members, openInvitations } = await readCircle({ ...services, db }, owner, relative);
    if (members.length + openInvitations >= MOST_MEMBERS) {
      const message =
        /* i18n */ 'A care circle holds 12 people at most, counting open invitations.';
      throw new Refusal(409, 'circle_full', message);
    }
    return issueCode(
      { ...services, db },
      { kind: 'invitation', relativeId, issuedBy: owner.id, healthRecordId: relativeId },
    );
  });
}

export function cancelInvitations(
  services: Services,
  owner: Caregiver,
  relativeId: string,
): Promise<void> {
  return changeRelative(services, relativeId, async (db) => {
    checkOwner(owner, await reachRelative(db, owner, relativeId));
    await voidCodes(db, relativeId, 'invitation');
  });
}

export async function join(
  services: Services,
  caregiver: Caregiver,
  code: string,
  network: string,
): Promise<Relative> {
  const invitation = await findCode(services, { kind: 'invitation', code }, [
    ['invitationByAccount', caregiver.id],
    ['invitationByNetwork', network],
  ]);
  const { relativeId } = invitation;
  const now = services.clock.now();

  const relative = await services.db.transaction().execute(async (db) => {
    await holdConsent(db, caregiver);
    await spendCode(db, invitation, now);
    await db
      .insertInto('circleMembers')
      .values({ relativeId, caregiverId: caregiver.id, joinedAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('relativeId')
      .executeTakeFirstOrThrow(alreadyMember);
    return readRelative(db, caregiver.id, relativeId);
  });
  services.announcer.accessChanged([caregiver.id]);
  services.announcer.changed(relativeId);
  return relative;
}

/** A withdrawal that is under way is seen here. A later one waits, and then undoes the joining. */
async function holdConsent(db: Database, caregiver: Caregiver): Promise<void> {
  await db
    .selectFrom('consents')
    .select('caregiverId')
    .where('caregiverId', '=', caregiver.id)
    .where('healthDataGranted', '=', true)
    .forShare()
    .executeTakeFirstOrThrow(consentRequired);
}

function alreadyMember(): Refusal {
  return new Refusal(409, 'already_member', /* i18n */ 'You are already in this care circle.');
}
