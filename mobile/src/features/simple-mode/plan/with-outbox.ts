import type { PlannedDose } from '@companion/core/doses';
import { DAY, shifted } from '@companion/core/durations';
import type { Plan } from '@companion/core/plans';

import { promptIdOf } from '../reading-prompts/open-prompt';
import type { Entry, Tap } from '../sync/outbox';
import { isUnanswered } from './dose-on-offer';

export function tapOn(dose: PlannedDose, plan: Plan, confirmedAt: string): Tap {
  const next = plan.doses.find(
    (other) => other.medicationId === dose.medicationId && other.scheduledAt > dose.scheduledAt,
  );
  return { kind: 'tap', dose, confirmedAt, nextDoseAt: next?.scheduledAt ?? null };
}

/** What was done on this phone outranks a plan that doesn't know of it yet. */
export function withOutbox(plan: Plan, outbox: Entry[]): Plan {
  const taps = outbox.filter((entry) => entry.kind === 'tap');
  const answered = outbox.flatMap((entry) => (entry.kind === 'reading' ? entry.promptId : []));
  const covered = new Set(taps.flatMap((tap) => dosesCoveredBy(tap, plan.doses)));
  const untouched = plan.doses.filter((dose) => !covered.has(dose));
  const taken = taps.map(({ dose, confirmedAt }): PlannedDose => ({
    ...dose,
    status: 'taken',
    confirmedAt,
  }));

  return {
    ...plan,
    doses: [...taken, ...untouched].sort(
      (first, second) => Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt),
    ),
    readingPrompts: plan.readingPrompts.filter((prompt) => !answered.includes(promptIdOf(prompt))),
  };
}

/**
 *   07:40  The 08:00 dose is taken. The tap waits in the outbox.
 *   07:45  A caregiver moves 08:00 to 08:30, and that plan reaches the phone first.
 *
 * The 08:30 dose has another id, and the server withdraws it only once it hears of the tap. Until
 * then the tap holds back that medication up to the time when it was next due anyway.
 */
function dosesCoveredBy({ dose: tapped, nextDoseAt }: Tap, doses: PlannedDose[]): PlannedDose[] {
  const itself = doses.filter(({ id }) => id === tapped.id);
  // A dose that has left the plan may live on in a taper's next step, which has the same name.
  const isItsMedicine = ({ medicationId, name }: PlannedDose) =>
    medicationId === tapped.medicationId || (itself.length === 0 && name === tapped.name);
  const from = shifted(tapped.scheduledAt, -DAY);
  const until = nextDoseAt ?? shifted(tapped.scheduledAt, DAY);

  const near = doses.filter(({ scheduledAt }) => from < scheduledAt && scheduledAt < until);
  return [...itself, ...near.filter(isItsMedicine).filter(isUnanswered)];
}
