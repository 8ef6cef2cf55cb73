import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import User from 'lucide-react-native/icons/user';

import { useAccount } from '@/features/account/queries';
import { SignOutRow } from '@/features/sign-out/sign-out-row';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';

export function AccountSection() {
  const { t } = useLingui();
  const { push } = useRouter();
  const account = useAccount().data;
  const twoFactorState = account?.twoFactorEnabled
    ? t({ message: 'On', context: 'two-step verification' })
    : t({ message: 'Off', context: 'two-step verification' });

  return (
    <Section title={t`Your account`}>
      <RowGroup>
        <Row icon={User} title={t`Account`} onPress={() => push('/account')} />
        <Row
          icon={KeyRound}
          title={t`Two-step verification`}
          detail={account && twoFactorState}
          onPress={() => push('/two-factor')}
        />
        <SignOutRow />
      </RowGroup>
    </Section>
  );
}
