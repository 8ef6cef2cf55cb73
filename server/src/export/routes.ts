import { localDateOf } from '@companion/core/calendar';
import { exportedFileSchema, exportQuerySchema } from '@companion/core/exports';

import { caregiverOf, reachRelative } from '../access.ts';
import type { App } from '../app.ts';
import type { Services } from '../services.ts';
import { appointmentsSheet } from './appointments-sheet.ts';
import { dosesSheet } from './doses-sheet.ts';
import { medicationsSheet } from './medications-sheet.ts';
import { readingsSheet } from './readings-sheet.ts';
import { toCsv } from './sheet.ts';
import { WORDS } from './words.ts';

const SHEETS = {
  doses: dosesSheet,
  readings: readingsSheet,
  medications: medicationsSheet,
  appointments: appointmentsSheet,
};

export function exportRoutes(app: App, { db, clock }: Services): void {
  app.get(
    '/export',
    {
      config: { access: 'consenting' },
      schema: {
        summary: "All of a relative's records of one kind, as the name and text of a CSV file",
        querystring: exportQuerySchema,
        response: { 200: exportedFileSchema },
      },
    },
    async (request) => {
      const { relativeId, kind, language, decimalMark } = request.query;
      const relative = await reachRelative(db, caregiverOf(request), relativeId);
      const words = WORDS[language];
      const now = clock.now();
      const sheet = await SHEETS[kind]({ db, relative, words, now });
      const today = localDateOf(now, relative.timeZone);
      return {
        fileName: `${relative.displayName} ${words.kinds[kind]} ${today}.csv`,
        text: toCsv(sheet, decimalMark),
      };
    },
  );
}
