import { useLingui } from '@lingui/react/macro';
import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from './confirm-sheet';

/** While active, asks before its screen is left by any route: button, swipe or system back. */
export function DiscardGuard({ active }: { active: boolean }) {
  const { t } = useLingui();
  const [attempt, setAttempt] = useState<{ repeat: () => void } | null>(null);
  const [discarded, setDiscarded] = useState(false);

  usePreventRemove(active && !discarded, (blocked) => {
    Keyboard.dismiss();
    setAttempt(blocked);
  });

  function discard() {
    setDiscarded(true);
    setAttempt(null);
    attempt?.repeat();
  }

  return (
    <ConfirmSheet
      visible={attempt !== null}
      title={t`Discard your changes?`}
      text={t`What you entered here has not been saved.`}
      confirmLabel={t`Discard`}
      cancelLabel={t`Keep editing`}
      onConfirm={discard}
      onClose={() => setAttempt(null)}
    />
  );
}
