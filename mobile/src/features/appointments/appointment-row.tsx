import type { Appointment } from '@companion/core/appointments';
import { daysBetween, localDateOf, weekdayOf } from '@companion/core/calendar';
import { useRouter } from 'expo-router';

import { useRelative } from '@/features/relatives/current-relative';
import { DateBadge } from '@/ui/date-badge';
import type { Format } from '@/ui/format';
import { Row } from '@/ui/row';
import { useFormat } from '@/ui/use-format';

export function AppointmentRow({ appointment, now }: { appointment: Appointment; now: Date }) {
  const router = useRouter();
  const { timeZone } = useRelative();
  const format = useFormat(timeZone);
  const { id, title, place, startAt } = appointment;
  const date = localDateOf(startAt, timeZone);
  const when = `${dayBesideBadge(date, localDateOf(now, timeZone), format)}, ${format.time(startAt)}`;

  return (
    <Row
      leading={<DateBadge date={date} />}
      title={title}
      detail={place ? `${when} · ${place}` : when}
      onPress={() => router.push(`/appointment/${id}`)}
    />
  );
}

/** The badge has the day and month, so this adds the weekday or, if it is far off, the year. */
function dayBesideBadge(date: string, today: string, format: Format): string {
  const isNear = Math.abs(daysBetween(today, date)) <= 1;
  const isAnotherYear = date.slice(0, 4) !== today.slice(0, 4);
  return isNear || isAnotherYear ? format.day(date, today) : format.weekday(weekdayOf(date));
}
