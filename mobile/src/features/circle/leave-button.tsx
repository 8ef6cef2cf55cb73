import type { Member } from '@companion/core/circle';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { PasswordSheet } from '@/features/account/password-sheet';
import { useRelative } from '@/features/relatives/current-relative';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

import { useLeave } from './queries';

interface Props {
  you: Member;
  /** Who takes over, if you are the owner. */
  heir?: Member;
}

export function LeaveButton({ you, heir }: Props) {
  const { t } = useLingui();
  const router = useRouter();
  const toast = useToast();
  const name = useRelative().displayName;
  const [isAsking, setIsAsking] = useState(false);
  const leave = useLeave(you, () => {
    toast(t`You left ${name}'s care circle`);
    router.back();
  });

  const question = {
    visible: isAsking,
    title: t`Leave this circle?`,
    text: t`You will get no more alerts about ${name}, and their data leaves this phone. To come back, you'll need a new invitation.`,
    confirmLabel: t`Leave`,
    onClose: () => setIsAsking(false),
  };

  return (
    <>
      <Button
        variant="quietDanger"
        label={t`Leave this circle`}
        onPress={() => setIsAsking(true)}
      />
      {heir ? (
        <PasswordSheet
          {...question}
          onConfirm={(password) => leave.mutateAsync({ memberId: heir.id, password })}
        >
          <NewOwner memberName={heir.displayName} />
        </PasswordSheet>
      ) : (
        <ConfirmSheet
          {...question}
          busy={leave.isPending}
          error={leave.error}
          onConfirm={() => leave.mutate(null)}
        />
      )}
    </>
  );
}

function NewOwner({ memberName }: { memberName: string }) {
  const { t } = useLingui();
  return (
    <Text variant="strong">
      {t`${memberName} becomes the owner, so tell them first. The data and the reminders go on.`}
    </Text>
  );
}
