import { useLingui } from '@lingui/react/macro';

import { HealthGate } from '@/features/navigation/health-gate';

import { AppointmentForm } from './appointment-form';
import { OpenedAppointment } from './opened-appointment';

export function NewAppointmentScreen() {
  const { t } = useLingui();
  return (
    <HealthGate title={t`New appointment`} pushed>
      <AppointmentForm />
    </HealthGate>
  );
}

export function EditAppointmentScreen() {
  const { t } = useLingui();
  return (
    <OpenedAppointment title={t`Edit appointment`}>
      {(appointment) => <AppointmentForm appointment={appointment} />}
    </OpenedAppointment>
  );
}
