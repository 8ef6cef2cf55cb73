import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Column } from '@/ui/layout';
import { space } from '@/ui/theme';
import { useFormat } from '@/ui/use-format';

import type { Offer } from '../plan/dose-on-offer';
import { wallClockOf } from '../plan/outlook';
import { AppointmentNotes } from './appointment-notes';
import { DoseTime } from './dose-time';
import { Medicine } from './medicine';
import { NextTime } from './next-time';
import type { Scene } from './scene';
import { SimplePage } from './simple-page';
import { SimpleText } from './simple-text';
import { useReadAloud } from './use-read-aloud';

interface Props {
  scene: Scene;
  offer: Offer;
}

export function OfferView({ button, ...props }: Props & { button: ReactNode }) {
  return (
    <SimplePage header={props.scene.header} button={button}>
      {props.offer.isMissed ? <MissedDose {...props} /> : <DueDose {...props} />}
    </SimplePage>
  );
}

function DueDose({ scene: { plan }, offer }: Props) {
  const { t } = useLingui();
  const { name, doseText, notes, localTime } = offer.dose;
  const time = useFormat().time(localTime);
  const spoken = `${t`Your ${time} medicine: ${name}, ${doseText}.`} ${notes ?? ''}`;
  useReadAloud(plan.speaksDoses ? spoken.trim() : null);

  return (
    <>
      <DoseTime offer={offer} />
      <Medicine dose={offer.dose} />
      {!!notes && <SimpleText tone="quiet">{notes}</SimpleText>}
    </>
  );
}

/** It leaves out the notes, which would read as an instruction to take it now. */
function MissedDose({ scene, offer: { dose } }: Props) {
  const { t } = useLingui();
  const { caregiverName, speaksDoses } = scene.plan;
  const time = useFormat().time(dose.localTime);
  const question =
    dose.localDate < wallClockOf(scene.plan, scene.now).date
      ? t`Did you take this yesterday at ${time}?`
      : t`Did you take this at ${time}?`;
  const ifNot = t`If not, call ${caregiverName}.`;
  useReadAloud(speaksDoses ? `${dose.name}. ${question} ${ifNot}` : null);

  return (
    <>
      <SimpleText variant="strong" tone="warning" maxFontSizeMultiplier={1.25}>
        {question}
      </SimpleText>
      <Medicine dose={dose} />
      <SimpleText tone="warning" maxFontSizeMultiplier={1.1}>
        {ifNot}
      </SimpleText>
      <Column style={{ marginTop: space.xl }}>
        <NextTime scene={scene} tone="quiet" />
        <AppointmentNotes scene={scene} />
      </Column>
    </>
  );
}
