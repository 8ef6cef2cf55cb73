import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { App } from './app.ts';

/** Checks requests against their routes' schemas, allowing for the habits of HTTP libraries. */
export function readInputs(app: App): void {
  allowEmptyJson(app);

  app.setValidatorCompiler<z.ZodType>((route) => {
    const validate = validatorCompiler(route);
    return (input: unknown) => {
      const { data, error } = z.safeParse(route.schema, input);
      return error ? validate(withoutRefusedNulls(input, error)) : { value: data };
    };
  });
}

/** Many clients name JSON as the type of every request, even a DELETE with no body. */
function allowEmptyJson(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null) : parseJson(request, text, done)),
  );
}

/** Many clients send null for a field that they have no value for. */
function withoutRefusedNulls(input: unknown, { issues }: z.ZodError): unknown {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) return input;
  const refused = issues.map(({ path }) => path[0]);
  return Object.fromEntries(
    Object.entries(input).filter(([field, value]) => value !== null || !refused.includes(field)),
  );
}
