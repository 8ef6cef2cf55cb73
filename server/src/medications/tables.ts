import type { DoseStatus } from '@companion/core/doses';
import type { Prescription } from '@companion/core/medications';
import type { Generated, Selectable } from 'kysely';

interface MedicationTable extends Prescription {
  id: Generated<string>;
  relativeId: string;
  labelRef: string | null;
  notes: string | null;
  /** The relative's, copied so that the minute job reads a whole schedule from one locked row. */
  timeZone: string;
  missedAfterMin: number;
  paused: boolean;
  /** The instant of the first dose that has no row yet. Null when none will come. */
  generateFrom: string | null;
  /** While paused or on hold: the instant from which its doses were withdrawn. */
  withdrawnFrom: string | null;
  /** The medication that this one takes over from: a taper's last step, or a deleted namesake. */
  continuesId: string | null;
  unitsPerDose: number;
  /** As it was counted. What is left is this, less the doses taken since. */
  stockCount: number | null;
  stockCountedAt: string;
  refillCheckAt: string | null;
  refillNoticed: Generated<boolean>;
  version: Generated<number>;
  /** The relative's plan version from which a phone has a reminder for each of its doses. */
  planVersion: number;
  createdAt: string;
  /** A deleted medication keeps its row, for the sake of its history. */
  deletedAt: string | null;
}

interface DoseTable {
  id: string;
  medicationId: string;
  relativeId: string;
  localDate: string;
  localTime: string;
  scheduledAt: string;
  deadlineAt: string;
  name: string;
  doseText: string;
  missedAfterMin: number;
  units: number;
  asNeeded: Generated<boolean>;
  status: Generated<DoseStatus>;
  confirmedAt: string | null;
  source: 'relative' | 'caregiver' | null;
  markedBy: string | null;
  skipReason: string | null;
  /** The time that the phone sent with its tap, by which a replay of that tap is known. */
  tappedAt: string | null;
  /** A missed dose of a medication that was then stopped: the relative isn't asked about it. */
  offPhone: Generated<boolean>;
  dueNoticed: Generated<boolean>;
}

export type ChangeKind = 'started' | 'changed' | 'paused' | 'resumed' | 'stopped';

export interface MedicationTables {
  medications: MedicationTable;
  doses: DoseTable;
  undoneTaps: { medicationId: string; doseId: string; tappedAt: string };
  medicationChanges: {
    id: Generated<number>;
    medicationId: string;
    changedAt: string;
    kind: ChangeKind;
    before: Prescription | null;
    after: Prescription;
  };
  holds: { id: Generated<number>; relativeId: string; startedAt: string; endedAt: string | null };
  jobRuns: { name: string; finishedAt: string };
}

export type MedicationRow = Selectable<MedicationTable>;
export type DoseRow = Selectable<DoseTable>;
