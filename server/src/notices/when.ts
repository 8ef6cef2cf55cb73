import { localDateOf, localTimeOf } from '@companion/core/calendar';

import type { NoticeFacts } from './notice-facts.ts';
import type { When } from './texts.ts';

function formats(options: Intl.DateTimeFormatOptions) {
  const inUtc = { ...options, timeZone: 'UTC' };
  return { en: new Intl.DateTimeFormat('en-GB', inUtc), es: new Intl.DateTimeFormat('es', inUtc) };
}

const days = formats({ day: 'numeric', month: 'long' });
const twelveHourTimes = formats({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });

/** An instant by the relative's clocks, written as the recipient's phone would write it. */
export function whenOf(instant: string, facts: NoticeFacts, now: string): When {
  const { timeZone, language, twelveHourClock } = facts;
  const date = localDateOf(instant, timeZone);
  const time = localTimeOf(instant, timeZone);
  const wallClock = new Date(`${date}T${time}Z`);
  return {
    time: twelveHourClock ? twelveHourTimes[language].format(wallClock) : time,
    day: date === localDateOf(now, timeZone) ? null : days[language].format(wallClock),
  };
}
