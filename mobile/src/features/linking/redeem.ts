import { deviceTokenSchema } from '@companion/core/link-codes';
import { useMutation } from '@tanstack/react-query';

import { hasCode } from '@/api/api-error';
import { noAnswer } from '@/api/client';
import { useSession } from '@/api/session';
import { useApi } from '@/api/use-api';
import { useServices } from '@/device/services';
import { readValue, writeValue } from '@/storage/key-values';

const ATTEMPT_KEY = 'linkAttemptId';

export function useRedeemLinkCode() {
  const api = useApi();
  const { database, newId } = useServices();
  const { installId, becomeRelative } = useSession();

  return useMutation({
    async mutationFn(code: string) {
      // Saved first: if the answer is lost, the same code works again here, even after a restart.
      const attemptId = (await readValue(database, ATTEMPT_KEY)) ?? newId();
      await writeValue(database, ATTEMPT_KEY, attemptId);
      const { deviceToken } = await api.post(
        '/link-codes/redeem',
        deviceTokenSchema,
        { code, installId, attemptId },
        { repeatable: true },
      );
      await becomeRelative(deviceToken);
    },
  });
}

export function useRedeemUnlinkCode(onUnlinked: () => unknown) {
  const api = useApi();

  return useMutation({
    async mutationFn(code: string) {
      try {
        await api.post('/unlink-codes/redeem', noAnswer, { code }, { repeatable: true });
      } catch (error) {
        const wasUnlinkedAlready = hasCode(error, 'device_revoked');
        if (!wasUnlinkedAlready) throw error;
      }
      await onUnlinked();
    },
  });
}
