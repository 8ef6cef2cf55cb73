import { sql } from 'kysely';

import { consentRequired } from '../access.ts';
import { type Caller, deviceRevoked, signedOut } from '../callers.ts';
import type { Database } from '../database/database.ts';
import { type Listener, refuse } from './listeners.ts';

const credentialOf = (caller: Caller) => (caller.kind === 'phone' ? caller.id : caller.sessionId);

/** Closes the connections whose session, consent or link has ended since they were opened. */
export async function closeLapsed(db: Database, listeners: Listener[]): Promise<void> {
  if (listeners.length === 0) return;
  const ids = listeners.map(({ caller }) => credentialOf(caller));
  const { rows } = await sql<{ id: string; admitted: boolean }>`
    select id, health_data_granted is true as admitted
    from sessions left join consents using (caregiver_id) where id = any(${ids})
    union all
    select id, true from devices where id = any(${ids}) and revoked_at is null
  `.execute(db);
  const standing = new Map(rows.map(({ id, admitted }) => [id, admitted]));

  for (const { socket, caller } of listeners) {
    const admitted = standing.get(credentialOf(caller));
    if (admitted) continue;
    if (admitted === false) refuse(socket, consentRequired());
    else refuse(socket, caller.kind === 'phone' ? deviceRevoked() : signedOut());
  }
}
