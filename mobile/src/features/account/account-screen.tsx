import type { Account } from '@companion/core/accounts';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';

import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { Loaded } from '@/ui/loaded';
import { Pill } from '@/ui/pill';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { ConfirmEmailBanner } from './confirm-email-banner';
import { useAccount } from './queries';

export function AccountScreen() {
  const { t } = useLingui();
  const query = useAccount();

  return (
    <Screen title={t`Account`} query={query}>
      <Loaded query={query}>{(account) => <Overview account={account} />}</Loaded>
    </Screen>
  );
}

function Overview({ account }: { account: Account }) {
  const { t } = useLingui();
  const router = useRouter();

  return (
    <>
      <Card>
        <Column gap="xs">
          <Text variant="title">{account.displayName}</Text>
          <Text tone="quiet">{account.email}</Text>
          <Text tone="quiet">{account.phone ?? t`No phone number yet`}</Text>
        </Column>
        {account.emailConfirmed && <Pill tone="success" icon={Check} label={t`E-mail confirmed`} />}
      </Card>
      <ConfirmEmailBanner />
      <RowGroup>
        <Row title={t`Edit contact details`} onPress={() => router.push('/account/contact')} />
        <Row title={t`Change password`} onPress={() => router.push('/account/password')} />
      </RowGroup>
    </>
  );
}
