import { z } from 'zod';

import { ApiError } from '@/api/api-error';
import type { Api } from '@/api/client';
import type { Sql } from '@/device/sql';

import { readOutbox, setState, type Entry, type EntryState } from './outbox';

/** A Wi-Fi sign-in page can answer 200 too, so only a record proves that an entry arrived. */
const savedRecord = z.object({ id: z.string() });
const ABOUT_THE_ENTRY = [400, 403, 404, 409, 413];

/** Rejects when the server is out of reach. Trouble with one entry never holds up the rest. */
export async function sendOutbox(api: Api, sql: Sql): Promise<void> {
  const waiting = (await readOutbox(sql)).filter(({ state }) => state === 'queued');
  for (const entry of waiting) await setState(sql, entry, await tryToSend(api, entry));
}

async function tryToSend(api: Api, entry: Entry): Promise<EntryState> {
  try {
    await send(api, entry);
    return 'sent';
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (isFinal(error)) return 'refused';
    if (error.code === 'server_error') return 'queued';
    throw error;
  }
}

function send(api: Api, entry: Entry): Promise<unknown> {
  if (entry.kind === 'reading') return api.post('/readings', savedRecord, entry.reading);
  const confirmation = { confirmedAt: entry.confirmedAt, shown: entry.dose };
  return api.post(`/doses/${entry.dose.id}/confirm`, savedRecord, confirmation, {
    repeatable: true,
  });
}

/** Only our own server can refuse. A proxy's error page means "not yet". */
function isFinal({ status, code }: ApiError): boolean {
  if (code === 'unexpected_answer') return false;
  return code === 'device_revoked' || ABOUT_THE_ENTRY.includes(status);
}
