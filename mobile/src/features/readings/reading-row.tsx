import type { Reading } from '@companion/core/readings';
import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';

import { useAccount } from '@/features/account/queries';
import { useRelative } from '@/features/relatives/current-relative';
import { Row } from '@/ui/row';

import { CONTEXT_NAMES } from './reading-names';
import { useReadingText } from './use-reading-text';

export function ReadingRow({ reading }: { reading: Reading }) {
  const { t } = useLingui();
  const router = useRouter();
  const text = useReadingText(reading.type);
  const author = useAuthor(reading);
  const { id, pulse, context } = reading;
  const notes = [pulse && t`Pulse ${pulse}`, context && t(CONTEXT_NAMES[context])].filter(Boolean);

  return (
    <Row
      title={`${text.value(reading)} ${text.unit}`}
      detail={`${text.when(reading)} · ${author}`}
      trailing={notes.length > 0 && notes.join(' · ')}
      chevron={false}
      onPress={() => router.push({ pathname: '/reading/[id]', params: { id } })}
    />
  );
}

function useAuthor({ enteredBy, enteredById, enteredByName }: Reading): string {
  const { t } = useLingui();
  const relative = useRelative();
  const account = useAccount().data;

  if (enteredById === account?.id) return t`by you`;
  const name = enteredBy === 'relative' ? relative.displayName : enteredByName;
  return name ? t`by ${name}` : t`by a caregiver`;
}
