import type { Dose } from '@companion/core/doses';
import { useLingui } from '@lingui/react/macro';

import { useAccount } from '@/features/account/queries';
import { useRelative } from '@/features/relatives/current-relative';

/** Says who confirmed, marked or skipped a dose. Null while nobody has. */
export function useAnsweredBy(dose: Dose): string | null {
  const { t } = useLingui();
  const relative = useRelative();
  const isMine = useAccount().data?.id === dose.markedBy;

  if (dose.status === 'taken' && dose.source === 'relative') {
    const name = relative.displayName;
    return t`Confirmed by ${name}`;
  }

  const name = dose.markedByName ?? t`a former caregiver`;
  if (dose.status === 'taken') return isMine ? t`Marked by you` : t`Marked by ${name}`;
  if (dose.status !== 'skipped') return null;

  const reason = dose.skipReason ?? '';
  return isMine ? t`Skipped by you: ${reason}` : t`Skipped by ${name}: ${reason}`;
}
