import { SECOND } from '@companion/core/durations';
import Fastify, { type FastifyBaseLogger, LogController } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { guardRoutes } from './access.ts';
import { accountRoutes } from './accounts/routes.ts';
import type { App } from './app.ts';
import { appointmentRoutes } from './appointments/routes.ts';
import { circleRoutes } from './circle/routes.ts';
import { consentRoutes } from './consent/routes.ts';
import { deletionRoutes } from './deletion/routes.ts';
import { doseRoutes } from './doses/routes.ts';
import { drugNameRoutes } from './drug-names/routes.ts';
import { sendError } from './errors.ts';
import { exportRoutes } from './export/routes.ts';
import { healthRoutes } from './health.ts';
import { readInputs } from './inputs.ts';
import { linkingRoutes } from './linking/routes.ts';
import { medicationRoutes } from './medications/routes.ts';
import { noticeRoutes } from './notices/routes.ts';
import { describeApi } from './openapi.ts';
import { pageRoutes } from './pages/routes.ts';
import { phoneWatchRoutes } from './phone-watch/routes.ts';
import { planRoutes } from './plans/routes.ts';
import { readingPromptRoutes } from './readings/prompt-routes.ts';
import { readingRoutes } from './readings/routes.ts';
import { notFound } from './refusal.ts';
import { relativeRoutes } from './relatives/routes.ts';
import type { Services } from './services.ts';
import { summaryRoutes } from './summary/routes.ts';

const BODY_LIMIT_BYTES = 16 * 1024;

const routes: ((app: App, services: Services) => void | Promise<void>)[] = [
  healthRoutes,
  pageRoutes,
  accountRoutes,
  consentRoutes,
  relativeRoutes,
  circleRoutes,
  linkingRoutes,
  medicationRoutes,
  drugNameRoutes,
  doseRoutes,
  planRoutes,
  phoneWatchRoutes,
  noticeRoutes,
  appointmentRoutes,
  readingRoutes,
  readingPromptRoutes,
  summaryRoutes,
  exportRoutes,
  deletionRoutes,
];

/** `extend` lets an entry point add plugins of its own, ahead of the routes. */
export async function buildServer(
  services: Services,
  extend?: (app: App) => Promise<void>,
): Promise<App> {
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30 * SECOND,
    trustProxy: services.config.TRUST_PROXY ?? false,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  readInputs(app);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound();
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    done();
  });

  await extend?.(app);
  guardRoutes(app, services);
  await describeApi(app);
  for (const addRoutes of routes) await addRoutes(app, services);
  await app.ready();
  return app;
}
