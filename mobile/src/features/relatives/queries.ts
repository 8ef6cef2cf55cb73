import { MINUTE } from '@companion/core/durations';
import { relativeSchema } from '@companion/core/relatives';
import { useQuery } from '@tanstack/react-query';

import { relativesKey } from '@/api/query-keys';
import { useApi } from '@/api/use-api';
import { useHasConsent } from '@/features/account/queries';

export function useRelatives() {
  const api = useApi();
  return useQuery({
    queryKey: relativesKey,
    queryFn: () => api.get('/relatives', relativeSchema.array()),
    enabled: useHasConsent(),
    staleTime: MINUTE,
  });
}
