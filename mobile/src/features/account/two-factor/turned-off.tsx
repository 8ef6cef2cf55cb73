import type { Authenticator } from '@companion/core/two-factor';
import { useLingui } from '@lingui/react/macro';
import Shield from 'lucide-react-native/icons/shield';
import { useState } from 'react';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

import { PasswordSheet } from '../password-sheet';
import { useTwoFactorCalls } from './queries';

export function TurnedOff({ onBegun }: { onBegun: (authenticator: Authenticator) => void }) {
  const { t } = useLingui();
  const calls = useTwoFactorCalls();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <EmptyState
      icon={Shield}
      title={t`Add a second step`}
      text={t`Signing in will also ask for a code from an authenticator or password app, so your password alone won't open your family's data.`}
    >
      <Button label={t`Set it up`} onPress={() => setIsAsking(true)} />
      <PasswordSheet
        visible={isAsking}
        variant="primary"
        title={t`Is it you?`}
        text={t`Enter your password to set up two-step verification.`}
        confirmLabel={t`Continue`}
        onConfirm={(password) => calls.beginSetUp(password).then(onBegun)}
        onClose={() => setIsAsking(false)}
      />
    </EmptyState>
  );
}
