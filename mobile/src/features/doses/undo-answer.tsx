import type { Dose } from '@companion/core/doses';
import { useLingui } from '@lingui/react/macro';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useRelative } from '@/features/relatives/current-relative';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { Text } from '@/ui/text';

import { useUndoDose } from './queries';

/** Takes back a wrong "taken", or a skip. */
export function UndoAnswer({ dose, onDone }: { dose: Dose; onDone: () => void }) {
  const { t } = useLingui();
  const name = useRelative().displayName;
  const undo = useUndoDose(onDone);
  const isTaken = dose.status === 'taken';

  return (
    <>
      {isTaken && !dose.asNeeded && (
        <Text variant="detail" tone="quiet">
          {t`Undo this only if you're sure it wasn't taken: ${name}'s phone may ask for it again.`}
        </Text>
      )}
      <ErrorBanner error={undo.error} />
      <Button
        variant="secondary"
        icon={Undo2}
        label={isTaken ? t`It wasn't taken` : t`Undo the skip`}
        busy={undo.isPending}
        onPress={() => undo.mutate(dose)}
      />
    </>
  );
}
