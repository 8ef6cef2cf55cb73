import { addDays, localDateOf } from '@companion/core/calendar';
import { doseSchema, type Dose } from '@companion/core/doses';
import { MINUTE } from '@companion/core/durations';
import { useQuery } from '@tanstack/react-query';

import { noAnswer } from '@/api/client';
import { relativeKey } from '@/api/query-keys';
import { useApi } from '@/api/use-api';
import { useServices } from '@/device/services';
import { useRelative } from '@/features/relatives/current-relative';

import { usePlanChange } from './use-plan-change';

/** The live connection brings changes at once. This is for when it has died unnoticed. */
export const REFRESH_EVERY = 2 * MINUTE;

const REPEATABLE = { repeatable: true };

/** The doses of `date` and of the day on either side, as they stood at `fetchedAt`. */
export interface RecentDoses {
  date: string;
  fetchedAt: string;
  doses: Dose[];
}

/** Its key holds no date, so that what was saved yesterday still opens today, offline. */
export function useRecentDoses() {
  const api = useApi();
  const { clock } = useServices();
  const { id: relativeId, timeZone } = useRelative();

  return useQuery({
    queryKey: relativeKey(relativeId, 'recentDoses'),
    refetchInterval: REFRESH_EVERY,
    async queryFn(): Promise<RecentDoses> {
      const fetchedAt = clock.now().toISOString();
      const date = localDateOf(fetchedAt, timeZone);
      const days = { relativeId, from: addDays(date, -1), to: addDays(date, 1) };
      return { date, fetchedAt, doses: await api.get('/doses', doseSchema.array(), days) };
    },
  });
}

export function useDosesOn(date: string, { enabled }: { enabled: boolean }) {
  const api = useApi();
  const relativeId = useRelative().id;

  return useQuery({
    queryKey: relativeKey(relativeId, 'doses', date),
    queryFn: () => api.get('/doses', doseSchema.array(), { relativeId, from: date, to: date }),
    enabled,
  });
}

export function useMarkTaken() {
  const api = useApi();
  return usePlanChange(async ({ ids, confirmedAt }: { ids: string[]; confirmedAt: string }) => {
    for (const id of ids) {
      await api.post(`/doses/${id}/confirm`, doseSchema, { confirmedAt }, REPEATABLE);
    }
  });
}

export function useSkipDose({ id }: Dose) {
  const api = useApi();
  return usePlanChange((skip: { reason: string }) =>
    api.post(`/doses/${id}/skip`, doseSchema, skip, REPEATABLE),
  );
}

/** It says which answer it means, since the relative may have confirmed the dose meanwhile. */
export function useUndoDose(onUndone: () => void) {
  const api = useApi();
  return usePlanChange(({ id, confirmedAt }: Dose) =>
    api.post(`/doses/${id}/undo`, noAnswer, { confirmedAt }).then(onUndone),
  );
}

export function useLogAsNeeded(medicationId: string) {
  const api = useApi();
  return usePlanChange((dose: { id: string; confirmedAt: string }) =>
    api.post(`/medications/${medicationId}/doses`, doseSchema, dose),
  );
}
