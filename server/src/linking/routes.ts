import { randomInt } from 'node:crypto';

import { MINUTE, shifted } from '@companion/core/durations';
import { byRelative } from '@companion/core/fields';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  deviceTokenSchema,
  issuedCodeSchema,
  LINK_CODE_MINUTES,
  redemptionSchema,
} from '@companion/core/link-codes';

import { caregiverOf, reachRelative } from '../access.ts';
import type { App } from '../app.ts';
import { notFound } from '../refusal.ts';
import type { Services } from '../services.ts';
import { hashToken, keyedHash, newToken } from '../tokens.ts';

export function linkingRoutes(app: App, { db, clock, config }: Services): void {
  app.post(
    '/link-codes',
    {
      config: { access: 'caregiver' },
      schema: { body: byRelative, response: { 201: issuedCodeSchema } },
    },
    async (request, reply) => {
      const relative = await reachRelative(db, caregiverOf(request), request.body.relativeId);
      const code = Array.from(
        { length: CODE_LENGTH },
        () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
      ).join('');
      const expiresAt = shifted(clock.now(), LINK_CODE_MINUTES * MINUTE);
      await db
        .insertInto('linkCodes')
        .values({ codeHash: keyedHash(config, code), relativeId: relative.id, expiresAt })
        .execute();
      return reply.status(201).send({ code, expiresAt });
    },
  );

  app.post(
    '/link-codes/redeem',
    {
      config: { access: 'anyone' },
      schema: { body: redemptionSchema, response: { 200: deviceTokenSchema } },
    },
    async (request) => {
      const now = clock.now();
      const { relativeId } = await db
        .updateTable('linkCodes')
        .set({ usedAt: now })
        .where('codeHash', '=', keyedHash(config, request.body.code))
        .where('usedAt', 'is', null)
        .returning('relativeId')
        .executeTakeFirstOrThrow(notFound);
      const deviceToken = newToken('device');
      await db
        .updateTable('devices')
        .set({ revokedAt: now })
        .where('relativeId', '=', relativeId)
        .where('revokedAt', 'is', null)
        .execute();
      await db
        .insertInto('devices')
        .values({ relativeId, tokenHash: hashToken(deviceToken), linkedAt: now })
        .execute();
      return { deviceToken };
    },
  );
}
