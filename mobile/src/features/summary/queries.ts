import { localDateOf } from '@companion/core/calendar';
import { daysEndingOn, summarySchema } from '@companion/core/summary';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { relativeKey } from '@/api/query-keys';
import { useApi } from '@/api/use-api';
import { useServices } from '@/device/services';
import { useRelative } from '@/features/relatives/current-relative';
import { useNow } from '@/ui/use-now';

export interface Dates {
  from: string;
  to: string;
}

/** A number of days that end today, or chosen dates. */
export type Range = number | Dates;

export function datesOf(range: Range, today: string): Dates {
  return typeof range === 'number' ? daysEndingOn(today, range) : range;
}

/** "The last 30 days" keeps one key, so that yesterday's answer is there in a clinic with no signal. */
export function useSummary(range: Range) {
  const api = useApi();
  const { clock } = useServices();
  const { id: relativeId, timeZone } = useRelative();
  const query = useQuery({
    queryKey: relativeKey(relativeId, 'summary', range),
    queryFn: () => {
      const dates = datesOf(range, localDateOf(clock.now(), timeZone));
      return api.get('/summary', summarySchema, { relativeId, ...dates });
    },
  });

  const today = localDateOf(useNow(), timeZone);
  const { refetch } = query;
  useEffect(() => void refetch({ cancelRefetch: false }), [today, refetch]);

  return query;
}
