import { appointmentInputSchema, appointmentSchema } from '@companion/core/appointments';
import { addDays, instantOf } from '@companion/core/calendar';
import { byId, byRelativeAndDates } from '@companion/core/fields';
import { z } from 'zod';

import { callerOf, reachRelative } from '../access.ts';
import type { App } from '../app.ts';
import { changePlan } from '../plans/change-plan.ts';
import { notFound } from '../refusal.ts';
import type { Services } from '../services.ts';
import { addAppointment } from './add-appointment.ts';

export function appointmentRoutes(app: App, services: Services): void {
  app.get(
    '/appointments',
    {
      config: { access: 'consenting' },
      schema: {
        summary: "List a relative's appointments, earliest first",
        querystring: byRelativeAndDates,
        response: { 200: z.array(appointmentSchema) },
      },
    },
    async (request) => {
      const { relativeId, from, to } = request.query;
      const { timeZone } = await reachRelative(services.db, callerOf(request), relativeId);
      let query = services.db.selectFrom('appointments').where('relativeId', '=', relativeId);
      if (from) query = query.where('startAt', '>=', instantOf(from, '00:00', timeZone));
      if (to) query = query.where('startAt', '<', instantOf(addDays(to, 1), '00:00', timeZone));
      return query.selectAll().orderBy('startAt').orderBy('id').execute();
    },
  );

  app.post(
    '/appointments',
    {
      config: { access: 'consenting' },
      schema: {
        summary: 'Add an appointment',
        body: appointmentInputSchema,
        response: { 201: appointmentSchema },
      },
    },
    async (request, reply) => {
      const { body } = request;
      const added = await changePlan(services, callerOf(request), body.relativeId, ({ db }) =>
        addAppointment(db, body),
      );
      return reply.status(201).send(added);
    },
  );

  app.put(
    '/appointments/:id',
    {
      config: { access: 'consenting' },
      schema: {
        summary: 'Change an appointment',
        params: byId,
        body: appointmentInputSchema.omit({ id: true }),
        response: { 200: appointmentSchema },
      },
    },
    (request) =>
      changePlan(services, callerOf(request), request.body.relativeId, ({ db, relative }) =>
        db
          .updateTable('appointments')
          .set(request.body)
          .where('id', '=', request.params.id)
          .where('relativeId', '=', relative.id)
          .returningAll()
          .executeTakeFirstOrThrow(notFound),
      ),
  );

  app.delete(
    '/appointments/:id',
    {
      config: { access: 'consenting' },
      schema: { summary: 'Delete an appointment', params: byId, response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      const { id } = request.params;
      const { relativeId } = await services.db
        .selectFrom('appointments')
        .select('relativeId')
        .where('id', '=', id)
        .executeTakeFirstOrThrow(notFound);
      await changePlan(services, callerOf(request), relativeId, ({ db }) =>
        db.deleteFrom('appointments').where('id', '=', id).execute(),
      );
      return reply.status(204).send();
    },
  );
}
