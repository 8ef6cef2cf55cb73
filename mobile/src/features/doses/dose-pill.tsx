import type { Dose } from '@companion/core/doses';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';

import { useRelative } from '@/features/relatives/current-relative';
import { Pill } from '@/ui/pill';
import { useFormat } from '@/ui/use-format';

import { stateOf } from './dose-state';

export function DosePill({ dose, now }: { dose: Dose; now: Date }) {
  const { t } = useLingui();
  const time = useFormat(useRelative().timeZone).time(dose.confirmedAt ?? dose.scheduledAt);

  switch (stateOf(dose, now)) {
    case 'taken':
      return <Pill tone="success" icon={Check} label={t`Taken ${time}`} />;
    case 'missed':
      return <Pill tone="danger" icon={X} label={t({ context: 'one dose', message: 'Missed' })} />;
    case 'skipped':
      return <Pill icon={SkipForward} label={t({ context: 'one dose', message: 'Skipped' })} />;
    case 'pending':
      return <Pill icon={Clock} label={t({ context: 'one dose', message: 'Pending' })} />;
    case 'unknown':
      return <Pill tone="warning" icon={CircleQuestionMark} label={t`No news`} />;
  }
}
