import type { Medication } from '@companion/core/medications';

export type Stage = 'scheduled' | 'asNeeded' | 'later' | 'paused' | 'ended';

export function stageOf(medication: Medication, today: string): Stage {
  if (medication.endDate !== null && medication.endDate < today) return 'ended';
  if (medication.paused) return 'paused';
  if (medication.startDate > today) return 'later';
  return medication.asNeeded ? 'asNeeded' : 'scheduled';
}
