import { SECOND } from '@companion/core/durations';
import type { Plan } from '@companion/core/plans';
import { useEffect, useState } from 'react';

import { useServices } from '@/device/services';

import type { LinkedPhone } from '../sync/linked-phone';
import type { Entry } from '../sync/outbox';

/** Long enough that a shaking finger can't confirm the next dose too. */
const DONE_HOLDS = 3 * SECOND;

type Recording =
  | { step: 'none' }
  | { step: 'saving'; planBefore: Plan }
  | { step: 'done'; what: string }
  | { step: 'failed'; entry: Entry };

/** "Done" shows only once the entry is safe in the outbox. */
export function useRecording(phone: LinkedPhone, plan: Plan) {
  const { crashReports, haptics } = useServices();
  const [recording, setRecording] = useState<Recording>({ step: 'none' });

  useEffect(() => {
    if (recording.step !== 'done') return;
    const timer = setTimeout(() => setRecording({ step: 'none' }), DONE_HOLDS);
    return () => clearTimeout(timer);
  }, [recording]);

  function record(entry: Entry, what: string) {
    setRecording({ step: 'saving', planBefore: plan });
    phone.record(entry).then(
      () => {
        haptics.success();
        setRecording({ step: 'done', what });
      },
      (error: unknown) => {
        haptics.error();
        crashReports.reportError(error);
        setRecording({ step: 'failed', entry });
      },
    );
  }

  return { recording, record };
}
