import type { GlucoseUnit } from './readings.ts';

// A mole of glucose weighs 180.16 g. Whole mg/dL are finer than tenths of mmol/L, so a value that is
// typed in mmol/L and stored in mg/dL comes back as it was typed.
const MG_DL_IN_ONE_MMOL_L = 18.016;

export const GLUCOSE_DECIMALS: Record<GlucoseUnit, number> = { 'mg/dL': 0, 'mmol/L': 1 };

export function mmolToMgDl(mmol: number): number {
  return Math.round(mmol * MG_DL_IN_ONE_MMOL_L);
}

/** A stored value, or an average of them, as it is shown in that unit. */
export function glucoseIn(unit: GlucoseUnit, mgDl: number): number {
  if (unit === 'mg/dL') return Math.round(mgDl);
  return Math.round((mgDl / MG_DL_IN_ONE_MMOL_L) * 10) / 10;
}
