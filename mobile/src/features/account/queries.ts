import {
  accountSchema,
  type Account,
  type Contact,
  type PasswordChange,
} from '@companion/core/accounts';
import { MINUTE } from '@companion/core/durations';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { noAnswer } from '@/api/client';
import { accountKey } from '@/api/query-keys';
import { useApi } from '@/api/use-api';

export function useAccount() {
  const api = useApi();
  return useQuery({
    queryKey: accountKey,
    queryFn: () => api.get('/account', accountSchema),
    staleTime: MINUTE,
  });
}

export function useHasConsent(): boolean {
  return useAccount().data?.consent?.healthDataGranted ?? false;
}

export function useAccountCalls() {
  const api = useApi();
  const queryClient = useQueryClient();
  const show = (account: Account) => queryClient.setQueryData(accountKey, account);

  return {
    saveContact: (contact: Contact) => api.put('/account', accountSchema, contact).then(show),
    changePassword: (change: PasswordChange) => api.post('/account/password', noAnswer, change),
    sendConfirmation: () => api.post('/account/email/code', noAnswer),
    confirmEmail: (code: string) =>
      api.post('/account/email/confirm', accountSchema, { code }).then(show),
  };
}
