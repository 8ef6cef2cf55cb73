import { byId, byRelative, byRelativeAndDates } from '@companion/core/fields';
import { readingInputSchema, readingSchema } from '@companion/core/readings';
import { z } from 'zod';

import { callerOf, caregiverOf, reachRelative } from '../access.ts';
import type { App } from '../app.ts';
import type { Services } from '../services.ts';
import { addReading } from './add-reading.ts';
import { correctReading, deleteReading } from './change-reading.ts';
import { latestReadings, readingsBetween } from './find-readings.ts';

export function readingRoutes(app: App, services: Services): void {
  const { db } = services;

  app.get(
    '/readings',
    {
      config: { access: 'consenting' },
      schema: {
        summary: "List a relative's readings, oldest first",
        querystring: byRelativeAndDates,
        response: { 200: z.array(readingSchema) },
      },
    },
    async (request) => {
      const relative = await reachRelative(db, caregiverOf(request), request.query.relativeId);
      return readingsBetween(db, relative, request.query);
    },
  );

  app.get(
    '/readings/latest',
    {
      config: { access: 'consenting' },
      schema: {
        summary: 'List the latest reading of each type, however old',
        querystring: byRelative,
        response: { 200: z.array(readingSchema) },
      },
    },
    async (request) => {
      const relative = await reachRelative(db, caregiverOf(request), request.query.relativeId);
      return latestReadings(db, relative.id);
    },
  );

  app.post(
    '/readings',
    {
      config: { access: 'consentingOrPhone', takesOutbox: true },
      schema: {
        summary: 'Add a reading',
        body: readingInputSchema,
        response: { 201: readingSchema },
      },
    },
    async (request, reply) => {
      const reading = await addReading(services, callerOf(request), request.body);
      return reply.status(201).send(reading);
    },
  );

  app.put(
    '/readings/:id',
    {
      config: { access: 'consenting' },
      schema: {
        summary: 'Correct a reading',
        params: byId,
        body: readingInputSchema,
        response: { 200: readingSchema },
      },
    },
    (request) =>
      correctReading(services, caregiverOf(request), { ...request.body, id: request.params.id }),
  );

  app.delete(
    '/readings/:id',
    {
      config: { access: 'consenting' },
      schema: { summary: 'Delete a reading', params: byId, response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      await deleteReading(services, caregiverOf(request), request.params.id);
      return reply.status(204).send();
    },
  );
}
