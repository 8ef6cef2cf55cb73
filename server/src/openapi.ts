import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { App } from './app.ts';

export async function describeApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Elderly Care Companion',
        version: '1',
        description:
          'Every error answers with `{code, message}`, and `field` when an input is at fault.',
      },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform(documented) {
      const { schema, url } = jsonSchemaTransform(documented);
      const security = documented.route.config?.access === 'anyone' ? [] : [{ token: [] }];
      return { url, schema: { ...schema, security } };
    },
  });

  app.get('/openapi.json', { config: { access: 'anyone' } }, () => app.swagger());
}
