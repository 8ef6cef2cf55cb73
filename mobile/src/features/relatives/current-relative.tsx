import type { Relative } from '@companion/core/relatives';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useCallback } from 'react';

import { useServices } from '@/device/services';
import { readValue, writeValue } from '@/storage/key-values';

import { useRelatives } from './queries';

const CHOSEN_KEY = 'chosenRelativeId';

/** The one last chosen, or else the first. Undefined while loading, and when there is none. */
export function useChosenRelative(): Relative | undefined {
  const { database } = useServices();
  const relatives = useRelatives().data;
  const chosen = useQuery({
    queryKey: [CHOSEN_KEY],
    queryFn: () => readValue(database, CHOSEN_KEY),
    staleTime: 'static',
  });

  if (chosen.isPending) return undefined;
  return relatives?.find(({ id }) => id === chosen.data) ?? relatives?.[0];
}

export function useChooseRelative(): (relativeId: string) => void {
  const { database, crashReports } = useServices();
  const queryClient = useQueryClient();

  return useCallback(
    (relativeId) => {
      // A tap on an alert can choose while the remembered choice is still being read.
      void queryClient.cancelQueries({ queryKey: [CHOSEN_KEY] });
      queryClient.setQueryData([CHOSEN_KEY], relativeId);
      writeValue(database, CHOSEN_KEY, relativeId).catch(crashReports.reportError);
    },
    [crashReports, database, queryClient],
  );
}

export const RelativeContext = createContext<Relative | null>(null);

/** The relative whom this screen is about. */
export function useRelative(): Relative {
  const relative = use(RelativeContext);
  if (!relative) throw new Error('useRelative needs a HealthGate above it.');
  return relative;
}
