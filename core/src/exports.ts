import { z } from 'zod';

import { byRelative, language } from './fields.ts';

export const exportKind = z.enum(['doses', 'readings', 'medications', 'appointments']);
export type ExportKind = z.output<typeof exportKind>;

export const exportQuerySchema = byRelative.extend({
  kind: exportKind,
  language: language.default('en'),
  decimalMark: z
    .enum(['point', 'comma'])
    .default('point')
    .describe('With a decimal comma, semicolons separate the columns, as spreadsheets expect.'),
});
export type ExportQuery = z.output<typeof exportQuerySchema>;

export const exportedFileSchema = z.object({ fileName: z.string(), text: z.string() });
