import type { PhoneConcern } from '@companion/core/phone-reports';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

interface Facts {
  name: string;
  when: string;
  city: string;
}

type Texts = Record<PhoneConcern, { title: MessageDescriptor; advice: MessageDescriptor }>;

export function concernTexts({ name, when, city }: Facts): Texts {
  return {
    not_linked: {
      title: msg`${name}'s phone isn't linked yet`,
      advice: msg`Once it is, it rings for each dose and ${name} confirms with one tap.`,
    },
    silent: {
      title: msg`No word from ${name}'s phone`,
      advice: msg`Last heard from: ${when}. It may be switched off or have no connection.`,
    },
    reminders_off: {
      title: msg`Reminders are off on ${name}'s phone`,
      advice: msg`Nothing will ring. Ask ${name} to open the app and press “Turn on reminders”.`,
    },
    old_plan: {
      title: msg`${name}'s phone doesn't have the latest change yet`,
      advice: msg`It still follows the old plan. Call to say what changed, and ask ${name} to open the app.`,
    },
    clock_off: {
      title: msg`The clock on ${name}'s phone is wrong`,
      advice: msg`Reminders will ring at the wrong time. In its settings, set the date and time to automatic.`,
    },
    reminders_late: {
      title: msg`Reminders may be late on ${name}'s phone`,
      advice: msg`Ask ${name} to open the app and press “Turn on reminders”.`,
    },
    zone_off: {
      title: msg`${name}'s phone is in another time zone`,
      advice: msg`Reminders follow the time in ${city}. If ${name} is somewhere else now, change the time zone under More.`,
    },
  };
}
