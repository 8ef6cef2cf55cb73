import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { anyRelativeKey } from '@/api/query-keys';
import { useHasConsent } from '@/features/account/queries';

import { useRelatives } from './queries';

/** Drops the cached records of anyone whom this caregiver may no longer see. */
export function useForgetLostRelatives(): void {
  const queryClient = useQueryClient();
  const hasConsent = useHasConsent();
  const relatives = useRelatives().data;

  useEffect(() => {
    if (!relatives) return;
    const allowed = hasConsent ? relatives : [];
    queryClient.removeQueries({
      queryKey: anyRelativeKey,
      predicate: ({ queryKey: [, relativeId] }) => !allowed.some(({ id }) => id === relativeId),
    });
  }, [hasConsent, queryClient, relatives]);
}
