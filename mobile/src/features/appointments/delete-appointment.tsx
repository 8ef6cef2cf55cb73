import type { Appointment } from '@companion/core/appointments';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useRelative } from '@/features/relatives/current-relative';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { useToast } from '@/ui/toast';

import { useDeleteAppointment } from './queries';

export function DeleteAppointment({ appointment }: { appointment: Appointment }) {
  const { t } = useLingui();
  const router = useRouter();
  const toast = useToast();
  const name = useRelative().displayName;
  const [isAsking, setIsAsking] = useState(false);
  const deletion = useDeleteAppointment(appointment, () => {
    setIsAsking(false);
    toast(t`Appointment deleted`);
    router.back();
  });

  return (
    <>
      <Button
        variant="quietDanger"
        label={t`Delete appointment`}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        title={t`Delete this appointment?`}
        text={t`It also goes from ${name}'s phone, and from your calendar if you added it there.`}
        confirmLabel={t`Delete`}
        busy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
