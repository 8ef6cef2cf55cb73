import { MINUTE } from '@companion/core/durations';
import {
  relativeSchema,
  savedRelativeSchema,
  type Relative,
  type RelativeChanges,
  type RelativeInput,
} from '@companion/core/relatives';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { relativesKey, useRefreshRelative } from '@/api/query-keys';
import { useApi } from '@/api/use-api';
import { useHasConsent } from '@/features/account/queries';

export function useRelatives({ refetchInterval }: { refetchInterval?: number } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: relativesKey,
    queryFn: () => api.get('/relatives', relativeSchema.array()),
    enabled: useHasConsent(),
    staleTime: MINUTE,
    refetchInterval,
  });
}

/** Each call that answers with a relative shows that answer at once, without waiting for the list. */
export function useRelativeCalls() {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshRelative = useRefreshRelative();

  function keep<Saved extends Relative>(saved: Saved): Saved {
    queryClient.setQueryData<Relative[]>(relativesKey, (known = []) =>
      known.some(({ id }) => id === saved.id)
        ? known.map((relative) => (relative.id === saved.id ? saved : relative))
        : [...known, saved],
    );
    void queryClient.invalidateQueries({ queryKey: relativesKey });
    void refreshRelative(saved.id);
    return saved;
  }

  return {
    add: (input: RelativeInput) => api.post('/relatives', relativeSchema, input).then(keep),
    change: (id: string, changes: RelativeChanges) =>
      api.put(`/relatives/${id}`, savedRelativeSchema, changes).then(keep),
    join: (code: string) => api.post('/invitations/redeem', relativeSchema, { code }).then(keep),
    muteTaken: (id: string, mutesTaken: boolean) =>
      api.put(`/relatives/${id}/alerts`, relativeSchema, { mutesTaken }).then(keep),
  };
}
