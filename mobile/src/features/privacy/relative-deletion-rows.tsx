import type { Relative } from '@companion/core/relatives';
import { useLingui } from '@lingui/react/macro';
import Eraser from 'lucide-react-native/icons/eraser';
import UserMinus from 'lucide-react-native/icons/user-minus';

import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

import { DeletionRow } from './deletion-row';
import { OthersAffected } from './others-affected';
import { useDeleteHealthData, useOwnedCircles, useRemoveRelative } from './queries';

export function DeleteHealthDataRow({ relative }: { relative: Relative }) {
  const { t } = useLingui();
  const toast = useToast();
  const deleteHealthData = useDeleteHealthData();
  const name = relative.displayName;

  async function confirm(password: string) {
    await deleteHealthData(relative.id, password);
    toast(t`${name}'s health data is deleted.`);
  }

  return (
    <DeletionRow
      icon={Eraser}
      label={t`Delete ${name}'s health data`}
      question={t`Delete ${name}'s health data?`}
      text={t`Every medication, dose, appointment and reading is deleted, with the health card photo and calendar events.`}
      confirmLabel={t`Delete for good`}
      onConfirm={confirm}
    >
      <Text>{t`${name}'s phone stays linked. Its reminders stop when it next connects.`}</Text>
      <OthersAffected relativeId={relative.id} />
    </DeletionRow>
  );
}

/** A withdrawal leaves the relatives' names and phones, and removing those must not take consent. */
export function RemoveRowsWithoutConsent() {
  return useOwnedCircles().data?.map(({ relativeId: id, displayName }) => (
    <RemoveRelativeRow key={id} relative={{ id, displayName }} />
  ));
}

export function RemoveRelativeRow({
  relative,
}: {
  relative: Pick<Relative, 'id' | 'displayName'>;
}) {
  const { t } = useLingui();
  const toast = useToast();
  const removeRelative = useRemoveRelative();
  const name = relative.displayName;

  async function confirm(password: string) {
    await removeRelative(relative.id, password);
    toast(t`Everything about ${name} is deleted.`);
  }

  return (
    <DeletionRow
      icon={UserMinus}
      label={t`Remove ${name} from the app`}
      question={t`Remove ${name} from the app?`}
      text={t`${name}'s details, care circle, medications, doses, appointments and readings are deleted, with the health card photo and calendar events.`}
      confirmLabel={t`Remove for good`}
      onConfirm={confirm}
    >
      <Text>{t`${name}'s phone is unlinked. Its reminders stop when it next connects.`}</Text>
      <OthersAffected relativeId={relative.id} />
    </DeletionRow>
  );
}
