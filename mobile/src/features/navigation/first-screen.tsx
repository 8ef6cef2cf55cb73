import { useFocusEffect, useRouter, type Href } from 'expo-router';
import { useCallback } from 'react';

import { useSession } from '@/api/session';
import { useAccount } from '@/features/account/queries';
import { Loading } from '@/ui/loading';

/** Leads each kind of user to where they begin. */
export function FirstScreen() {
  const { kind, wasLinked } = useSession();
  switch (kind) {
    case 'visitor':
      return <LeadTo href={wasLinked ? '/enter-code' : '/start'} />;
    case 'relative':
      return <LeadTo href="/dose" />;
    case 'caregiver':
      return <CaregiverFirstScreen />;
  }
}

function CaregiverFirstScreen() {
  const account = useAccount();
  if (account.isPending) return <Loading />;
  return <LeadTo href={account.data?.consent === null ? '/consent' : '/today'} />;
}

/**
 * A link that is meant for another kind of user ends here too, with the app still open beneath.
 * A `Redirect` would put a second copy of the app on top of it.
 */
function LeadTo({ href }: { href: Href }) {
  const router = useRouter();
  useFocusEffect(useCallback(() => router.dismissTo(href), [router, href]));
  return null;
}
