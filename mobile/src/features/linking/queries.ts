import { shifted } from '@companion/core/durations';
import { CODE_LIFETIMES, issuedCodeSchema } from '@companion/core/link-codes';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { relativesKey } from '@/api/query-keys';
import { useApi } from '@/api/use-api';
import { useServices } from '@/device/services';
import { useRelative } from '@/features/relatives/current-relative';
import { useRelatives } from '@/features/relatives/queries';
import { useOnline } from '@/ui/use-online';

export type PhoneCodeQuery = ReturnType<typeof usePhoneCode>;

/** Issues one code, once online. Since a new one voids it, only `refetch` asks for another. */
export function usePhoneCode(kind: 'link' | 'unlink') {
  const api = useApi();
  const { clock } = useServices();
  const relativeId = useRelative().id;
  const relatives = useRelatives();

  return useQuery({
    queryKey: ['phoneCode', kind, relativeId],
    async queryFn() {
      // By this phone's clock, so that the countdown is right even if that clock is not.
      const expiresAt = shifted(clock.now(), CODE_LIFETIMES[kind]);
      const { code } = await api.post(`/${kind}-codes`, issuedCodeSchema, { relativeId });
      const { data } = await relatives.refetch();
      const deviceIdBefore = data?.find(({ id }) => id === relativeId)?.deviceId;
      return { code, expiresAt, deviceIdBefore };
    },
    enabled: useOnline(),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useUnlink() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { id } = useRelative();

  return useMutation({
    mutationFn: () => api.delete(`/relatives/${id}/phone`),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: relativesKey }),
  });
}
