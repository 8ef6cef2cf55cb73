import cors from '@fastify/cors';

import type { App } from '../src/app.ts';

/** Lets the browser preview, which is served from another port of this computer, call the API. */
export async function allowPreview(app: App): Promise<void> {
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 600,
  });
}
