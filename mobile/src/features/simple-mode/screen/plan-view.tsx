import type { PlannedDose } from '@companion/core/doses';
import { useLingui } from '@lingui/react/macro';

import { useServices } from '@/device/services';

import { doseOnOffer } from '../plan/dose-on-offer';
import { tapOn } from '../plan/with-outbox';
import { openPrompt, promptIdOf } from '../reading-prompts/open-prompt';
import { PromptView } from '../reading-prompts/prompt-view';
import { PermissionView } from '../reminders/permission-view';
import { useReminderAccess } from '../reminders/use-reminder-access';
import type { LinkedPhone } from '../sync/linked-phone';
import { entryIdOf } from '../sync/outbox';
import { BigButton } from './big-button';
import { DoneView } from './done-view';
import { NotSaved } from './not-saved';
import { OfferView } from './offer-view';
import { RestView } from './rest-view';
import type { Scene } from './scene';
import { useRecording } from './use-recording';
import { useSettled } from './use-settled';

/** Chooses the one thing to show. A dose comes before anything else that is asked. */
export function PlanView({ phone, scene }: { phone: LinkedPhone; scene: Scene }) {
  const { t } = useLingui();
  const { clock } = useServices();
  const { obstacle, overcome } = useReminderAccess(phone);
  const { recording, record } = useRecording(phone, scene.plan);
  // Until "Done" is up, a second tap must land on the same dose.
  const plan = recording.step === 'saving' ? recording.planBefore : scene.plan;
  const offer = doseOnOffer(plan.doses, scene.now);
  const shown = offer ? asShown(offer.dose) : '';
  const isSettled = useSettled(shown);
  const failedId = recording.step === 'failed' ? entryIdOf(recording.entry) : null;

  if (recording.step === 'done') {
    return (
      <DoneView scene={scene} what={recording.what} isAnotherDue={offer?.isMissed === false} />
    );
  }

  if (offer) {
    const { dose } = offer;
    const confirm = () => record(tapOn(dose, plan, clock.now().toISOString()), dose.name);
    const button = (
      <>
        {failedId === dose.id && <NotSaved />}
        <BigButton label={t`I took it`} disabled={!isSettled} onPress={confirm} />
      </>
    );
    // The key gives each dose a button of its own, so a press begun on one never confirms another.
    return <OfferView key={shown} scene={scene} offer={offer} button={button} />;
  }

  const prompt = openPrompt(plan, scene.now);
  if (prompt) {
    const id = promptIdOf(prompt);
    return (
      <PromptView
        key={id}
        scene={scene}
        prompt={prompt}
        hasFailed={failedId === id}
        onAnswer={record}
      />
    );
  }

  if (obstacle) return <PermissionView scene={scene} obstacle={obstacle} onPress={overcome} />;
  return <RestView scene={scene} />;
}

function asShown({ id, name, doseText }: PlannedDose): string {
  return JSON.stringify([id, name, doseText]);
}
