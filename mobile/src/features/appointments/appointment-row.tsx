import type { Appointment } from '@companion/core/appointments';
import { daysBetween, localDateOf, weekdayOf } from '@companion/core/calendar';
import { useRouter } from 'expo-router';

import { useRelative } from '@/features/relatives/current-relative';
import { DateBadge } from '@/ui/date-badge';
import type { Format } from '@/ui/format';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';
import { useIsCramped } from '@/ui/use-is-cramped';

export function AppointmentRow({ appointment, now }: { appointment: Appointment; now: Date }) {
  const router = useRouter();
  const { timeZone } = useRelative();
  const format = useFormat(timeZone);
  const { id, title, place, startAt } = appointment;
  const date = localDateOf(startAt, timeZone);
  const today = localDateOf(now, timeZone);
  const hasBadge = !useIsCramped();
  const day = hasBadge ? dayBesideBadge(date, today, format) : format.day(date, today);

  return (
    <Row
      leading={hasBadge && <DateBadge date={date} />}
      title={title}
      detail={`${day}, ${format.time(startAt)}`}
      chevron={false}
      onPress={() => router.push(`/appointment/${id}`)}
    >
      {!!place && (
        <Text variant="detail" tone="quiet">
          {place}
        </Text>
      )}
    </Row>
  );
}

/** The badge has the day and month, so this adds the weekday or, if it is far off, the year. */
function dayBesideBadge(date: string, today: string, format: Format): string {
  const isNear = Math.abs(daysBetween(today, date)) <= 1;
  const isAnotherYear = date.slice(0, 4) !== today.slice(0, 4);
  return isNear || isAnotherYear ? format.day(date, today) : format.weekday(weekdayOf(date));
}
