import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

/** "A, B and C". Hermes has no Intl.ListFormat. */
export function listInWords(items: string[], i18n: I18n): string {
  const others = items.slice(0, -1).join(', ');
  const last = items.at(-1) ?? '';
  return others ? i18n._(msg`${others} and ${last}`) : last;
}
