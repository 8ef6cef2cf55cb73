import { storableString } from '@companion/core/fields';
import { suggestionSchema } from '@companion/core/medications';
import { z } from 'zod';

import type { App } from '../app.ts';
import { suggestDrugNames } from './suggest.ts';

const MAX_QUERY_LENGTH = 100;

export function drugNameRoutes(app: App): void {
  app.get(
    '/medication-suggestions',
    {
      config: { access: 'caregiver' },
      schema: {
        summary: 'Suggest up to five drug names for what has been typed',
        querystring: z.object({ q: storableString.max(MAX_QUERY_LENGTH) }),
        response: { 200: z.array(suggestionSchema) },
      },
    },
    (request) => suggestDrugNames(request.query.q),
  );
}
