import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export function durationInWords(durationMin: number, i18n: I18n): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return i18n._(msg`${minutes} min`);
  return i18n._(minutes === 0 ? msg`${hours} h` : msg`${hours} h ${minutes} min`);
}
