import type { Medication } from '@companion/core/medications';
import { useLingui } from '@lingui/react/macro';

import { useToday } from '@/features/relatives/use-today';
import { Banner } from '@/ui/banner';
import { useFormat } from '@/ui/use-format';

import { useMedications } from '../queries';

/** Each step of a taper is a medication of its own, which one who stops it may not expect. */
export function OtherSteps({ step }: { step: Medication }) {
  const { t } = useLingui();
  const format = useFormat();
  const today = useToday();
  const running = useMedications().data?.filter(({ paused }) => !paused) ?? [];

  function inWords({ id, continuesId, name, doseText, startDate, endDate }: Medication) {
    if (continuesId === step.id && startDate > today) {
      const date = format.shortDate(startDate);
      return t`If you pause or delete this dose, ${name} (${doseText}) still starts on ${date}.`;
    }
    if (id === step.continuesId && endDate !== null && endDate >= today) {
      const date = format.shortDate(endDate);
      return t`If you pause or delete this dose, ${name} (${doseText}) still ends on ${date}.`;
    }
    return [];
  }

  const text = running.flatMap(inWords).join('\n');
  return text ? <Banner tone="brand" text={text} /> : null;
}
