import { utcOffsetOf } from '@companion/core/calendar';
import { useLingui } from '@lingui/react/macro';

import { useServices } from '@/device/services';
import { useFormat } from '@/ui/use-format';

import { useRelative } from './current-relative';

/** Says whose clock the times follow, if the relative's differs from the caregiver's. */
export function useZoneHint(): string | undefined {
  const { t } = useLingui();
  const { clock, locale } = useServices();
  const { timeZone } = useRelative();
  const city = useFormat(timeZone).city();

  const now = clock.now();
  const clocksAgree = utcOffsetOf(now, timeZone) === utcOffsetOf(now, locale.timeZone);
  return clocksAgree ? undefined : t`Times are in ${city} time.`;
}
