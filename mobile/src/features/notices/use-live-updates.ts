import type { LiveMessage } from '@companion/core/live';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';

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
    for (const queryKey of outdatedBy(message)) void queryClient.invalidateQueries({ queryKey });
  });
}

function outdatedBy(message: LiveMessage): QueryKey[] {
  if ('data' in message) return [noticesKey, relativeKey(message.data.relativeId)];
  if (message.event === 'changed') {
    return [noticesKey, relativesKey, relativeKey(message.relativeId)];
  }
  return [noticesKey, accountKey, relativesKey, anyRelativeKey];
}
