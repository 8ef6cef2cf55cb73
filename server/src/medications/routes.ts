import { asNeededDoseSchema, doseSchema } from '@companion/core/doses';
import { byId, byRelative } from '@companion/core/fields';
import {
  holdSchema,
  medicationInputSchema,
  medicationSchema,
  savedMedicationSchema,
} from '@companion/core/medications';
import type { FastifyRequest } from 'fastify';

import { caregiverOf, reachRelative } from '../access.ts';
import type { App } from '../app.ts';
import { logAsNeeded } from '../doses/log-as-needed.ts';
import { changePlan, type PlanChange } from '../plans/change-plan.ts';
import { notFound } from '../refusal.ts';
import type { Services } from '../services.ts';
import { continueMedication } from './continue-medication.ts';
import { createMedication } from './create-medication.ts';
import { changeMedication, differInTiming, editMedication } from './edit-medication.ts';
import { lockMedication } from './medication-rows.ts';
import { describeSaved, listMedications } from './select-medications.ts';
import { setHold } from './set-hold.ts';
import type { MedicationRow } from './tables.ts';

const config = { access: 'consenting' } as const;

export function medicationRoutes(app: App, services: Services): void {
  const { db, clock } = services;

  /** Changes the plan with the medication in the request's address locked. */
  async function withMedication<Result>(
    request: Pick<FastifyRequest, 'caller'> & { params: { id: string } },
    work: (change: PlanChange, medication: MedicationRow) => Promise<Result>,
  ): Promise<Result> {
    const { id } = request.params;
    const { relativeId } = await db
      .selectFrom('medications')
      .select('relativeId')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound);
    return changePlan(services, caregiverOf(request), relativeId, async (change) =>
      work(change, await lockMedication(change, id)),
    );
  }

  app.get(
    '/medications',
    {
      config,
      schema: {
        summary: "List a relative's medications",
        querystring: byRelative,
        response: { 200: medicationSchema.array() },
      },
    },
    async (request) => {
      const relative = await reachRelative(db, caregiverOf(request), request.query.relativeId);
      return listMedications(db, relative.id, clock.now());
    },
  );

  app.post(
    '/medications',
    {
      config,
      schema: {
        summary: 'Add a medication',
        body: medicationInputSchema,
        response: { 201: savedMedicationSchema },
      },
    },
    async (request, reply) => {
      reply.status(201);
      return changePlan(services, caregiverOf(request), request.body.relativeId, async (change) => {
        const { id } = await createMedication(change, request.body);
        return describeSaved(change, id);
      });
    },
  );

  app.put(
    '/medications/:id',
    {
      config,
      schema: {
        summary: 'Edit, pause or resume a medication',
        params: byId,
        body: medicationInputSchema,
        response: { 200: savedMedicationSchema },
      },
    },
    (request) =>
      withMedication(request, async (change, was) => {
        if (request.body.relativeId !== was.relativeId) throw notFound();
        const is = await editMedication(change, was, request.body);
        const saved = await describeSaved(change, is.id);
        return was.paused || differInTiming(was, is) ? saved : { ...saved, leftOutToday: [] };
      }),
  );

  app.delete(
    '/medications/:id',
    { config, schema: { summary: 'Stop a medication for good. Its history stays', params: byId } },
    async (request, reply) => {
      await withMedication(request, (change, medication) =>
        changeMedication(change, medication, { deletedAt: change.now }),
      );
      return reply.status(204).send();
    },
  );

  app.post(
    '/medications/:id/continue',
    {
      config,
      schema: {
        summary: 'Add a medication that takes over from this one, which ends the day before',
        params: byId,
        body: medicationInputSchema,
        response: { 201: savedMedicationSchema },
      },
    },
    async (request, reply) => {
      reply.status(201);
      return withMedication(request, async (change, old) => {
        if (request.body.relativeId !== old.relativeId) throw notFound();
        const { id } = await continueMedication(change, old, request.body);
        return describeSaved(change, id);
      });
    },
  );

  app.post(
    '/medications/:id/doses',
    {
      config,
      schema: {
        summary: 'Log a dose of a medication that is taken as needed',
        params: byId,
        body: asNeededDoseSchema,
        response: { 201: doseSchema },
      },
    },
    async (request, reply) => {
      const dose = await withMedication(request, (change, medication) =>
        logAsNeeded(change, caregiverOf(request), medication, request.body),
      );
      services.announcer.notices(dose.notices);
      return reply.status(201).send(dose);
    },
  );

  app.put(
    '/hold',
    {
      config,
      schema: {
        summary: 'Hold every medication, as for a hospital stay, or end the hold',
        body: holdSchema,
      },
    },
    async (request, reply) => {
      const { relativeId, held } = request.body;
      await changePlan(services, caregiverOf(request), relativeId, (change) =>
        setHold(change, held),
      );
      return reply.status(204).send();
    },
  );
}
