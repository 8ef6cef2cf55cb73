import type { PhoneReport } from '@companion/core/phone-reports';
import type { Plan } from '@companion/core/plans';

import type { Reminders } from '@/device/reminders';
import type { Services } from '@/device/services';
import { createI18n } from '@/locales/i18n';
import { createFormat } from '@/ui/format';

import { alarmIdOf, alarmsOf, isAlarmId, type Alarm, type Alarms } from './alarms';
import { reminderWords } from './reminder-words';

const NO_ALARMS: Alarms = { coming: [], standing: [], remindersUntil: null };

/** Makes the system's reminders and its tray agree with the plan. */
export async function setReminders(
  services: Services,
  plan: Plan | null,
): Promise<Pick<PhoneReport, 'planVersion' | 'remindersUntil'>> {
  const alarms = plan ? alarmsOf(plan, services.clock.now().toISOString()) : NO_ALARMS;
  await cancelUnwanted(services.reminders, alarms);
  await scheduleAll(services, alarms.coming);
  await clearTray(services.reminders, alarms);
  return { planVersion: plan?.version ?? 0, remindersUntil: alarms.remindersUntil };
}

/** Android can ring late, so one whose time has just passed may be yet to ring. */
function wantedIds({ coming, standing }: Alarms): Set<string> {
  return new Set([...coming, ...standing].map(alarmIdOf));
}

async function cancelUnwanted(reminders: Reminders, alarms: Alarms) {
  const wanted = wantedIds(alarms);
  const unwanted = (await reminders.scheduledIds()).filter((id) => !wanted.has(id));
  await Promise.all(unwanted.map((id) => reminders.cancel(id)));
}

/** Also those that the system lists already, which a force stop may have silenced. */
async function scheduleAll({ locale, reminders }: Services, alarms: Alarm[]) {
  const i18n = createI18n(locale.language);
  const format = createFormat({ locale });
  const schedule = (alarm: Alarm) =>
    reminders.schedule({
      id: alarmIdOf(alarm),
      at: new Date(alarm.at),
      ...reminderWords(i18n, alarm.kind, format.time(alarm.localTime)),
    });
  await Promise.all(alarms.map(schedule));
}

/** Anything else in the tray is the server's push for a dose, which stays while one is waiting. */
async function clearTray(reminders: Reminders, alarms: Alarms) {
  const wanted = wantedIds(alarms);
  const isDoseWaiting = alarms.standing.some(({ kind }) => kind === 'dose');
  const stays = (id: string) => (isAlarmId(id) ? wanted.has(id) : isDoseWaiting);
  const stale = (await reminders.displayedIds()).filter((id) => !stays(id));
  await Promise.all(stale.map((id) => reminders.dismiss(id)));
}
