import type { SavedRelative } from '@companion/core/relatives';
import { useLingui } from '@lingui/react/macro';

import { useServices } from '@/device/services';
import { createFormat } from '@/ui/format';
import { listInWords } from '@/ui/list-in-words';
import { useToast } from '@/ui/toast';

/** After a change of zone, also says when the next dose is there, and of any that today lost. */
export function useSaySaved(): (saved: SavedRelative) => void {
  const { t, i18n } = useLingui();
  const { clock, locale } = useServices();
  const toast = useToast();

  return ({ timeZone, movedDoses }) => {
    const format = createFormat({ locale, timeZone });

    function nextDose(at: string): string {
      const day = format.dayInSentence(at, clock.now());
      const time = format.time(at);
      return t`Saved. Next dose: ${day}, ${time}.`;
    }

    const saved = movedDoses?.nextDoseAt ? nextDose(movedDoses.nextDoseAt) : t`Details saved`;
    const times = listInWords(movedDoses?.leftOutToday.map(format.time) ?? [], i18n);
    toast(times ? [saved, t`Today has no dose at ${times}.`].join('\n') : saved);
  };
}
