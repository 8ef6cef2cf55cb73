import { addDays } from '@companion/core/calendar';
import type { PlannedDose } from '@companion/core/doses';
import { MINUTE, shifted } from '@companion/core/durations';
import { opensAt } from '@companion/core/dose-windows';
import type { Plan, PlannedAppointment } from '@companion/core/plans';

import { dosesAt } from './dose-on-offer';

export interface LastTaken {
  localTime: string;
  wasYesterday: boolean;
  names: string[];
  /** False while another medicine of that time is still to be taken, or was missed. */
  isAllOfItsTime: boolean;
}

/** What the relative's clocks show at that instant. */
export function wallClockOf({ clockChange, utcOffsetMin }: Plan, instant: string) {
  const hasChanged = clockChange && clockChange.at <= instant;
  const wall = shifted(instant, (hasChanged ? clockChange.utcOffsetMin : utcOffsetMin) * MINUTE);
  return { date: wall.slice(0, 10), time: wall.slice(11, 16) };
}

export function nextDose({ doses }: Plan, now: string): PlannedDose | undefined {
  return doses.find(({ status, scheduledAt }) => status === 'pending' && scheduledAt > now);
}

/** The latest dose time since yesterday at which something was taken. */
export function lastTaken(plan: Plan, now: string): LastTaken | null {
  const yesterday = addDays(wallClockOf(plan, now).date, -1);
  const last = plan.doses.findLast((dose) => dose.status === 'taken' && opensAt(dose) <= now);
  if (!last || last.localDate < yesterday) return null;

  const ofItsTime = dosesAt(last.scheduledAt, plan.doses);
  const names = ofItsTime.filter(({ status }) => status === 'taken').map(({ name }) => name);
  return {
    localTime: last.localTime,
    wasYesterday: last.localDate === yesterday,
    names,
    isAllOfItsTime: names.length === ofItsTime.length,
  };
}

/** Each shows from its reminder the evening before until it ends. */
export function nearAppointments({ appointments }: Plan, now: string): PlannedAppointment[] {
  return appointments.filter(({ remindAt, endAt }) => remindAt <= now && now < endAt);
}
