import type { Account } from '@companion/core/accounts';
import { authenticatorSchema, recoveryCodesSchema } from '@companion/core/two-factor';
import { useQueryClient } from '@tanstack/react-query';

import { accountKey } from '@/api/query-keys';
import { useApi } from '@/api/use-api';

export function useTwoFactorCalls() {
  const api = useApi();
  const queryClient = useQueryClient();

  function show(state: Pick<Account, 'twoFactorEnabled' | 'recoveryCodesLeft'>) {
    queryClient.setQueryData<Account>(accountKey, (account) => account && { ...account, ...state });
  }

  async function getCodes(path: string, body: object) {
    const { recoveryCodes } = await api.post(path, recoveryCodesSchema, body);
    show({ twoFactorEnabled: true, recoveryCodesLeft: recoveryCodes.length });
    return recoveryCodes;
  }

  return {
    beginSetUp: (password: string) => api.post('/account/totp', authenticatorSchema, { password }),
    finishSetUp: (code: string) => getCodes('/account/totp/confirm', { code }),
    renewCodes: (password: string) => getCodes('/account/totp/recovery-codes', { password }),
    turnOff: async (password: string) => {
      await api.delete('/account/totp', { password });
      show({ twoFactorEnabled: false, recoveryCodesLeft: 0 });
    },
  };
}
