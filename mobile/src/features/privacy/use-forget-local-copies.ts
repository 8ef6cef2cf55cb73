import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { relativeKey, relativesKey } from '@/api/query-keys';
import { useServices } from '@/device/services';
import { useAccount, useHasConsent } from '@/features/account/queries';
import { useRelatives } from '@/features/relatives/queries';

import { keepOnlyCopiesOf } from './local-copies';

/** Wipes this phone's copies of health data that was deleted or is out of reach, whoever did it. */
export function useForgetLocalCopies(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const account = useAccount();
  const hasConsent = useHasConsent();
  const relatives = useRelatives();

  // A photo can't be brought back, so only the server's word counts, never the saved cache's.
  const isCertain = isAnswered(account) && (!hasConsent || isAnswered(relatives));
  const caregiverId = account.data?.id;
  const reachable = hasConsent ? relatives.data : undefined;

  useEffect(() => {
    if (!isCertain || !caregiverId) return;
    const forgetAnswers = (queryKey: readonly unknown[]) =>
      void queryClient.resetQueries({ queryKey });
    const records = (reachable ?? []).map(({ id, healthRecordOpenedAt }) => ({
      caregiverId,
      relativeId: id,
      openedAt: healthRecordOpenedAt,
    }));

    if (!reachable) forgetAnswers(relativesKey);
    keepOnlyCopiesOf(services, records).then(
      (lostIds) => lostIds.forEach((id) => forgetAnswers(relativeKey(id))),
      services.crashReports.reportError,
    );
  }, [caregiverId, isCertain, queryClient, reachable, services]);
}

function isAnswered(query: UseQueryResult): boolean {
  return query.isSuccess && !query.isFetching;
}
