import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';

import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

import { useAccount } from './queries';

export function ConfirmEmailBanner() {
  const { t } = useLingui();
  const router = useRouter();
  const account = useAccount().data;

  if (!account || account.emailConfirmed) return null;
  return (
    <Banner
      tone="warning"
      icon={Mail}
      text={t`Until you confirm your e-mail address, a forgotten password can't be reset.`}
    >
      <Button
        variant="secondary"
        label={t`Confirm e-mail`}
        onPress={() => router.push('/account/confirm-email')}
      />
    </Banner>
  );
}
