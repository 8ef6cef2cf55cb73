import { isComing } from '@companion/core/appointments';
import { useLingui } from '@lingui/react/macro';

import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';
import { useNow } from '@/ui/use-now';

import { AppointmentRow } from './appointment-row';
import { useRecentAndComingAppointments } from './queries';

export function NextAppointment() {
  const { t } = useLingui();
  const now = useNow();
  const next = useRecentAndComingAppointments().data?.find((each) => isComing(each, now));

  if (!next) return null;
  return (
    <Section title={t`Next appointment`}>
      <RowGroup>
        <AppointmentRow appointment={next} now={now} />
      </RowGroup>
    </Section>
  );
}
