import { findSession } from './accounts/sessions.ts';
import type { Database } from './database/database.ts';
import { isAmong } from './database/is-among.ts';
import { Refusal } from './refusal.ts';
import type { Services } from './services.ts';
import { hashToken, isSessionToken } from './tokens.ts';

export interface Caregiver {
  kind: 'caregiver';
  id: string;
  sessionId: string;
  consents: boolean;
}

/** A relative's phone. */
export interface Phone {
  kind: 'phone';
  id: string;
  relativeId: string;
  revokedAt: string | null;
}

export type Caller = Caregiver | Phone;

export function signedOut(): Refusal {
  return new Refusal(401, 'signed_out', /* i18n */ 'Sign in to continue.');
}

export function deviceRevoked(): Refusal {
  return new Refusal(401, 'device_revoked', /* i18n */ 'This phone is no longer linked.');
}

export async function identify(services: Services, authorization = ''): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (!token) throw signedOut();

  if (isSessionToken(token)) {
    const caregiver = await findSession(services.preparedDb, token, services.clock.now());
    if (!caregiver) throw signedOut();
    return caregiver;
  }
  const phone = await services.findPhone(token);
  if (!phone) throw deviceRevoked();
  return phone;
}

/** The phone for each token, in order. */
export async function findPhones(db: Database, tokens: readonly string[]) {
  const hashes = tokens.map(hashToken);
  const devices = await db
    .selectFrom('devices')
    .select(['id', 'relativeId', 'revokedAt', 'tokenHash'])
    .where(isAmong('tokenHash', hashes))
    .execute();
  return hashes.map((hash): Phone | undefined => {
    const device = devices.find(({ tokenHash }) => tokenHash.equals(hash));
    return device && { kind: 'phone', ...device };
  });
}

/** A phone that was replaced may hand in only what was done on it before. */
export function checkDoneWhileLinked(caller: Caller, doneAt: string): void {
  if (caller.kind === 'phone' && caller.revokedAt && doneAt >= caller.revokedAt) {
    throw deviceRevoked();
  }
}
