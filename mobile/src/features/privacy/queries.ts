import { ownedCircleSchema } from '@companion/core/deletion';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { hasCode } from '@/api/api-error';
import { relativeKey, relativesKey } from '@/api/query-keys';
import { useSession } from '@/api/session';
import { useApi } from '@/api/use-api';
import { useServices } from '@/device/services';

import { forgetAllCopies } from './local-copies';

const ownedCirclesKey = ['ownedCircles'] as const;

/** Asked afresh for each confirmation. */
export function useOwnedCircles() {
  const api = useApi();
  return useQuery({
    queryKey: ownedCirclesKey,
    queryFn: () => api.get('/account/owned-circles', ownedCircleSchema.array()),
    gcTime: 0,
  });
}

export function useDeleteHealthData() {
  const api = useApi();
  const queryClient = useQueryClient();

  return async (relativeId: string, password: string) => {
    await api.delete('/health-data', { relativeId, password });
    await Promise.all([
      queryClient.resetQueries({ queryKey: relativeKey(relativeId) }),
      queryClient.invalidateQueries({ queryKey: relativesKey }),
    ]);
  };
}

export function useRemoveRelative() {
  const api = useApi();
  const queryClient = useQueryClient();

  return async (relativeId: string, password: string) => {
    await api.delete(`/relatives/${relativeId}`, { password });
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: relativesKey }),
      queryClient.invalidateQueries({ queryKey: ownedCirclesKey }),
    ]);
  };
}

export function useDeleteAccount() {
  const api = useApi();
  const services = useServices();
  const session = useSession();

  return async (password: string): Promise<'deleted' | 'unknown'> => {
    const outcome = await api.delete('/account', { password }).then(
      () => 'deleted' as const,
      (error: unknown) => {
        // Either a first try deleted it and its answer was lost, or the session had ended before.
        if (hasCode(error, 'signed_out')) return 'unknown' as const;
        throw error;
      },
    );
    await forgetAllCopies(services).catch(services.crashReports.reportError);
    await session.end();
    return outcome;
  };
}
