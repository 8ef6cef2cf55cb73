export interface DoseCounts {
  taken: number;
  missed: number;
}

/**
 * A whole percentage, or null when no dose was due. Rounding never hides a missed dose behind 100,
 * or a taken one behind 0.
 */
export function adherenceOf({ taken, missed }: DoseCounts): number | null {
  if (taken + missed === 0) return null;
  if (missed === 0) return 100;
  if (taken === 0) return 0;
  return Math.min(99, Math.max(1, Math.round((100 * taken) / (taken + missed))));
}
