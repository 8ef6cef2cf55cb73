import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Alarm } from './alarms';

/**
 * Anyone can read a lock screen, so no medicine or doctor is named. A repeat gives no order, since
 * the medicine may have been taken without a tap.
 */
export function reminderWords(i18n: I18n, kind: Alarm['kind'], time: string) {
  const titles = {
    dose: msg`Time for your ${time} medicine`,
    repeat: msg`Did you take your ${time} medicine?`,
    appointment: msg`You have an appointment tomorrow at ${time}`,
    reading: msg`Time for your ${time} reading`,
    openApp: msg`Open the app to keep getting your reminders`,
  };
  return { title: i18n._(titles[kind]), body: i18n._(msg`Tap here to open.`) };
}
