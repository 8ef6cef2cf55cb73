import { instantOf, localDateOf, localTimeOf } from '@companion/core/calendar';
import type { Moment } from '@companion/core/durations';
import { date, wallTime } from '@companion/core/fields';
import { useLingui } from '@lingui/react/macro';
import { z } from 'zod';

import type { Clock } from '@/device/clock';
import { useServices } from '@/device/services';
import { useRelative } from '@/features/relatives/current-relative';
import { useZoneHint } from '@/features/relatives/use-zone-hint';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { DateField } from '@/ui/date-field';
import { ErrorBanner } from '@/ui/error-banner';
import { FieldRow } from '@/ui/field-row';
import { Wrap } from '@/ui/layout';
import { TimeField } from '@/ui/time-field';
import { useNow } from '@/ui/use-now';
import { useSchemaForm } from '@/ui/use-schema-form';

interface Props {
  /** Absent for a dose that is taken as needed. */
  scheduledAt?: string;
  disabled?: boolean;
  onSubmit: (confirmedAt: string) => Promise<unknown>;
}

/** Asks when a dose was taken, by the relative's clock. */
export function TakenAtForm({ scheduledAt, disabled, onSubmit }: Props) {
  const { t } = useLingui();
  const { clock } = useServices();
  const { timeZone } = useRelative();
  const zoneHint = useZoneHint();
  const now = useNow();

  const onTheWall = (moment: Moment) => ({
    date: localDateOf(moment, timeZone),
    time: localTimeOf(moment, timeZone),
  });
  const onTime = scheduledAt && scheduledAt < now.toISOString() ? scheduledAt : null;
  const form = useSchemaForm(takenAtSchema(timeZone, clock), onTheWall(onTime ?? now));
  const { control } = form;

  return (
    <>
      <FieldRow>
        <TimeField control={control} name="time" label={t`Time taken`} hint={zoneHint} />
        <DateField
          control={control}
          name="date"
          label={t`Date`}
          maximumDate={onTheWall(now).date}
        />
      </FieldRow>
      {!!onTime && (
        <Wrap>
          <Chip label={t`On time`} onPress={() => form.reset(onTheWall(onTime))} />
          <Chip label={t`Just now`} onPress={() => form.reset(onTheWall(now))} />
        </Wrap>
      )}
      <ErrorBanner error={form.formError} />
      <Button
        label={t`Save as taken`}
        busy={form.formState.isSubmitting}
        disabled={disabled}
        onPress={form.submit(onSubmit)}
      />
    </>
  );
}

function takenAtSchema(timeZone: string, clock: Clock) {
  // The picker has no seconds. Without them, a dose logged just after a count would fall before it.
  function withSeconds(minute: string): string {
    const now = clock.now().toISOString();
    return now.startsWith(minute.slice(0, 'YYYY-MM-DDTHH:mm'.length)) ? now : minute;
  }

  return z
    .object({ date, time: wallTime })
    .transform((picked) => withSeconds(instantOf(picked.date, picked.time, timeZone)))
    .refine((takenAt) => takenAt <= clock.now().toISOString(), {
      path: ['time'],
      error: /* i18n */ 'That time is still to come.',
    });
}
