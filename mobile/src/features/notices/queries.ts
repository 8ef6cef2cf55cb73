import { noticeSchema, type Notice } from '@companion/core/notices';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { noAnswer } from '@/api/client';
import { useApi } from '@/api/use-api';
import { useHasConsent } from '@/features/account/queries';

export const noticesKey = ['notices'] as const;

/** Those not yet acknowledged, oldest first. */
export function useNotices() {
  const api = useApi();
  return useQuery({
    queryKey: noticesKey,
    queryFn: () => api.get('/notices', noticeSchema.array()),
    enabled: useHasConsent(),
    staleTime: Infinity,
  });
}

/** They leave the screen at once. If the server isn't reached, the next fetch brings them back. */
export function useAcknowledge(): (notices: Notice[]) => void {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (seen: Notice[]) => {
      const ids = seen.map(({ id }) => id);
      queryClient.setQueryData<Notice[]>(noticesKey, (notices) =>
        notices?.filter(({ id }) => !ids.includes(id)),
      );
      await api.post('/notices/acknowledge', noAnswer, { ids }, { repeatable: true });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: noticesKey }),
  }).mutate;
}

/** A notice that asks something of the caregiver, and so stays until they have seen it. */
export function isAlert({ isNews, data }: Notice): boolean {
  return isNews && data.type !== 'dose_taken';
}
