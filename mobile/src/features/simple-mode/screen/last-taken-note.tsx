import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';

import { listInWords } from '@/ui/list-in-words';
import { useFormat } from '@/ui/use-format';

import { lastTaken, type LastTaken } from '../plan/outlook';
import { Note } from './note';
import type { Scene } from './scene';

export function LastTakenNote({ scene: { plan, now } }: { scene: Scene }) {
  const { t, i18n } = useLingui();
  const format = useFormat();
  const last = lastTaken(plan, now);

  function inWords({ localTime, wasYesterday, names, isAllOfItsTime }: LastTaken): string {
    const time = format.time(localTime);
    if (isAllOfItsTime && names.length > 1) {
      return wasYesterday
        ? t`Yesterday you took your ${time} medicines`
        : t`You took your ${time} medicines`;
    }
    const medicine = listInWords(names, i18n);
    return wasYesterday
      ? t`Yesterday you took your ${time} ${medicine}`
      : t`You took your ${time} ${medicine}`;
  }

  return last && <Note icon={Check} tone="success" lines={[inWords(last)]} />;
}
