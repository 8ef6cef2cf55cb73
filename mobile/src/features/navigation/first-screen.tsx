import { Redirect } from 'expo-router';

import { useSession } from '@/api/session';
import { useAccount } from '@/features/account/queries';
import { Loading } from '@/ui/loading';

/** Leads each kind of user to where they begin. */
export function FirstScreen() {
  const { kind, wasLinked } = useSession();
  switch (kind) {
    case 'visitor':
      return <Redirect href={wasLinked ? '/enter-code' : '/start'} />;
    case 'relative':
      return <Redirect href="/dose" />;
    case 'caregiver':
      return <CaregiverFirstScreen />;
  }
}

function CaregiverFirstScreen() {
  const account = useAccount();
  if (account.isPending) return <Loading />;
  return <Redirect href={account.data?.consent === null ? '/consent' : '/today'} />;
}
