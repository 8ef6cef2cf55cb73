import type { SavedMedication } from '@companion/core/medications';
import { useLingui } from '@lingui/react/macro';

import { useServices } from '@/device/services';
import { useRelative } from '@/features/relatives/current-relative';
import { listInWords } from '@/ui/list-in-words';
import { useToast } from '@/ui/toast';
import { useFormat } from '@/ui/use-format';

/** Tells the caregiver when a saved medication's next dose is, and of any that today lost. */
export function useSaySaved(): (saved: SavedMedication) => void {
  const { t, i18n } = useLingui();
  const { clock } = useServices();
  const { timeZone, heldSince } = useRelative();
  const format = useFormat(timeZone);
  const toast = useToast();

  function whatComes({ paused, asNeeded, nextDoseAt }: SavedMedication): string {
    if (paused) return t`Paused. Nothing rings until you resume it.`;
    if (asNeeded) return t`Saved. Log each dose under Medications.`;
    if (heldSince) return t`Saved. Nothing rings until you end the hold.`;
    if (!nextDoseAt) return t`Saved. It has no more doses.`;

    const day = format.dayInSentence(nextDoseAt, clock.now());
    const time = format.time(nextDoseAt);
    return t`Saved. Next dose: ${day}, ${time}.`;
  }

  return (saved) => {
    const times = listInWords(saved.leftOutToday.map(format.time), i18n);
    const leftOut = t`Today has no dose at ${times}.`;
    toast(times ? `${whatComes(saved)} ${leftOut}` : whatComes(saved));
  };
}
