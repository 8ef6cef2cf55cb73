import { CONSENT_TEXT_VERSION, tokenSchema } from '@companion/core/accounts';
import { relativeSchema } from '@companion/core/relatives';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { findSession, openSession } from '../../src/accounts/sessions.ts';
import { deleteAccount } from '../../src/deletion/delete-account.ts';
import type { Services } from '../../src/services.ts';
import type { TimeMachine } from './time-machine.ts';

export const SAMPLE_PASSWORD = 'seven green lanterns';
export const LUCIA = { displayName: 'Lucía', email: 'lucia.sample@example.org' };
export const PABLO = { displayName: 'Pablo', email: 'pablo.sample@example.org' };

const codeSchema = z.object({ code: z.string() });

export type People = Awaited<ReturnType<typeof addPeople>>;

/** Lucía and her brother Pablo look after Carmen, whose phone is linked. All three are made up. */
export async function addPeople(server: TimeMachine, timeZone: string) {
  const luciaToken = await signUp(server, LUCIA);
  const pabloToken = await signUp(server, PABLO);
  const lucia = server.callWith(luciaToken);
  const pablo = server.callWith(pabloToken);

  // The 555-01… numbers are kept for fiction.
  const details = { displayName: 'Carmen', timeZone, phone: '+1 202 555 0142' };
  const relativeId = (await lucia('POST', '/relatives', details)).as(relativeSchema).id;

  const invitation = (await lucia('POST', '/invitations', { relativeId })).as(codeSchema);
  await pablo('POST', '/invitations/redeem', invitation);

  const { code } = (await lucia('POST', '/link-codes', { relativeId })).as(codeSchema);
  const visitor = server.callWith();
  const link = await visitor('POST', '/link-codes/redeem', { code, installId: randomUUID() });
  const { deviceToken } = link.as(z.object({ deviceToken: z.string() }));

  return {
    relativeId,
    timeZone,
    lucia,
    pablo,
    carmen: server.callWith(deviceToken),
    tokens: { lucia: luciaToken, pablo: pabloToken, carmen: deviceToken },
  };
}

async function signUp(server: TimeMachine, person: typeof LUCIA): Promise<string> {
  const visitor = server.callWith();
  const account = { ...person, password: SAMPLE_PASSWORD };
  const { token } = (await visitor('POST', '/auth/register', account)).as(tokenSchema);
  const consent = { healthDataGranted: true, textVersion: CONSENT_TEXT_VERSION };
  await server.callWith(token)('PUT', '/consent', consent);
  return token;
}

/** It doesn't sign in, since whoever tried the app may have changed the password. */
export async function removePeople(services: Services): Promise<void> {
  const { db, clock } = services;
  const accounts = await db
    .selectFrom('caregivers')
    .select('id')
    .where('email', 'in', [LUCIA.email, PABLO.email])
    .execute();
  for (const { id } of accounts) {
    const caregiver = await findSession(db, await openSession(db, id, clock.now()), clock.now());
    if (caregiver) await deleteAccount(services, caregiver);
  }
}
