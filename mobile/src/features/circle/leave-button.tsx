import type { Member } from '@companion/core/circle';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useRelative } from '@/features/relatives/current-relative';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { useToast } from '@/ui/toast';

import { useLeave } from './queries';

export function LeaveButton({ you }: { you: Member }) {
  const { t } = useLingui();
  const router = useRouter();
  const toast = useToast();
  const name = useRelative().displayName;
  const [isAsking, setIsAsking] = useState(false);
  const leave = useLeave(you, () => {
    toast(t`You left ${name}'s care circle`);
    router.back();
  });

  return (
    <>
      <Button
        variant="quietDanger"
        label={t`Leave this circle`}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        title={t`Leave this circle?`}
        text={t`You will get no more alerts about ${name}, and their data leaves this phone. To come back, you'll need a new invitation.`}
        confirmLabel={t`Leave`}
        busy={leave.isPending}
        error={leave.error}
        onConfirm={() => leave.mutate()}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
