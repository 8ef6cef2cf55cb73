import { accountSchema } from '@companion/core/accounts';
import { MINUTE } from '@companion/core/durations';
import { useQuery } from '@tanstack/react-query';

import { accountKey } from '@/api/query-keys';
import { useApi } from '@/api/use-api';

export function useAccount() {
  const api = useApi();
  return useQuery({
    queryKey: accountKey,
    queryFn: () => api.get('/account', accountSchema),
    staleTime: MINUTE,
  });
}

export function useHasConsent(): boolean {
  return useAccount().data?.consent?.healthDataGranted ?? false;
}
