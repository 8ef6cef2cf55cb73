import {
  appointmentInputSchema,
  DURATION_MIN,
  type Appointment,
} from '@companion/core/appointments';
import { addDays, instantOf, localDateOf, localTimeOf } from '@companion/core/calendar';
import { date, wallTime } from '@companion/core/fields';
import { useLingui } from '@lingui/react/macro';
import { useNavigation, useRouter } from 'expo-router';
import { useState } from 'react';
import type { z } from 'zod';

import { useServices } from '@/device/services';
import { useRelative } from '@/features/relatives/current-relative';
import { useZoneHint } from '@/features/relatives/use-zone-hint';
import { DateField } from '@/ui/date-field';
import { Field } from '@/ui/field';
import { FieldRow } from '@/ui/field-row';
import { FormScreen } from '@/ui/form-screen';
import { StepperField } from '@/ui/stepper-field';
import { TextField } from '@/ui/text-field';
import { TimeField } from '@/ui/time-field';
import { useToast } from '@/ui/toast';
import { useSchemaForm } from '@/ui/use-schema-form';

import { durationInWords } from './duration-in-words';
import { useSaveAppointment } from './queries';

const DURATION_STEP_MIN = 15;

const formSchema = appointmentInputSchema
  .pick({ title: true, place: true, durationMin: true, notes: true })
  .extend({ date, time: wallTime });

function firstValues(appointment: Appointment | undefined, timeZone: string, now: Date) {
  if (!appointment) {
    const tomorrow = addDays(localDateOf(now, timeZone), 1);
    const durationMin = DURATION_MIN.usual;
    return { title: '', place: '', notes: '', durationMin, date: tomorrow, time: '10:00' };
  }
  const { startAt } = appointment;
  return {
    ...appointment,
    date: localDateOf(startAt, timeZone),
    time: localTimeOf(startAt, timeZone),
  };
}

/** Without an appointment, it adds one. */
export function AppointmentForm({ appointment }: { appointment?: Appointment }) {
  const { t, i18n } = useLingui();
  const router = useRouter();
  const navigation = useNavigation();
  const toast = useToast();
  const { clock, newId } = useServices();
  const { id: relativeId, timeZone } = useRelative();
  const zoneHint = useZoneHint();
  const saveAppointment = useSaveAppointment();
  const [id] = useState(appointment?.id ?? newId);
  const form = useSchemaForm(formSchema, firstValues(appointment, timeZone, clock.now()));
  const { control } = form;

  async function save({ date, time, ...fields }: z.output<typeof formSchema>) {
    const startAt = instantOf(date, time, timeZone);
    await saveAppointment({ ...fields, id, relativeId, startAt }, { isNew: !appointment });
    toast(t`Appointment saved`);
    const leftWhileSaving = !navigation.isFocused();
    if (leftWhileSaving) return;
    if (appointment) router.back();
    else router.replace(`/appointment/${id}`);
  }

  return (
    <FormScreen
      title={appointment ? t`Edit appointment` : t`New appointment`}
      form={form}
      submitLabel={t`Save`}
      onSubmit={save}
    >
      <TextField
        control={control}
        name="title"
        label={t`Title`}
        placeholder={t`For example, eye doctor`}
      />
      <TextField control={control} name="place" label={t`Place (optional)`} />
      <Field hint={zoneHint}>
        <FieldRow>
          <DateField control={control} name="date" label={t`Date`} />
          <TimeField control={control} name="time" label={t`Time`} />
        </FieldRow>
      </Field>
      <StepperField
        control={control}
        name="durationMin"
        label={t`Duration`}
        min={DURATION_STEP_MIN}
        max={DURATION_MIN.most}
        step={DURATION_STEP_MIN}
        describe={(minutes) => durationInWords(minutes, i18n)}
      />
      <TextField
        control={control}
        name="notes"
        label={t`Notes (optional)`}
        hint={t`What to bring or ask. Only caregivers see this, and it stays out of your calendar.`}
        multiline
      />
    </FormScreen>
  );
}
