import { MINUTE } from '@companion/core/durations';
import { phoneStatusSchema } from '@companion/core/phone-reports';
import { useQuery } from '@tanstack/react-query';

import { relativeKey } from '@/api/query-keys';
import { useApi } from '@/api/use-api';
import { useRelative } from '@/features/relatives/current-relative';

export function usePhoneStatus() {
  const api = useApi();
  const relativeId = useRelative().id;
  return useQuery({
    queryKey: relativeKey(relativeId, 'phoneStatus'),
    queryFn: () => api.get('/phone-status', phoneStatusSchema, { relativeId }),
    // The live connection tells of a new concern, but not of every contact.
    refetchInterval: MINUTE,
  });
}
