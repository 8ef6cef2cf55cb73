import type { Medication } from '@companion/core/medications';
import { useLingui } from '@lingui/react/macro';

import { HealthGate } from '@/features/navigation/health-gate';
import { useRelative } from '@/features/relatives/current-relative';
import { useToday } from '@/features/relatives/use-today';
import { Banner } from '@/ui/banner';
import { useFormat } from '@/ui/use-format';

import { scheduleInWords } from '../schedule-in-words';
import { continuationOf, otherDaysOf } from './follow-ups';
import { NewMedicationForm } from './new-medication-form';
import { BLANK, valuesOf } from './values';
import { WithMedication } from './with-medication';

export function NewMedicationScreen() {
  const { t } = useLingui();
  const title = t`New medication`;

  return (
    <HealthGate title={title} pushed>
      <Blank title={title} />
    </HealthGate>
  );
}

export function ContinueMedicationScreen() {
  const { t } = useLingui();
  const title = t`Another dose`;

  return (
    <WithMedication title={title}>
      {(old) => <Continuation title={title} old={old} />}
    </WithMedication>
  );
}

export function OtherDaysScreen() {
  const { t } = useLingui();
  const title = t`The other days`;

  return (
    <WithMedication title={title}>
      {(first) => <OtherDays title={title} first={first} />}
    </WithMedication>
  );
}

function Blank({ title }: { title: string }) {
  const draft = { ...BLANK, relativeId: useRelative().id, startDate: useToday() };
  return <NewMedicationForm title={title} draft={draft} />;
}

function Continuation({ title, old }: { title: string; old: Medication }) {
  const draft = { ...valuesOf(old, useFormat()), ...continuationOf(old, useToday()) };
  return <NewMedicationForm title={title} draft={draft} continues={old} />;
}

function OtherDays({ title, first }: { title: string; first: Medication }) {
  const { t, i18n } = useLingui();
  const format = useFormat(useRelative().timeZone);
  const draft = { ...valuesOf(first, format), ...otherDaysOf(first, useToday()) };
  const { name, doseText } = first;
  const schedule = scheduleInWords(first, i18n, format);

  return (
    <NewMedicationForm title={title} draft={draft}>
      <Banner
        tone="brand"
        text={t`${name} (${doseText}) stays as it is: ${schedule}. Enter the dose for the other days.`}
      />
    </NewMedicationForm>
  );
}
