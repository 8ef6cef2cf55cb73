import { circleSchema, type HandOver, type Member } from '@companion/core/circle';
import { issuedCodeSchema } from '@companion/core/link-codes';
import type { Relative } from '@companion/core/relatives';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { noAnswer } from '@/api/client';
import { relativeKey, relativesKey, useRefreshRelative } from '@/api/query-keys';
import { useApi } from '@/api/use-api';
import { useRelative } from '@/features/relatives/current-relative';

export function useCircle() {
  const api = useApi();
  const { id } = useRelative();
  return useQuery({
    queryKey: relativeKey(id, 'circle'),
    queryFn: () => api.get(`/relatives/${id}/circle`, circleSchema),
  });
}

function useCircleChange<Answer>(change: (relativeId: string) => Promise<Answer>) {
  const { id } = useRelative();
  const refreshRelative = useRefreshRelative();
  return useMutation({ mutationFn: () => change(id), onSuccess: () => refreshRelative(id) });
}

export function useInvite() {
  const api = useApi();
  return useCircleChange((relativeId) =>
    api.post('/invitations', issuedCodeSchema, { relativeId }),
  );
}

export function useCancelInvitations() {
  const api = useApi();
  return useCircleChange((id) => api.delete(`/relatives/${id}/invitations`));
}

export function useRemove(member: Member) {
  const api = useApi();
  return useCircleChange((id) => api.delete(`/relatives/${id}/circle/${member.id}`));
}

export function useLeave(you: Member, onLeft: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { id } = useRelative();

  return useMutation({
    mutationFn: (handOver: HandOver | null) =>
      handOver
        ? api.post(`/relatives/${id}/hand-over`, noAnswer, handOver)
        : api.delete(`/relatives/${id}/circle/${you.id}`),
    onSuccess() {
      onLeft();
      queryClient.setQueryData<Relative[]>(relativesKey, (known) =>
        known?.filter((relative) => relative.id !== id),
      );
    },
  });
}
