import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';

import { useAccount } from '@/features/account/queries';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

/** The way back to Consent, shown once it is known to be missing. */
export function ConsentNeeded() {
  const { t } = useLingui();
  const router = useRouter();
  const account = useAccount().data;

  if (!account || account.consent?.healthDataGranted) return null;
  return (
    <Banner tone="brand" icon={Lock} text={t`No health data is stored without your consent.`}>
      <Button label={t`Review consent`} onPress={() => router.push('/consent')} />
    </Banner>
  );
}
