import { useLingui } from '@lingui/react/macro';
import type { ComponentProps } from 'react';

import { useFormat } from '@/ui/use-format';

import { nextDose, wallClockOf } from '../plan/outlook';
import type { Scene } from './scene';
import { SimpleText } from './simple-text';

type Props = { scene: Scene } & Pick<ComponentProps<typeof SimpleText>, 'variant' | 'tone'>;

export function NextTime({ scene: { plan, now }, ...look }: Props) {
  const { t } = useLingui();
  const format = useFormat();
  const dose = nextDose(plan, now);
  if (!dose) return null;

  const today = wallClockOf(plan, now).date;
  const day = format.dayInSentence(dose.localDate, today);
  const time = format.time(dose.localTime);
  return (
    <SimpleText {...look}>
      {dose.localDate === today ? t`Next: ${time}` : t`Next: ${day}, ${time}`}
    </SimpleText>
  );
}
