import { CONSENT_TOPICS, FURTHER_TOPICS } from '@companion/core/consent-text';
import { useLingui } from '@lingui/react/macro';
import ExternalLink from 'lucide-react-native/icons/external-link';

import { useServices } from '@/device/services';
import { useAccount } from '@/features/account/queries';
import { ConsentNeeded } from '@/features/consent/consent-needed';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { useToast } from '@/ui/toast';
import { useFormat } from '@/ui/use-format';

import { PrivacyPassages } from './privacy-passages';

export function PrivacyScreen() {
  const { t } = useLingui();
  const toast = useToast();
  const { links, locale, server } = useServices();

  async function openPolicy() {
    const opened = await links.open(`${server.url}/privacy?language=${locale.language}`);
    if (!opened) toast(t`This phone has no browser to open it in.`, 'danger');
  }

  return (
    <Screen title={t`Privacy`}>
      <ConsentStatus />
      <PrivacyPassages topics={CONSENT_TOPICS} />
      <PrivacyPassages topics={FURTHER_TOPICS} />
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={t`Privacy policy and contact`}
        onPress={openPolicy}
      />
    </Screen>
  );
}

function ConsentStatus() {
  const { t } = useLingui();
  const format = useFormat();
  const consent = useAccount().data?.consent;

  if (!consent?.healthDataGranted || !consent.grantedAt) return <ConsentNeeded />;
  const date = format.date(consent.grantedAt);
  return <Banner tone="success" text={t`You gave your consent on ${date}.`} />;
}
