import type { Medication } from '@companion/core/medications';
import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';

import { useDeleteMedication } from '../queries';

interface Props {
  medication: Medication;
  onDeleted: () => void;
}

export function DeleteMedication({ medication: { id, name }, onDeleted }: Props) {
  const { t } = useLingui();
  const deletion = useDeleteMedication();
  const [isAsking, setIsAsking] = useState(false);

  function finish() {
    setIsAsking(false);
    onDeleted();
  }

  return (
    <>
      <Button
        variant="quietDanger"
        icon={Trash}
        label={t`Delete medication`}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        title={t`Delete ${name}?`}
        text={t`Its reminders stop for good. Its past doses stay in the history and the doctor summary.`}
        confirmLabel={t`Delete`}
        busy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(id, { onSuccess: finish })}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
