import {
  confirmationSchema,
  type Dose,
  doseSchema,
  skipSchema,
  undoSchema,
} from '@companion/core/doses';
import { byId, byRelativeAndDates } from '@companion/core/fields';

import { callerOf, caregiverOf, reachRelative } from '../access.ts';
import type { App } from '../app.ts';
import { notFound, Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { answerDose, mark, skip, undo } from './answer-dose.ts';
import { createTapConfirmer } from './confirm-tap.ts';
import { listDoses } from './select-doses.ts';

const MOST_DOSES_LISTED = 50_000;

export function doseRoutes(app: App, services: Services): void {
  const confirmTap = createTapConfirmer(services);

  app.get(
    '/doses',
    {
      config: { access: 'consenting' },
      schema: {
        summary: "List a relative's doses, by their own dates",
        querystring: byRelativeAndDates,
        response: { 200: doseSchema.array() },
      },
    },
    async (request) => {
      const caregiver = caregiverOf(request);
      const doses = await listDoses(services.db, caregiver, request.query, MOST_DOSES_LISTED + 1);
      // Only an empty list leaves it open whether the relative is this caregiver's.
      if (doses.length === 0) await reachRelative(services.db, caregiver, request.query.relativeId);
      if (doses.length > MOST_DOSES_LISTED) {
        const message = `These dates hold over ${MOST_DOSES_LISTED} doses. Ask for fewer days.`;
        throw new Refusal(400, 'range_too_long', message, { field: 'from' });
      }
      return doses;
    },
  );

  app.post(
    '/doses/:id/confirm',
    {
      config: { access: 'consentingOrPhone', takesOutbox: true },
      schema: {
        summary: "Record a dose as taken: the relative's tap, or a caregiver's mark",
        params: byId,
        body: confirmationSchema,
        response: { 200: doseSchema },
      },
    },
    async (request) => {
      const caller = callerOf(request);
      const { params, body } = request;
      if (caller.kind === 'phone') return confirmTap(caller, params.id, body);
      return found(
        await answerDose(services, caller, params.id, (dose) => mark(dose, body.confirmedAt)),
      );
    },
  );

  app.post(
    '/doses/:id/skip',
    {
      config: { access: 'consenting' },
      schema: {
        summary: 'Skip a dose, so that it neither rings nor counts as missed',
        params: byId,
        body: skipSchema,
        response: { 200: doseSchema },
      },
    },
    async (request) => {
      const { params, body } = request;
      const caregiver = caregiverOf(request);
      return found(
        await answerDose(services, caregiver, params.id, (dose) => skip(dose, body.reason)),
      );
    },
  );

  app.post(
    '/doses/:id/undo',
    {
      config: { access: 'consenting' },
      schema: {
        summary: 'Take back a wrong "taken" or a skip',
        params: byId,
        body: undoSchema.nullish(),
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      const caregiver = caregiverOf(request);
      await answerDose(services, caregiver, params.id, (dose) => undo(dose, body?.confirmedAt));
      return reply.status(204).send();
    },
  );
}

function found(dose: Dose | undefined): Dose {
  if (!dose) throw notFound();
  return dose;
}
