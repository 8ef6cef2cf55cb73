import { daysBetween } from '@companion/core/calendar';
import type { Dose } from '@companion/core/doses';
import { useLingui } from '@lingui/react/macro';

import { DoseList } from '@/features/doses/dose-list';
import { useDosesOn, type RecentDoses } from '@/features/doses/queries';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { Loaded } from '@/ui/loaded';
import { Text } from '@/ui/text';

import { DayHeading } from './day-heading';
import { useChosenDay } from './use-chosen-day';

interface Props {
  recent: RecentDoses;
  now: Date;
  today: string;
}

export function DayDoses({ recent, now, today }: Props) {
  const { t } = useLingui();
  const [chosen, choose] = useChosenDay(today);

  const isRecent = (day: string) => Math.abs(daysBetween(recent.date, day)) <= 1;
  // After days offline, the last day that was heard of is all there is to show.
  const date = chosen ?? (isRecent(today) ? today : recent.date);
  const otherDay = useDosesOn(date, { enabled: !isRecent(date) });
  const doses = isRecent(date)
    ? recent.doses.filter(({ localDate }) => localDate === date)
    : otherDay.data;

  function show(all: Dose[]) {
    if (all.length > 0) return <DoseList key={date} doses={all} now={now} />;
    return (
      <Card>
        <Text tone="quiet">{t`No doses on this day.`}</Text>
      </Card>
    );
  }

  return (
    <Column gap="sm">
      <DayHeading date={date} today={today} doses={doses ?? []} onChoose={choose} />
      {doses ? show(doses) : <Loaded query={otherDay}>{show}</Loaded>}
      {!!chosen && (
        <Button variant="quiet" label={t`Back to today`} onPress={() => choose(today)} />
      )}
    </Column>
  );
}
