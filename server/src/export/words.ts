import type { Language } from '@companion/core/fields';

const en = {
  kinds: {
    doses: 'doses',
    readings: 'readings',
    medications: 'medications',
    appointments: 'appointments',
  },
  date: 'Date',
  time: 'Time',
  medication: 'Medication',
  dose: 'Dose',
  status: 'Status',
  notes: 'Notes',
  yes: 'Yes',
  no: 'No',
  formerCaregiver: 'A former caregiver',

  doseStatus: { pending: 'Pending', taken: 'Taken', missed: 'Missed', skipped: 'Skipped' },
  asNeeded: 'As needed',
  takenAt: 'Taken at',
  markedBy: 'Marked by',
  skipReason: 'Reason for skipping',

  glucose: 'Glucose',
  systolic: 'Systolic (mmHg)',
  diastolic: 'Diastolic (mmHg)',
  pulse: 'Pulse',
  context: 'Context',
  contexts: { fasting: 'Fasting', afterMeal: 'After a meal', other: 'Other' },
  enteredBy: 'Entered by',

  days: 'Days',
  times: 'Times',
  start: 'Start',
  end: 'End',
  missedAfter: 'Missed after (minutes)',
  stockLeft: 'Units left',
  everyDay: 'Every day',
  everyNDays: (days: number) => `Every ${days} days`,
  weekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  medicationStatus: {
    active: 'Active',
    coming: 'Not started',
    paused: 'Paused',
    held: 'On hold',
    ended: 'Ended',
    deleted: 'Deleted',
  },

  appointment: 'Appointment',
  place: 'Place',
  duration: 'Duration (minutes)',
};

export type Words = typeof en;

const es: Words = {
  kinds: {
    doses: 'tomas',
    readings: 'mediciones',
    medications: 'medicamentos',
    appointments: 'citas',
  },
  date: 'Fecha',
  time: 'Hora',
  medication: 'Medicamento',
  dose: 'Dosis',
  status: 'Estado',
  notes: 'Notas',
  yes: 'Sí',
  no: 'No',
  formerCaregiver: 'Alguien que ya no tiene cuenta',

  doseStatus: {
    pending: 'Pendiente',
    taken: 'Tomada',
    missed: 'Sin confirmar',
    skipped: 'Omitida',
  },
  asNeeded: 'Según necesidad',
  takenAt: 'Momento de la toma',
  markedBy: 'Marcada por',
  skipReason: 'Motivo de la omisión',

  glucose: 'Glucosa',
  systolic: 'Sistólica (mmHg)',
  diastolic: 'Diastólica (mmHg)',
  pulse: 'Pulso',
  context: 'Contexto',
  contexts: { fasting: 'En ayunas', afterMeal: 'Después de comer', other: 'Otro' },
  enteredBy: 'Anotada por',

  days: 'Días',
  times: 'Horas',
  start: 'Inicio',
  end: 'Fin',
  missedAfter: 'Sin confirmar tras (minutos)',
  stockLeft: 'Unidades restantes',
  everyDay: 'Todos los días',
  everyNDays: (days) => `Cada ${days} días`,
  weekdays: ['Lun', 'Mar', 'Mié', 'Jue', 'Vie', 'Sáb', 'Dom'],
  medicationStatus: {
    active: 'Activo',
    coming: 'Sin empezar',
    paused: 'En pausa',
    held: 'Suspendido',
    ended: 'Terminado',
    deleted: 'Eliminado',
  },

  appointment: 'Cita',
  place: 'Lugar',
  duration: 'Duración (minutos)',
};

export const WORDS: Record<Language, Words> = { en, es };
