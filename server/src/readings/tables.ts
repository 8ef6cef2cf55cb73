import type { Reading, ReadingType } from '@companion/core/readings';
import type { Generated } from 'kysely';

export interface ReadingTables {
  readings: Omit<Reading, 'id' | 'enteredByName'> & { id: Generated<string> };
  deletedReadings: { id: string; relativeId: string };
  readingPrompts: { relativeId: string; type: ReadingType; localTime: string };
}
