import type { IssuedCode } from '@companion/core/link-codes';

import { reachRelative } from '../access.ts';
import type { Caregiver, Phone } from '../callers.ts';
import { phonesToWake, wakeOneLastTime } from '../notices/last-wake-up.ts';
import { Refusal } from '../refusal.ts';
import { changeRelative } from '../relatives/change-relative.ts';
import type { Services } from '../services.ts';
import { linkedPhone } from './link-phone.ts';
import { findCode, issueCode, spendCode, voidCodes } from './one-time-codes.ts';

export function issueUnlinkCode(
  services: Services,
  caregiver: Caregiver,
  relativeId: string,
): Promise<IssuedCode> {
  return changeRelative(services, relativeId, async (db) => {
    await reachRelative(db, caregiver, relativeId);
    const phone = await linkedPhone(db, relativeId);
    if (!phone) throw new Refusal(409, 'not_linked', /* i18n */ 'No phone is linked.');
    await voidCodes(db, relativeId, 'unlink');
    return issueCode(
      { ...services, db },
      { kind: 'unlink', relativeId, issuedBy: caregiver.id, deviceId: phone.id },
    );
  });
}

export async function unlinkWithCode(
  services: Services,
  phone: Phone,
  code: string,
): Promise<void> {
  const found = await findCode(services, { kind: 'unlink', code, deviceId: phone.id }, [
    ['unlinkCodeByPhone', phone.id],
  ]);
  await changeRelative(services, phone.relativeId, async (db) => {
    await spendCode(db, found, services.clock.now());
    await db.deleteFrom('devices').where('id', '=', phone.id).execute();
  });
}

export async function unlinkFromAfar(
  services: Services,
  caregiver: Caregiver,
  relativeId: string,
): Promise<void> {
  const phones = await changeRelative(services, relativeId, async (db) => {
    await reachRelative(db, caregiver, relativeId);
    const phones = await phonesToWake(db, [relativeId]);
    await db
      .deleteFrom('devices')
      .where('relativeId', '=', relativeId)
      .where('revokedAt', 'is', null)
      .execute();
    return phones;
  });
  wakeOneLastTime(services, phones);
}
