import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

export const accountKey = ['account'] as const;
export const relativesKey = ['relatives'] as const;
export const anyRelativeKey = ['relative'] as const;

/** Every query about one relative starts with this, so that one call refreshes or drops them all. */
export function relativeKey(relativeId: string, ...rest: unknown[]) {
  return [...anyRelativeKey, relativeId, ...rest] as const;
}

export function useRefreshRelative(): (relativeId: string) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    (relativeId) => queryClient.invalidateQueries({ queryKey: relativeKey(relativeId) }),
    [queryClient],
  );
}
