import { z } from 'zod';

export const readingType = z.enum(['glucose', 'bloodPressure']);
export type ReadingType = z.output<typeof readingType>;

export const glucoseUnit = z.enum(['mg/dL', 'mmol/L']);
export type GlucoseUnit = z.output<typeof glucoseUnit>;
