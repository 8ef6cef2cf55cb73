import { utcOffsetOf } from '@companion/core/calendar';
import { MINUTE } from '@companion/core/durations';
import type { PhoneReport } from '@companion/core/phone-reports';

import { noAnswer, type Api } from '@/api/client';
import type { Services } from '@/device/services';

type Known = Pick<PhoneReport, 'planVersion' | 'remindersUntil' | 'pushToken'>;

/** Tells the caregivers whether this phone can be relied on to ring. */
export async function sendReport(api: Api, services: Services, known: Known): Promise<void> {
  const { clock, locale, reminders } = services;
  const report: PhoneReport = {
    ...known,
    remindersAllowed: (await reminders.permission()) === 'granted',
    exactAlarmsAllowed: await reminders.exactAlarmsAllowed(),
    clock: clock.now().toISOString(),
    utcOffsetMin: utcOffsetOf(clock.now(), locale.timeZone) / MINUTE,
    language: locale.language,
  };
  await api.put('/phone/report', noAnswer, report);
}
