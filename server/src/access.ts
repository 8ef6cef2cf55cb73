import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import { type Expression, type Selectable, sql, type SqlBool } from 'kysely';

import type { App } from './app.ts';
import {
  type Caller,
  type Caregiver,
  deviceRevoked,
  identify,
  type Phone,
  signedOut,
} from './callers.ts';
import type { Database, Tables } from './database/database.ts';
import { notFound, Refusal } from './refusal.ts';
import type { Services } from './services.ts';

/** Who may call a route. `consenting` is a caregiver who has consented to storing health data. */
export type Access = 'anyone' | 'caregiver' | 'consenting' | 'phone' | 'consentingOrPhone';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** Lets in a phone that was replaced. The handler must call `checkDoneWhileLinked`. */
    takesOutbox?: boolean;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export function guardRoutes(app: App, services: Services): void {
  app.decorateRequest('caller', null);
  app.addHook('onRoute', (route) => {
    if (!route.config?.access) throw new Error(`${route.url} doesn't say who may call it`);
  });
  app.addHook('onRequest', async (request) => {
    const { config } = request.routeOptions;
    if (request.is404 || config.access === 'anyone') return;
    request.caller = await identify(services, request.headers.authorization);
    admit(request.caller, config);
  });
}

function admit(caller: Caller, { access, takesOutbox }: FastifyContextConfig): void {
  if (caller.kind === 'phone') {
    if (caller.revokedAt && !takesOutbox) throw deviceRevoked();
    if (access !== 'phone' && access !== 'consentingOrPhone') throw wrongCaller();
    return;
  }
  if (access === 'phone') throw wrongCaller();
  if (access !== 'caregiver' && !caller.consents) throw consentRequired();
}

export function consentRequired(): Refusal {
  return new Refusal(403, 'consent_required', /* i18n */ 'Health data needs your consent first.');
}

function wrongCaller(): Refusal {
  return new Refusal(403, 'wrong_caller', /* i18n */ 'This cannot be done from this phone.');
}

export function callerOf({ caller }: Pick<FastifyRequest, 'caller'>): Caller {
  if (!caller) throw signedOut();
  return caller;
}

export function caregiverOf({ caller }: Pick<FastifyRequest, 'caller'>): Caregiver {
  if (caller?.kind !== 'caregiver') throw wrongCaller();
  return caller;
}

export function phoneOf({ caller }: Pick<FastifyRequest, 'caller'>): Phone {
  if (caller?.kind !== 'phone') throw wrongCaller();
  return caller;
}

/** The one rule for who may touch a relative, as a condition on the column that holds their id. */
export function mayTouch(caller: Caller, column: `${string}.${string}`): Expression<SqlBool> {
  if (caller.kind === 'phone') return sql`${sql.ref(column)} = ${caller.relativeId}`;
  return sql`${sql.ref(column)} in (
    select relative_id from circle_members where caregiver_id = ${caller.id}
  )`;
}

export type RelativeRow = Selectable<Tables['relatives']>;

export async function reachRelative(
  db: Database,
  caller: Caller,
  id: string,
): Promise<RelativeRow> {
  return db
    .selectFrom('relatives')
    .selectAll()
    .where('id', '=', id)
    .where(mayTouch(caller, 'relatives.id'))
    .executeTakeFirstOrThrow(notFound);
}

export function checkOwner(caregiver: Caregiver, relative: RelativeRow): void {
  if (relative.caregiverId !== caregiver.id) {
    throw new Refusal(
      403,
      'owner_only',
      /* i18n */ 'Only the owner of this care circle can do that.',
    );
  }
}
