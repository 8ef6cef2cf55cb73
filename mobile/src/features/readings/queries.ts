import { addDays, localDateOf } from '@companion/core/calendar';
import { type ReadingPrompts, readingPromptsSchema } from '@companion/core/reading-prompts';
import {
  type GlucoseUnit,
  type Reading,
  readingSchema,
  type SentReading,
} from '@companion/core/readings';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { Api } from '@/api/client';
import { relativeKey, useRefreshRelative } from '@/api/query-keys';
import { useApi } from '@/api/use-api';
import { useServices } from '@/device/services';
import { useRelative } from '@/features/relatives/current-relative';
import { useRelativeCalls } from '@/features/relatives/queries';

export const RECENT_DAYS = 90;

const readingList = readingSchema.array();
const readingsKey = (relativeId: string, ...list: string[]) =>
  relativeKey(relativeId, 'readings', ...list);

/**
 * Oldest first. The recent ones cover every chart, so changing charts never waits. The key holds no
 * date, so what was saved yesterday still shows offline today.
 */
export function useReadings(age: 'recent' | 'earlier') {
  const api = useApi();
  const { clock } = useServices();
  const { id: relativeId, timeZone } = useRelative();

  return useQuery({
    queryKey: readingsKey(relativeId, age),
    queryFn: () => {
      const firstRecentDay = addDays(localDateOf(clock.now(), timeZone), 1 - RECENT_DAYS);
      const dates =
        age === 'recent' ? { from: firstRecentDay } : { to: addDays(firstRecentDay, -1) };
      return api.get('/readings', readingList, { relativeId, ...dates });
    },
  });
}

export function useLatestReadings() {
  const api = useApi();
  const relativeId = useRelative().id;
  return useQuery({
    queryKey: readingsKey(relativeId, 'latest'),
    queryFn: () => api.get('/readings/latest', readingList, { relativeId }),
  });
}

/** A reading as the lists held it when it was opened. It stays while it is changed or deleted. */
export function useListedReading(id: string): Reading | undefined {
  const queryClient = useQueryClient();
  const relativeId = useRelative().id;
  const [reading] = useState(() =>
    ['recent', 'latest', 'earlier']
      .flatMap((list) => queryClient.getQueryData<Reading[]>(readingsKey(relativeId, list)) ?? [])
      .find((listed) => listed.id === id),
  );
  return reading;
}

export function useReadingPrompts() {
  const api = useApi();
  const relativeId = useRelative().id;
  return useQuery({
    queryKey: relativeKey(relativeId, 'readingPrompts'),
    queryFn: () => api.get('/reading-prompts', readingPromptsSchema, { relativeId }),
  });
}

function useChange<Input>(send: (api: Api, input: Input) => Promise<unknown>) {
  const api = useApi();
  const relativeId = useRelative().id;
  const refreshRelative = useRefreshRelative();
  return useMutation({
    mutationFn: (input: Input) => send(api, input),
    onSuccess: () => refreshRelative(relativeId),
  });
}

export function useAddReading() {
  return useChange((api, reading: SentReading) => api.post('/readings', readingSchema, reading));
}

export function useCorrectReading(id: string) {
  return useChange((api, reading: SentReading) =>
    api.put(`/readings/${id}`, readingSchema, reading),
  );
}

export function useDeleteReading() {
  return useChange((api, id: string) => api.delete(`/readings/${id}`));
}

export function useSetReadingPrompts() {
  return useChange((api, prompts: ReadingPrompts) =>
    api.put('/reading-prompts', readingPromptsSchema, prompts),
  );
}

export function useSetGlucoseUnit() {
  const { change } = useRelativeCalls();
  const relativeId = useRelative().id;
  return useMutation({
    mutationFn: (glucoseUnit: GlucoseUnit) => change(relativeId, { glucoseUnit }),
  });
}
