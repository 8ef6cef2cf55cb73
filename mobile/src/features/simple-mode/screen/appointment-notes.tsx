import { useLingui } from '@lingui/react/macro';
import Calendar from 'lucide-react-native/icons/calendar';

import { useFormat } from '@/ui/use-format';

import { nearAppointments, wallClockOf } from '../plan/outlook';
import { Note } from './note';
import type { Scene } from './scene';

export function AppointmentNotes({ scene: { plan, now } }: { scene: Scene }) {
  const { t } = useLingui();
  const format = useFormat();
  const today = wallClockOf(plan, now).date;

  return nearAppointments(plan, now).map(({ id, localDate, localTime, title, place }) => {
    const time = format.time(localTime);
    return (
      <Note
        key={id}
        icon={Calendar}
        title={localDate > today ? t`Tomorrow at ${time}` : t`Today at ${time}`}
        lines={place ? [title, place] : [title]}
      />
    );
  });
}
