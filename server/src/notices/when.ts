import { utcOffsetOf } from '@companion/core/calendar';
import { shifted } from '@companion/core/durations';

import type { NoticeFacts } from './notice-facts.ts';
import type { When } from './texts.ts';

function formats(options: Intl.DateTimeFormatOptions) {
  const inUtc = { ...options, timeZone: 'UTC' };
  return { en: new Intl.DateTimeFormat('en-GB', inUtc), es: new Intl.DateTimeFormat('es', inUtc) };
}

const days = formats({ day: 'numeric', month: 'long' });
const twelveHourTimes = formats({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });

/** An instant by the relative's clocks, written as the recipient's phone would write it. */
export function whenOf(instant: string, facts: NoticeFacts, today: string): When {
  const { timeZone, language, twelveHourClock } = facts;
  const wall = shifted(instant, utcOffsetOf(instant, timeZone));
  return {
    time: twelveHourClock ? twelveHourTimes[language].format(new Date(wall)) : wall.slice(11, 16),
    day: wall.startsWith(today) ? null : days[language].format(new Date(wall)),
  };
}
