import { DAY, MINUTE, shifted, timeBetween } from '@companion/core/durations';
import { PROMPT_LASTS, type Plan } from '@companion/core/plans';

import { openDoses } from '../plan/dose-on-offer';
import { wallClockOf } from '../plan/outlook';

/** iOS keeps 64, and the last one says to open the app. */
const MOST_ALARMS = 63;
const REPEATS_AFTER_MIN = [10, 20];

/** A reminder before it is put into words. */
export interface Alarm {
  kind: 'dose' | 'repeat' | 'appointment' | 'reading' | 'openApp';
  at: string;
  /** The wall time that it speaks of. */
  localTime: string;
}

export interface Alarms {
  /** Earliest first. */
  coming: Alarm[];
  /** Their time has passed, but what they ask for is still to be done. */
  standing: Alarm[];
  /** The last dose time that has a reminder of its own. */
  remindersUntil: string | null;
}

export function alarmsOf(plan: Plan, now: string): Alarms {
  const all = [
    ...doseAlarms(plan, now),
    ...appointmentAlarms(plan, now),
    ...readingAlarms(plan, now),
  ];
  const distinct = [...new Map(all.map((alarm) => [alarmIdOf(alarm), alarm])).values()];
  const ahead = distinct
    .filter(({ at }) => at > now)
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
  const kept = ahead.slice(0, MOST_ALARMS);
  const standing = distinct.filter(({ at }) => at <= now);

  return {
    coming: [...kept, ...openAppAlarm(ahead, plan)],
    standing,
    remindersUntil: [...standing, ...kept].findLast(({ kind }) => kind === 'dose')?.at ?? null,
  };
}

const ID_PREFIX = 'alarm-';

/** The same at every rebuild, and for all the medicines of one time. */
export function alarmIdOf({ kind, at, localTime }: Alarm): string {
  return `${ID_PREFIX}${kind}-${Date.parse(at)}-${localTime.replace(':', '')}`;
}

export function isAlarmId(id: string): boolean {
  return id.startsWith(ID_PREFIX);
}

function doseAlarms({ doses }: Plan, now: string): Alarm[] {
  const coming = doses.filter(
    ({ status, scheduledAt }) => status === 'pending' && scheduledAt > now,
  );
  const inADay = shifted(now, DAY);

  return [...openDoses(doses, now), ...coming].flatMap(({ scheduledAt: at, localTime }) => {
    const repeats = (at <= inADay ? REPEATS_AFTER_MIN : []).map((minutes): Alarm => ({
      kind: 'repeat',
      at: shifted(at, minutes * MINUTE),
      localTime,
    }));
    return [{ kind: 'dose', at, localTime }, ...repeats];
  });
}

function appointmentAlarms(plan: Plan, now: string): Alarm[] {
  const today = wallClockOf(plan, now).date;
  return plan.appointments
    .filter(({ localDate }) => localDate > today)
    .map(({ remindAt, localTime }) => ({ kind: 'appointment', at: remindAt, localTime }));
}

function readingAlarms(plan: Plan, now: string): Alarm[] {
  const earliest = shifted(now, -PROMPT_LASTS);
  return plan.readingPrompts
    .filter(({ at }) => at > earliest)
    .map(({ at }) => ({ kind: 'reading', at, localTime: wallClockOf(plan, at).time }));
}

/**
 * It rings in place of the first reminder that found no room. If all did, it rings once the plan has
 * run out, at the last one's time of day so as not to wake anyone.
 */
function openAppAlarm(ahead: Alarm[], { until }: Plan): Alarm[] {
  const leftOut = ahead[MOST_ALARMS];
  if (leftOut) return [{ ...leftOut, kind: 'openApp' }];

  const last = ahead.at(-1);
  if (!last) return [];
  const days = Math.floor(timeBetween(last.at, until) / DAY) + 1;
  return [{ ...last, kind: 'openApp', at: shifted(last.at, days * DAY) }];
}
