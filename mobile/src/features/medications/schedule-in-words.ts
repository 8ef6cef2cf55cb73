import { isSomeWeekdays, type Prescription } from '@companion/core/medications';
import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Format } from '@/ui/format';
import { listInWords } from '@/ui/list-in-words';

type Schedule = Pick<Prescription, 'times' | 'weekdays' | 'everyNDays' | 'asNeeded'>;

/** Such as "Every day at 08:00 and 20:00". It leaves out the start and the end. */
export function scheduleInWords(schedule: Schedule, i18n: I18n, format: Format): string {
  if (schedule.asNeeded) return i18n._(msg`As needed`);

  const times = listInWords(schedule.times.map(format.time), i18n);
  const interval = schedule.everyNDays ?? 1;
  if (interval > 1) return i18n._(msg`Every ${interval} days at ${times}`);
  if (!isSomeWeekdays(schedule.weekdays)) return i18n._(msg`Every day at ${times}`);

  const weekdays = schedule.weekdays.map((day) => format.weekday(day, 'short')).join(', ');
  return i18n._(msg`${weekdays} at ${times}`);
}
