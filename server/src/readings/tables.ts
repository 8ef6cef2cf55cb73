import type { ReadingType } from '@companion/core/readings';
import type { Generated } from 'kysely';

export interface ReadingTables {
  readings: {
    id: Generated<string>;
    relativeId: string;
    type: ReadingType;
    glucoseMgDl: number | null;
    systolic: number | null;
    diastolic: number | null;
    pulse: number | null;
    context: 'fasting' | 'afterMeal' | 'other' | null;
    takenAt: string;
    enteredBy: 'caregiver' | 'relative';
  };
  readingPrompts: { relativeId: string; type: ReadingType; localTime: string };
}
