import type { LiveMessage } from '@companion/core/live';
import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { accountKey, anyRelativeKey, relativeKey, relativesKey } from '@/api/query-keys';
import { useSession } from '@/api/session';
import { useLiveConnection } from '@/api/use-live-connection';
import { useHasConsent } from '@/features/account/queries';

import { noticesKey } from './queries';

/** Refetches whatever the live connection says is out of date. */
export function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  const session = useSession();
  const token = useHasConsent() && session.kind === 'caregiver' ? session.token : undefined;

  useLiveConnection(token, (message) => {
    for (const queryKey of outdatedBy(message)) void refresh(queryClient, queryKey);
  });
}

async function refresh(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // A first fetch that is under way isn't restarted, and its answer may be from before the change.
  const loading = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ queryKey });
  await queryClient.invalidateQueries({ predicate: (query) => loading.includes(query) });
}

function outdatedBy(message: LiveMessage): QueryKey[] {
  if ('data' in message) return [noticesKey, relativeKey(message.data.relativeId)];
  if (message.event === 'changed') {
    return [noticesKey, relativesKey, relativeKey(message.relativeId)];
  }
  return [noticesKey, accountKey, relativesKey, anyRelativeKey];
}
