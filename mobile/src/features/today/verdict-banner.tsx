import type { Dose } from '@companion/core/doses';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import type { RecentDoses } from '@/features/doses/queries';
import { CallButton } from '@/features/relatives/call-button';
import { useRelative } from '@/features/relatives/current-relative';
import { Banner } from '@/ui/banner';
import { useFormat } from '@/ui/use-format';
import { useOnline } from '@/ui/use-online';

import { MissedBanner } from './missed-banner';
import { verdictOf } from './verdict';

interface Props {
  query: Pick<UseQueryResult, 'isError'>;
  recent: RecentDoses;
  now: Date;
  today: string;
}

export function VerdictBanner({ query, recent, now, today }: Props) {
  const { t } = useLingui();
  const { displayName: name, timeZone, heldSince } = useRelative();
  const format = useFormat(timeZone);
  const isInTouch = useOnline() && !query.isError;
  const verdict = verdictOf(recent, { now, today }, isInTouch);

  function nextDose(next: Dose | undefined) {
    if (!next) return undefined;
    const when = format.moment(next.scheduledAt, now);
    return t`Next dose: ${when}.`;
  }

  if (verdict.kind === 'missed') return <MissedBanner doses={verdict.doses} now={now} />;
  if (heldSince) return null;

  switch (verdict.kind) {
    case 'unknown': {
      const when = format.moment(recent.fetchedAt, now);
      const age = t`Last update: ${when}.`;
      if (isInTouch) return <Banner icon={RefreshCw} title={t`Checking for news…`} text={age} />;
      return <MaybeMissed count={verdict.maybeMissed} age={age} />;
    }
    case 'due': {
      const time = format.time(verdict.dose.localTime);
      const text = t`Waiting for ${name} to confirm.`;
      return <Banner tone="brand" icon={BellRing} title={t`${time} dose is due`} text={text} />;
    }
    case 'wellSoFar':
      return <Banner tone="success" title={t`All is well so far`} text={nextDose(verdict.next)} />;
    case 'allTaken':
      return <Banner tone="success" title={t`All done for today`} text={nextDose(verdict.next)} />;
    case 'nothingYet':
      return <Banner icon={Clock} title={t`Nothing due yet`} text={nextDose(verdict.next)} />;
    case 'nothingToday':
      return <Banner icon={Clock} title={t`Nothing due today`} text={nextDose(verdict.next)} />;
  }
}

function MaybeMissed({ count, age }: { count: number; age: string }) {
  const { t } = useLingui();
  if (count === 0) return null;

  const title = t({
    message: plural(count, {
      one: 'A dose may have been missed',
      other: 'Doses may have been missed',
    }),
  });
  return (
    <Banner tone="warning" icon={CircleQuestionMark} title={title} text={age}>
      <CallButton />
    </Banner>
  );
}
