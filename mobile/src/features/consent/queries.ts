import { CONSENT_TEXT_VERSION, consentSchema, type Account } from '@companion/core/accounts';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { accountKey } from '@/api/query-keys';
import { useApi } from '@/api/use-api';

export function useAnswerConsent() {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (answer: { healthDataGranted: boolean; password?: string }) =>
      api.put('/consent', consentSchema, { ...answer, textVersion: CONSENT_TEXT_VERSION }),
    async onSuccess(consent) {
      // A read that began before the answer would put the old one back.
      await queryClient.cancelQueries({ queryKey: accountKey });
      queryClient.setQueryData<Account>(
        accountKey,
        (account) => account && { ...account, consent },
      );
    },
  });
}
