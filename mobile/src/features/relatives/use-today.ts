import { localDateOf } from '@companion/core/calendar';

import { useNow } from '@/ui/use-now';

import { useRelative } from './current-relative';

/** The date where the relative lives. It turns at their midnight. */
export function useToday(): string {
  return localDateOf(useNow(), useRelative().timeZone);
}
