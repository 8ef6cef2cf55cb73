import { useLingui } from '@lingui/react/macro';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Trash from 'lucide-react-native/icons/trash';

import { useAnswerConsent } from '@/features/consent/queries';
import { useRelatives } from '@/features/relatives/queries';
import { listInWords } from '@/ui/list-in-words';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

import { DeletionRow } from './deletion-row';
import { OthersAffected } from './others-affected';
import { useDeleteAccount, useOwnedCircles } from './queries';

export function WithdrawConsentRow() {
  const { t } = useLingui();
  const toast = useToast();
  const answerConsent = useAnswerConsent();

  async function confirm(password: string) {
    await answerConsent.mutateAsync({ healthDataGranted: false, password });
    toast(t`Your consent is withdrawn.`);
  }

  return (
    <DeletionRow
      icon={ShieldOff}
      label={t`Withdraw consent`}
      question={t`Withdraw your consent?`}
      text={t`Your account stays, but the health screens lock. Health card photos and calendar events leave this phone.`}
      confirmLabel={t`Withdraw and delete`}
      onConfirm={confirm}
    >
      <EffectOnRelatives />
    </DeletionRow>
  );
}

export function DeleteAccountRow() {
  const { t } = useLingui();
  const toast = useToast();
  const deleteAccount = useDeleteAccount();

  async function confirm(password: string) {
    if ((await deleteAccount(password)) === 'deleted') toast(t`Your account is deleted.`);
    else
      toast(t`You were signed out. If you can still sign in, delete the account again.`, 'danger');
  }

  return (
    <DeletionRow
      icon={Trash}
      label={t`Delete account`}
      question={t`Delete your account?`}
      text={t`Your account and the relatives whose care circles you own are deleted, and their phones are unlinked. Health card photos and calendar events leave this phone.`}
      confirmLabel={t`Delete for good`}
      onConfirm={confirm}
    >
      <EffectOnRelatives />
    </DeletionRow>
  );
}

function EffectOnRelatives() {
  const { t, i18n } = useLingui();
  const namesOf = (people: { displayName: string }[] = []) =>
    listInWords(
      people.map(({ displayName }) => displayName),
      i18n,
    );
  const relatives = useRelatives().data;
  const owned = namesOf(useOwnedCircles().data ?? relatives?.filter(({ isOwner }) => isOwner));
  const joined = namesOf(relatives?.filter(({ isOwner }) => !isOwner));

  return (
    <>
      {!!owned && (
        <Text>
          {t`Every medication, dose, appointment and reading recorded for ${owned} is deleted. Reminders stop when their phone next connects.`}
        </Text>
      )}
      {!!joined && (
        <Text>
          {t`You leave the care circle of ${joined}, whose data and reminders go on without you.`}
        </Text>
      )}
      <OthersAffected />
    </>
  );
}
