import { MINUTE, timeBetween } from '@companion/core/durations';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';

import { useServices } from '@/device/services';

import { CodeEntry } from './code-entry';
import { useRedeemUnlinkCode } from './redeem';

const CLOSE_WHEN_IDLE_FOR = MINUTE;

interface Props {
  /** The server has let the phone go: wipe it. */
  onUnlinked: () => unknown;
  onClose: () => void;
}

/** It closes itself when left alone, so that opening it by accident never hides a dose. */
export function UnlinkPrompt({ onUnlinked, onClose }: Props) {
  const { t } = useLingui();
  const { clock } = useServices();
  const [typed, setTyped] = useState(() => ({ code: '', at: clock.now() }));

  useEffect(
    () =>
      clock.onTick((now) => {
        if (timeBetween(typed.at, now) >= CLOSE_WHEN_IDLE_FOR) onClose();
      }),
    [clock, onClose, typed.at],
  );

  return (
    <CodeEntry
      title={t`Unlink code`}
      submitLabel={t`Unlink`}
      code={typed.code}
      onChange={(code) => setTyped({ code, at: clock.now() })}
      redeem={useRedeemUnlinkCode(onUnlinked)}
      onBack={onClose}
    />
  );
}
