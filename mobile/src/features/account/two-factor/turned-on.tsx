import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState } from 'react';

import { Banner } from '@/ui/banner';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';

import { PasswordSheet } from '../password-sheet';
import { useTwoFactorCalls } from './queries';

interface Props {
  codesLeft: number;
  onNewCodes: (codes: string[]) => void;
}

export function TurnedOn({ codesLeft, onNewCodes }: Props) {
  const { t } = useLingui();
  const calls = useTwoFactorCalls();
  const [question, setQuestion] = useState<'renew' | 'turnOff' | null>(null);
  const close = () => setQuestion(null);

  return (
    <>
      <Banner
        tone="success"
        icon={ShieldCheck}
        title={t`Turned on`}
        text={t`Signing in asks for your password and a code from your authenticator app.`}
      />
      <RowGroup>
        <Row
          icon={RefreshCw}
          title={t`Get new codes`}
          detail={t`${plural(codesLeft, { one: '# recovery code left', other: '# recovery codes left' })}`}
          onPress={() => setQuestion('renew')}
        />
        <Row danger icon={ShieldOff} title={t`Turn off`} onPress={() => setQuestion('turnOff')} />
      </RowGroup>
      <PasswordSheet
        visible={question === 'renew'}
        variant="primary"
        title={t`Get new codes?`}
        text={t`The recovery codes that you have now will stop working.`}
        confirmLabel={t`Replace my codes`}
        onConfirm={(password) => calls.renewCodes(password).then(onNewCodes)}
        onClose={close}
      />
      <PasswordSheet
        visible={question === 'turnOff'}
        title={t`Remove the second step?`}
        text={t`Your password alone will open your account, and your recovery codes will stop working.`}
        confirmLabel={t`Turn it off`}
        onConfirm={calls.turnOff}
        onClose={close}
      />
    </>
  );
}
