import type { Medication } from '@companion/core/medications';
import { useLingui } from '@lingui/react/macro';

import { useRelative } from '@/features/relatives/current-relative';
import { useFormat } from '@/ui/use-format';

/** A medication's dates in words. Each is null where there is nothing to say. */
export function useDateLines({ nextDoseAt, lastTakenAt, endDate }: Medication, now: Date) {
  const { t } = useLingui();
  const format = useFormat(useRelative().timeZone);

  const moment = (instant: string) =>
    `${format.dayInSentence(instant, now)}, ${format.time(instant)}`;
  const next = (when: string) => t`Next dose: ${when}`;
  const lastTaken = (when: string) => t`Last taken: ${when}`;
  const lastDay = (day: string) => t`Last day: ${day}`;

  return {
    next: nextDoseAt && next(moment(nextDoseAt)),
    lastTaken: lastTakenAt ? lastTaken(moment(lastTakenAt)) : t`No dose logged yet`,
    lastDay: endDate && lastDay(format.dayInSentence(endDate, now)),
  };
}
