import type { Authenticator } from '@companion/core/two-factor';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';

import { useAccount } from '../queries';
import { RecoveryCodes } from './recovery-codes';
import { SetUp } from './set-up';
import { TurnedOff } from './turned-off';
import { TurnedOn } from './turned-on';

/** The secret and the recovery codes live only in this screen's state: never in a route or cache. */
export function TwoFactorScreen() {
  const { t } = useLingui();
  const account = useAccount();
  const [authenticator, setAuthenticator] = useState<Authenticator | null>(null);
  const [codes, setCodes] = useState<string[] | null>(null);

  function finish() {
    setAuthenticator(null);
    setCodes(null);
  }

  if (codes) return <RecoveryCodes codes={codes} onSaved={finish} />;
  if (authenticator) return <SetUp authenticator={authenticator} onTurnedOn={setCodes} />;

  return (
    <Screen title={t`Two-step verification`} query={account}>
      <Loaded query={account}>
        {({ twoFactorEnabled, recoveryCodesLeft }) =>
          twoFactorEnabled ? (
            <TurnedOn codesLeft={recoveryCodesLeft} onNewCodes={setCodes} />
          ) : (
            <TurnedOff onBegun={setAuthenticator} />
          )
        }
      </Loaded>
    </Screen>
  );
}
